import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS} from '../../config/spacing';
import {usePalette} from '../../hooks/usePalette';
import type {Sentence} from '../../i18n';
import {Icon, type IconName} from '../common/Icon';
import {SentenceView} from './SentenceView';

interface MoveLabelProps {
  label: Sentence;
  icon?: IconName;
}

/** Names the move that leads from the line above to the line below. */
export const MoveLabel = memo(function MoveLabel({
  label,
  icon = 'arrowDown',
}: MoveLabelProps) {
  const {divider, tint} = usePalette();
  const rule = <View style={[styles.rule, {backgroundColor: divider}]} />;
  return (
    <View style={styles.row}>
      {rule}
      <View style={[styles.pill, {backgroundColor: tint}]}>
        <Icon name={icon} color="accent" size={14} strokeWidth={2.4} />
        <SentenceView
          sentence={label}
          variant="caption"
          weight="medium"
          color="accent"
        />
      </View>
      {rule}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  rule: {flex: 1, height: 1},
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADIUS.chip,
  },
});
