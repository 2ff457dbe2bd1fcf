import {StyleSheet, View} from 'react-native';
import {scoreOf} from '../../climb/sets/sets';
import {isPassed, testRules} from '../../climb/sets/tests';
import type {ProblemSet} from '../../climb/types';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {t} from '../../i18n';
import {Label} from '../common/Label';
import {ResultMark} from '../common/ResultMark';

export function ScoreLine({test}: {test: ProblemSet}) {
  const {total, passMark} = testRules(test.legIndex);
  const hasPassed = isPassed(test);
  const score = t('results.score', {score: scoreOf(test), total});
  const verdict = t(hasPassed ? 'results.passed' : 'results.notPassed');
  useAnnouncement(`${score}. ${verdict}`);
  return (
    <View style={styles.line}>
      <View accessible style={styles.score}>
        <Label variant="title">{score}</Label>
        <Label variant="caption" color="muted">
          {t('results.toPass', {passMark})}
        </Label>
      </View>
      <View style={styles.verdict}>
        <Label
          variant="row"
          weight="bold"
          color={hasPassed ? 'right' : 'wrong'}>
          {verdict}
        </Label>
        <ResultMark isRight={hasPassed} isDecorative />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    paddingBottom: 10,
  },
  score: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
    maxWidth: '100%',
  },
  verdict: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
