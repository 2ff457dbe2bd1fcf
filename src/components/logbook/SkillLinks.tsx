import {StyleSheet, View} from 'react-native';
import type {Skill} from '../../course/route';
import {useHasLargeText} from '../../hooks/useTextScale';
import {t} from '../../i18n';
import {Label} from '../common/Label';
import {ToolButton} from '../common/ToolButton';

export interface SkillActions {
  onLesson(skillId: string): void;
  onPractice(skillId: string): void;
}

interface SkillLinksProps extends SkillActions {
  skill: Skill;
  title: string;
  detail: string;
}

/** A finding about a skill, one tap from its lesson and from practice. */
export function SkillLinks({
  skill,
  title,
  detail,
  onLesson,
  onPractice,
}: SkillLinksProps) {
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.row}>
      <View accessible style={hasLargeText ? styles.ownLine : styles.words}>
        <Label variant="row">{title}</Label>
        <Label variant="caption" color="muted">
          {detail}
        </Label>
      </View>
      <ToolButton
        kind="chip"
        icon="book"
        label={t('route.lesson')}
        aria-label={t('logbook.lessonFor', {title: skill.title})}
        onPress={() => onLesson(skill.id)}
      />
      <ToolButton
        kind="chip"
        icon="pencil"
        label={t('logbook.practice')}
        aria-label={t('logbook.practiceSkill', {title: skill.title})}
        onPress={() => onPractice(skill.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6},
  words: {flex: 1},
  ownLine: {width: '100%'},
});
