import {useState} from 'react';
import {onwardFrom, type Onward} from '../../climb/sets/onward';
import {patchesOf} from '../../climb/history/patches';
import {FINAL_TEST, isPassed} from '../../climb/sets/tests';
import {TestResultScreen} from '../../components/results/TestResultScreen';
import {useActions} from '../../hooks/useActions';
import {useAppStore} from '../../hooks/useAppStore';
import {useClimb} from '../../hooks/useClimb';
import type {RouteProps} from '../types';
import {useGoTo} from '../useGoTo';

export function TestResultRoute({navigation}: RouteProps<'TestResult'>) {
  const goTo = useGoTo();
  const {startTest, continueClimb} = useActions();
  const isUnlocked = useAppStore(state => state.isUnlocked);
  // Retake replaces the test while this screen is still sliding away.
  const [climb] = useState(useClimb());
  const {test} = climb;
  if (!test) {
    return null;
  }

  const patch = patchesOf(climb, test.date).find(({id, legIndex}) =>
    test.legIndex === FINAL_TEST
      ? id === 'whole-route'
      : legIndex === test.legIndex,
  );
  const onward = onwardFrom(test, climb, isUnlocked);
  const waysOn: Record<Onward['kind'], () => void> = {
    camp: () => goTo(continueClimb()),
    climb: () => goTo(continueClimb()),
    'locked-camp': () => goTo({screen: 'unlock'}),
    'final-test': () => goTo(startTest(FINAL_TEST)),
    certificate: () => navigation.navigate('Certificate'),
  };
  return (
    <TestResultScreen
      test={test}
      patch={isPassed(test) ? patch : undefined}
      onward={onward}
      onReview={index => navigation.navigate('Review', {mode: 'test', index})}
      onRetake={() => goTo(startTest(test.legIndex))}
      onGoOn={waysOn[onward.kind]}
      onClose={() => goTo({screen: 'home'})}
    />
  );
}
