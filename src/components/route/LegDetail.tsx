import {StyleSheet, View} from 'react-native';
import {testRules} from '../../climb/sets/tests';
import type {Climb} from '../../climb/types';
import {legAt, type Leg} from '../../course/route';
import {t} from '../../i18n';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {Dock} from '../common/Dock';
import {GlassNote} from '../common/GlassNote';
import {Label} from '../common/Label';
import {Pill} from '../common/Pill';
import {RowCard} from '../common/RowCard';
import {TopBar} from '../common/TopBar';
import {ScreenFrame} from '../scenery/ScreenFrame';
import {SkillRow} from './SkillRow';

interface LegDetailProps {
  climb: Climb;
  leg: Leg;
  /** A leg that is locked again after a refund can only be looked at. */
  isOpen: boolean;
  onLesson(skillId: string): void;
  onTest(): void;
  onContinue(): void;
  onUnlock(): void;
  onBack(): void;
}

function LegHeading({leg}: {leg: Leg}) {
  const {index, title, campName} = leg;
  const from = index > 1 ? legAt(index - 1).campName : t('route.seaLevel');
  return (
    <View style={styles.heading}>
      <Label variant="title" color="white" role="heading">
        {title}
      </Label>
      <Label variant="caption" weight="medium" color="white">
        {t('route.span', {index, from, to: campName})}
      </Label>
    </View>
  );
}

export function LegDetail({
  climb,
  leg,
  isOpen,
  onLesson,
  onTest,
  onContinue,
  onUnlock,
  onBack,
}: LegDetailProps) {
  const score = climb.scores[leg.index];
  const isReached = climb.standing.camps.includes(leg.index);
  const taken = isReached ? 'route.campTestPassed' : 'route.campTestTried';
  const testDetail = t(score === undefined ? 'route.campTestRules' : taken, {
    ...testRules(leg.index),
    score,
  });
  const action = isOpen ? (
    <Button
      kind="onward"
      label={t('common.continueClimb')}
      iconAfter="trendingUp"
      onPress={onContinue}
    />
  ) : (
    <Button
      kind="onward"
      icon="lockOpen"
      label={t('home.offers.unlock')}
      onPress={onUnlock}
    />
  );
  const topBar = (
    <TopBar onBack={onBack}>
      <Pill
        icon="mountain"
        label={t('common.meters', {meters: climb.standing.altitudeM})}
      />
    </TopBar>
  );
  return (
    <ScreenFrame
      legIndex={leg.index}
      topBar={topBar}
      hero={<LegHeading leg={leg} />}
      dock={<Dock>{action}</Dock>}
      sceneHeight={110}>
      {!isOpen && <GlassNote icon="lock" text={t('route.readOnly')} />}
      <Card style={styles.skills}>
        {leg.skills.map(skill => (
          <SkillRow
            key={skill.id}
            climb={climb}
            skill={skill}
            isOpen={isOpen}
            onLesson={onLesson}
          />
        ))}
      </Card>
      <RowCard
        icon={isReached ? 'check' : 'flag'}
        tone="amber"
        title={t('route.campTest', {index: leg.index})}
        detail={testDetail}
        onPress={isOpen ? onTest : undefined}
      />
      {isReached && <GlassNote icon="tent" text={leg.campFact} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  heading: {gap: 2, paddingHorizontal: 8},
  skills: {padding: 6},
});
