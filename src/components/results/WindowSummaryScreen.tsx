import {StyleSheet, View} from 'react-native';
import {scoreOf} from '../../climb/sets/sets';
import type {ProblemSet} from '../../climb/types';
import {t} from '../../i18n';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {Card} from '../common/Card';
import {Dock} from '../common/Dock';
import {Pill} from '../common/Pill';
import {Statistic} from '../common/Statistic';
import {TopBar} from '../common/TopBar';
import {TapGuard} from '../common/TapGuard';
import {ScreenFrame} from '../scenery/ScreenFrame';
import {ResultList} from './ResultList';
import {SkyTitle} from './SkyTitle';

interface WindowSummaryScreenProps {
  set: ProblemSet;
  streakDays: number;
  /** A set finished after midnight leaves the new day's window open. */
  isNextOpen: boolean;
  onReview(index: number): void;
  onContinue(): void;
  onClose(): void;
}

export function WindowSummaryScreen({
  set,
  streakDays,
  isNextOpen,
  onReview,
  onContinue,
  onClose,
}: WindowSummaryScreenProps) {
  const {results, gainM} = set;
  const score = scoreOf(set);
  const firstMiss = results.findIndex(work => !work.grade?.isCorrect);
  const reviewButton = firstMiss >= 0 && (
    <Button
      kind="secondary"
      label={t('results.window.reviewMisses', {count: results.length - score})}
      onPress={() => onReview(firstMiss)}
    />
  );
  return (
    <ScreenFrame
      legIndex={set.legIndex}
      topBar={
        <TopBar onClose={onClose}>
          <Pill icon="cloudSun" label={t('results.window.name')} />
        </TopBar>
      }
      hero={
        <SkyTitle
          title={t('results.window.title')}
          detail={t(
            isNextOpen
              ? 'results.window.nextIsOpen'
              : 'results.window.nextOpens',
          )}
        />
      }
      dock={
        <Dock>
          <TapGuard scene="result">
            <ButtonRow minor={reviewButton}>
              <Button
                kind="onward"
                label={t('common.continueClimb')}
                onPress={onContinue}
              />
            </ButtonRow>
          </TapGuard>
        </Dock>
      }>
      <Card style={styles.card}>
        <View style={styles.figures}>
          <Statistic
            icon="check"
            value={t('results.score', {score, total: results.length})}
            caption={t('results.window.correct')}
          />
          {gainM > 0 && (
            <Statistic
              icon="trendingUp"
              value={t('results.window.gain', {meters: gainM})}
              caption={t('results.window.climbed')}
            />
          )}
          <Statistic
            icon="flame"
            value={String(streakDays)}
            caption={t('results.window.streak')}
          />
        </View>
        <ResultList results={results} onReview={onReview} />
      </Card>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  card: {paddingBottom: 6},
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    gap: 8,
    paddingBottom: 12,
  },
});
