import {StyleSheet} from 'react-native';
import type {Onward} from '../../climb/sets/onward';
import type {Patch} from '../../climb/history/patches';
import {scoreOf} from '../../climb/sets/sets';
import {FINAL_TEST, testRules} from '../../climb/sets/tests';
import type {ProblemSet} from '../../climb/types';
import {legAt, LEGS} from '../../course/route';
import {t} from '../../i18n';
import {Button} from '../common/Button';
import {ButtonRow} from '../common/ButtonRow';
import {Card} from '../common/Card';
import {Dock} from '../common/Dock';
import {Pill} from '../common/Pill';
import {TopBar} from '../common/TopBar';
import {TapGuard} from '../common/TapGuard';
import {ScreenFrame} from '../scenery/ScreenFrame';
import {Arrival} from './Arrival';
import {Aside} from './Aside';
import {ResultList} from './ResultList';
import {ScoreLine} from './ScoreLine';
import {SkyTitle} from './SkyTitle';

interface TestResultScreenProps {
  test: ProblemSet;
  /** What the pass earned. Absent when the test was not passed. */
  patch?: Patch;
  onward: Onward;
  onReview(index: number): void;
  onRetake(): void;
  onGoOn(): void;
  onClose(): void;
}

export function TestResultScreen({
  test,
  patch,
  onward,
  onReview,
  onRetake,
  onGoOn,
  onClose,
}: TestResultScreenProps) {
  const isFinal = test.legIndex === FINAL_TEST;
  const leg = legAt(isFinal ? LEGS.length : test.legIndex);
  const shortBy = testRules(test.legIndex).passMark - scoreOf(test);
  return (
    <ScreenFrame
      legIndex={leg.index}
      topBar={
        <TopBar onClose={onClose}>
          {!patch && (
            <Pill
              icon="flag"
              label={t(isFinal ? 'results.finalTest' : 'results.campTest')}
            />
          )}
        </TopBar>
      }
      hero={
        patch ? (
          <Arrival leg={leg} patch={patch} />
        ) : (
          <SkyTitle
            title={t('results.notThisTime')}
            detail={t('results.shortBy', {count: shortBy})}
          />
        )
      }
      dock={
        <Dock>
          <TapGuard scene="result">
            <ButtonRow
              minor={
                <Button
                  kind="secondary"
                  label={t('results.retake')}
                  onPress={onRetake}
                />
              }>
              <Button
                kind="onward"
                label={t(`results.onward.${onward.kind}`, {
                  camp: onward.camp?.campShortName,
                })}
                iconAfter={
                  onward.kind === 'locked-camp' ? 'lock' : 'arrowRight'
                }
                onPress={onGoOn}
              />
            </ButtonRow>
          </TapGuard>
        </Dock>
      }>
      {patch && !isFinal && (
        <Aside heading={t('results.about')} sentence={leg.campFact} />
      )}
      <Card style={styles.card}>
        <ScoreLine test={test} />
        <ResultList results={test.results} onReview={onReview} />
      </Card>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  card: {paddingBottom: 6},
});
