import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from './Icon';
import {Label} from './Label';

interface StatisticProps {
  icon: IconName;
  value: string;
  caption: string;
}

export function Statistic({icon, value, caption}: StatisticProps) {
  return (
    <View accessible style={styles.statistic}>
      <View style={styles.value}>
        <Icon name={icon} color="accent" size={20} />
        <Label variant="heading">{value}</Label>
      </View>
      <Label variant="caption" color="muted">
        {caption}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  statistic: {alignItems: 'center'},
  value: {flexDirection: 'row', alignItems: 'center', gap: 5},
});
