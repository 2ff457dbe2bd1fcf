import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {MASTERY} from '../../../config/climb';
import {t} from '../../../i18n';
import {Label} from '../../common/Label';
import {SegmentedProgress} from '../../common/SegmentedProgress';

interface MasteryBarProps {
  /** How many more right answers would master the skill. */
  count: number;
}

export const MasteryBar = memo(function MasteryBar({count}: MasteryBarProps) {
  return (
    <View style={styles.row}>
      <SegmentedProgress
        segments={MASTERY.right}
        filled={MASTERY.right - count}
        style={styles.bar}
      />
      <Label variant="caption" weight="medium" color="accent" maxScale={1.5}>
        {count > 0
          ? t('practice.card.toMaster', {count})
          : t('practice.card.mastered')}
      </Label>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 10, marginTop: 8},
  bar: {flex: 1},
});
