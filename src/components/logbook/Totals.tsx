import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Tally} from '../../climb/types';
import {Card} from '../common/Card';
import {Icon, type IconName} from '../common/Icon';
import {Label} from '../common/Label';
import {percentRight} from './percent';

interface TotalProps {
  icon: IconName;
  value: string;
  label: string;
}

function Total({icon, value, label}: TotalProps) {
  return (
    <View accessible style={styles.total}>
      <View style={styles.value}>
        <Icon name={icon} color="accent" size={20} />
        <Label variant="heading">{value}</Label>
      </View>
      <Label variant="caption" color="muted">
        {label}
      </Label>
    </View>
  );
}

export function Totals({days, tally}: {days: number; tally: Tally}) {
  const {t} = useTranslation();
  const {answered} = tally;
  return (
    <Card style={styles.card}>
      <Total
        icon="flame"
        value={t('logbook.number', {value: days})}
        label={t('logbook.days', {count: days})}
      />
      <Total
        icon="pencil"
        value={t('logbook.number', {value: answered})}
        label={t('logbook.answers', {count: answered})}
      />
      <Total
        icon="check"
        value={t('logbook.percent', {percent: percentRight(tally)})}
        label={t('logbook.firstTry')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    gap: 10,
  },
  total: {alignItems: 'center'},
  value: {flexDirection: 'row', alignItems: 'center', gap: 5},
});
