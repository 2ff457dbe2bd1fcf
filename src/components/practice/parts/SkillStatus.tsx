import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {SkillState} from '../../../climb/practice/skills';
import {FIXED_COLORS} from '../../../config/palette';
import {RADIUS} from '../../../config/spacing';
import {t} from '../../../i18n';
import {Label} from '../../common/Label';
import {MasteryPips} from '../../common/MasteryPips';

interface SkillStatusProps {
  title: string;
  state: SkillState;
  isOnScenery?: boolean;
  isCurrent?: boolean;
}

export const SkillStatus = memo(function SkillStatus({
  title,
  state,
  isOnScenery,
  isCurrent,
}: SkillStatusProps) {
  return (
    <View
      accessible
      role="listitem"
      style={[styles.row, isCurrent && styles.current]}>
      <MasteryPips
        states={[state]}
        size={isOnScenery ? 15 : 26}
        isOnScenery={isOnScenery}
      />
      <View style={styles.words}>
        <Label
          variant={isOnScenery ? 'body' : 'row'}
          weight="medium"
          color={isOnScenery ? 'white' : 'ink'}>
          {title}
        </Label>
        <Label variant="caption" color={isOnScenery ? 'mist' : 'muted'}>
          {t(`practice.sidebar.states.${state}`)}
        </Label>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: RADIUS.chip,
  },
  current: {backgroundColor: FIXED_COLORS.glass},
  words: {flex: 1},
});
