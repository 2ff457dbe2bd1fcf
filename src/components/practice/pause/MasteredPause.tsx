import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {legRemainder} from '../../../climb/practice/skills';
import {legAt, skillById} from '../../../course/route';
import {useClimb} from '../../../hooks/useClimb';
import {usePlaySound} from '../../../hooks/usePlaySound';
import {t} from '../../../i18n';
import {Button} from '../../common/Button';
import {Label} from '../../common/Label';
import {SegmentedProgress} from '../../common/SegmentedProgress';
import {SkillStatus} from '../parts/SkillStatus';
import {GainBadge} from '../sky/GainBadge';
import {PauseFrame} from './PauseFrame';

interface MasteredPauseProps {
  skillId: string;
  nextSkillId?: string;
  onContinue(): void;
  onClose(): void;
}

export function MasteredPause({
  skillId,
  nextSkillId,
  onContinue,
  onClose,
}: MasteredPauseProps) {
  const play = usePlaySound();
  const {title, legIndex} = skillById(skillId);
  const leg = legAt(legIndex);
  const total = leg.skills.length;
  const mastered = total - legRemainder(useClimb(), leg).skills;
  useEffect(() => play('fanfare'), [play]);
  return (
    <PauseFrame
      legIndex={legIndex}
      title={t('practice.pause.mastered')}
      emblem={
        <View style={styles.emblem}>
          <GainBadge
            icon="mountain"
            label={t('practice.pause.skillCount', {mastered, total})}
            isInSky
          />
        </View>
      }
      buttons={
        <Button
          kind="onward"
          label={t('common.continueClimb')}
          iconAfter="arrowRight"
          onPress={onContinue}
        />
      }
      onClose={onClose}>
      <View role="list">
        <SkillStatus title={title} state="mastered" />
        {nextSkillId !== undefined && (
          <SkillStatus title={skillById(nextSkillId).title} state="new" />
        )}
      </View>
      <SegmentedProgress segments={total} filled={mastered} />
      <Label color="muted">
        {t(
          nextSkillId
            ? 'practice.pause.masteredBody'
            : 'practice.pause.legDoneBody',
        )}
      </Label>
    </PauseFrame>
  );
}

const styles = StyleSheet.create({
  emblem: {alignItems: 'center', paddingVertical: 24},
});
