import {Image, StyleSheet, View} from 'react-native';
import {playingLeg} from '../../climb/legs';
import type {ClimberSummary} from '../../climb/types';
import {RADIUS} from '../../config/spacing';
import {SUMMIT_M} from '../../course/route';
import {useSizes} from '../../hooks/useSizes';
import {useHasLargeText} from '../../hooks/useTextScale';
import {t} from '../../i18n';
import {Card} from '../common/Card';
import {Icon} from '../common/Icon';
import {Label} from '../common/Label';
import {SegmentedProgress} from '../common/SegmentedProgress';
import {Tappable} from '../common/Tappable';
import {sceneImages} from '../scenery/sceneImages';

interface ClimberCardProps extends ClimberSummary {
  isUnlocked: boolean;
  onOpen(): void;
  onManage(): void;
}

/** A longer name is set smaller, so that its words stay whole. */
const SHORT_NAME = 12;
const LONG_NAME_SIZE = 17;

export function ClimberCard({
  climber,
  standing,
  isUnlocked,
  onOpen,
  onManage,
}: ClimberCardProps) {
  const {isTight} = useSizes();
  const hasLargeText = useHasLargeText();
  const {index, title} = playingLeg(standing, isUnlocked);
  const side = isTight ? 64 : 84;
  return (
    <Card style={styles.card}>
      <Tappable onPress={onOpen} onLongPress={onManage} style={styles.open}>
        {!hasLargeText && (
          <Image
            aria-hidden
            source={sceneImages(index).phone}
            resizeMethod="resize"
            style={[styles.scene, {width: side, height: side}]}
          />
        )}
        <View style={styles.words}>
          <View style={styles.headline}>
            <Label
              variant="heading"
              size={
                climber.name.length > SHORT_NAME ? LONG_NAME_SIZE : undefined
              }
              style={styles.name}>
              {climber.name}
            </Label>
            <Label variant="row" weight="bold" color="accent">
              {t('common.meters', {meters: standing.altitudeM})}
            </Label>
          </View>
          <Label variant="caption" color="muted">
            {t('route.legAndTitle', {index, title})}
          </Label>
          <SegmentedProgress
            segments={1}
            filled={standing.altitudeM / SUMMIT_M}
            style={styles.bar}
          />
        </View>
      </Tappable>
      <Tappable
        aria-label={t('climbers.manage', {name: climber.name})}
        onPress={onManage}
        style={styles.manage}>
        <Icon name="ellipsis" color="muted" />
      </Tappable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', padding: 0},
  open: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: 13,
    paddingRight: 0,
    borderRadius: RADIUS.card,
  },
  scene: {borderRadius: RADIUS.chip},
  words: {flex: 1, gap: 2},
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  name: {flexShrink: 1, maxWidth: '100%'},
  bar: {marginTop: 8},
  manage: {
    width: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
  },
});
