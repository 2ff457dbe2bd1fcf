import {StyleSheet} from 'react-native';
import type {Patch} from '../../climb/history/patches';
import {t} from '../../i18n';
import {Card} from '../common/Card';
import {Divider} from '../common/Divider';
import {Label} from '../common/Label';
import {ListRow} from '../common/ListRow';
import {Pill} from '../common/Pill';
import {TopBar} from '../common/TopBar';
import {ScreenFrame} from '../scenery/ScreenFrame';
import {PatchGrid} from './PatchGrid';

interface PatchesScreenProps {
  patches: Patch[];
  legIndex: number;
  /** Absent until the certificate is earned. */
  onOpenCertificate?(): void;
  onBack(): void;
}

export function PatchesScreen({
  patches,
  legIndex,
  onOpenCertificate,
  onBack,
}: PatchesScreenProps) {
  const earned = patches.filter(patch => patch.earnedOn);
  const toEarn = patches.filter(patch => !patch.earnedOn);
  const nearestFirst = toEarn.sort(
    (a, b) => b.count / b.goal - a.count / a.goal,
  );
  const tally = {earned: earned.length, total: patches.length};
  const certificate = (
    <Card style={styles.certificate}>
      <ListRow
        icon="award"
        tone="amber"
        title={t('certificate.heading')}
        detail={t(
          onOpenCertificate ? 'certificate.open' : 'certificate.howToEarn',
        )}
        onPress={onOpenCertificate}
      />
    </Card>
  );
  return (
    <ScreenFrame
      legIndex={legIndex}
      topBar={
        <TopBar title={t('patches.title')} onBack={onBack}>
          <Pill
            icon="award"
            role="img"
            label={t('patches.tally', tally)}
            aria-label={t('patches.spokenTally', tally)}
          />
        </TopBar>
      }>
      {onOpenCertificate && certificate}
      <Card style={styles.board}>
        <Label variant="overline" color="accent" role="heading">
          {t('patches.sewnOn', {total: earned.length})}
        </Label>
        {earned.length > 0 ? (
          <PatchGrid patches={earned} />
        ) : (
          <Label color="muted">{t('patches.none')}</Label>
        )}
        {toEarn.length > 0 && (
          <>
            <Divider />
            <Label variant="overline" color="muted" role="heading">
              {t('patches.toEarn', {total: toEarn.length})}
            </Label>
            <PatchGrid patches={nearestFirst} />
          </>
        )}
      </Card>
      {!onOpenCertificate && certificate}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  board: {gap: 14},
  certificate: {paddingVertical: 4},
});
