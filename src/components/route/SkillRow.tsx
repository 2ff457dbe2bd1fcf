import {StyleSheet, View} from 'react-native';
import {answersToMaster, skillState} from '../../climb/practice/skills';
import type {Climb} from '../../climb/types';
import {MASTERY} from '../../config/climb';
import {RADIUS} from '../../config/spacing';
import type {Skill} from '../../course/route';
import {usePalette} from '../../hooks/usePalette';
import {useHasLargeText} from '../../hooks/useTextScale';
import {t} from '../../i18n';
import {Icon} from '../common/Icon';
import {Label} from '../common/Label';
import {MasteryPips} from '../common/MasteryPips';
import {SegmentedProgress} from '../common/SegmentedProgress';
import {Tappable} from '../common/Tappable';

interface SkillRowProps {
  climb: Climb;
  skill: Skill;
  isOpen: boolean;
  onLesson(skillId: string): void;
}

export function SkillRow({climb, skill, isOpen, onLesson}: SkillRowProps) {
  const palette = usePalette();
  const hasLargeText = useHasLargeText();
  const state = skillState(climb, skill.id);
  const left = answersToMaster(climb, skill.id);
  const isLearning = state === 'learning';
  return (
    <Tappable
      disabled={!isOpen}
      onPress={() => onLesson(skill.id)}
      style={[styles.row, isLearning && {backgroundColor: palette.tint}]}>
      <MasteryPips states={[state]} size={25} />
      <View style={styles.words}>
        <Label variant="row">{skill.title}</Label>
        <Label
          variant="caption"
          color={isLearning ? 'accent' : 'muted'}
          weight={isLearning ? 'medium' : 'regular'}>
          {t(`route.states.${state}`, {left})}
        </Label>
        {isLearning && (
          <SegmentedProgress
            segments={MASTERY.right}
            filled={MASTERY.right - left}
            style={styles.progress}
          />
        )}
      </View>
      {isOpen && (
        <View style={styles.lesson}>
          <Icon name="book" color="accent" size={21} />
          {!hasLargeText && (
            <Label variant="tool" color="accent">
              {t('route.lesson')}
            </Label>
          )}
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 10,
    borderRadius: RADIUS.button,
  },
  words: {flex: 1},
  progress: {marginTop: 5},
  lesson: {alignItems: 'center'},
});
