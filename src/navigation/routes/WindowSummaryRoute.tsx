import {streakOn} from '../../climb/history/streak';
import {windowStatus} from '../../climb/sets/window';
import {WindowSummaryScreen} from '../../components/results/WindowSummaryScreen';
import {useActions} from '../../hooks/useActions';
import {useAppStore} from '../../hooks/useAppStore';
import {useClimb} from '../../hooks/useClimb';
import type {RouteProps} from '../types';
import {useGoTo} from '../useGoTo';

export function WindowSummaryRoute({navigation}: RouteProps<'WindowSummary'>) {
  const goTo = useGoTo();
  const {continueClimb} = useActions();
  const climb = useClimb();
  const today = useAppStore(state => state.today);
  const isUnlocked = useAppStore(state => state.isUnlocked);
  if (!climb.window) {
    return null;
  }
  return (
    <WindowSummaryScreen
      set={climb.window}
      streakDays={streakOn(climb.streak, today)}
      isNextOpen={windowStatus(climb, today, isUnlocked) === 'ready'}
      onReview={index => navigation.navigate('Review', {mode: 'window', index})}
      onContinue={() => goTo(continueClimb())}
      onClose={() => goTo({screen: 'home'})}
    />
  );
}
