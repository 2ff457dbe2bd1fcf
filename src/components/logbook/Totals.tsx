import {StyleSheet} from 'react-native';
import type {Tally} from '../../climb/types';
import {t} from '../../i18n';
import {Card} from '../common/Card';
import {Statistic} from '../common/Statistic';
import {percentRight} from './percent';

export function Totals({days, tally}: {days: number; tally: Tally}) {
  const {answered} = tally;
  return (
    <Card style={styles.card}>
      <Statistic
        icon="flame"
        value={t('logbook.number', {value: days})}
        caption={t('logbook.days', {count: days})}
      />
      <Statistic
        icon="pencil"
        value={t('logbook.number', {value: answered})}
        caption={t('logbook.answers', {count: answered})}
      />
      <Statistic
        icon="check"
        value={t('logbook.percent', {percent: percentRight(tally)})}
        caption={t('logbook.firstTry')}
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
});
