import {accuracyOf} from '../../climb/history/logbook';
import type {Climb, Miss} from '../../climb/types';
import {LEGS, SKILLS} from '../../course/route';
import {t} from '../../i18n';
import {Button} from '../common/Button';
import {MessageCard} from '../common/MessageCard';
import {OutOfSight} from '../common/OutOfSight';
import {Pill} from '../common/Pill';
import {TopBar} from '../common/TopBar';
import {ScreenFrame} from '../scenery/ScreenFrame';
import {Findings} from './Findings';
import {LegAccuracy} from './LegAccuracy';
import {Overview} from './Overview';
import {RecentMisses} from './RecentMisses';
import {Section} from './Section';
import type {SkillActions} from './SkillLinks';

interface LogbookProps extends SkillActions {
  climb: Climb;
  legIndex: number;
  onRetry(miss: Miss): void;
  onContinue(): void;
  onBack(): void;
}

export function Logbook({
  climb,
  legIndex,
  onRetry,
  onContinue,
  onBack,
  ...skillActions
}: LogbookProps) {
  const tally = accuracyOf(climb, SKILLS);
  const legsTried = LEGS.filter(
    leg => accuracyOf(climb, leg.skills).answered > 0,
  );
  const topBar = (
    <TopBar title={t('logbook.title')} onBack={onBack}>
      <Pill
        icon="mountain"
        label={t('common.meters', {meters: climb.standing.altitudeM})}
      />
    </TopBar>
  );

  if (tally.answered === 0) {
    return (
      <ScreenFrame isSparse legIndex={legIndex} topBar={topBar}>
        <MessageCard
          title={t('logbook.emptyTitle')}
          message={t('logbook.emptyMessage')}>
          <Button
            kind="onward"
            label={t('common.continueClimb')}
            iconAfter="trendingUp"
            onPress={onContinue}
          />
        </MessageCard>
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame legIndex={legIndex} topBar={topBar}>
      <Overview latestDay={climb.latestDay} tally={tally} />
      <Findings climb={climb} {...skillActions} />
      <OutOfSight>
        <Section title={t('logbook.byLeg')}>
          {legsTried.map(leg => (
            <LegAccuracy
              key={leg.index}
              climb={climb}
              leg={leg}
              {...skillActions}
            />
          ))}
        </Section>
        {climb.misses.length > 0 && (
          <RecentMisses misses={climb.misses} onRetry={onRetry} />
        )}
      </OutOfSight>
    </ScreenFrame>
  );
}
