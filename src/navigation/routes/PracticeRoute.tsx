import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import type {Destination} from '../../climb/types';
import {PracticeScreen} from '../../components/practice/PracticeScreen';
import {useAppStore} from '../../hooks/useAppStore';
import {selectProblem} from '../../state/selectors';
import type {RouteProps} from '../types';
import {useGoTo} from '../useGoTo';

export function PracticeRoute({navigation}: RouteProps<'Practice'>) {
  const goTo = useGoTo();
  // A refund can take the open problem away.
  const isEmpty = useAppStore(state => !state.pause && !selectProblem(state));
  useFocusEffect(
    useCallback(() => {
      if (isEmpty) {
        goTo({screen: 'home'});
      }
    }, [isEmpty, goTo]),
  );

  const handleGo = useCallback(
    (destination: Destination) => {
      if (destination.screen !== 'practice') {
        goTo(destination);
      }
    },
    [goTo],
  );
  // Over the problem and not in its place, so that closing the lesson returns to it.
  const handleOpenLesson = useCallback(
    (skillId: string) => navigation.navigate('Lesson', {skillId}),
    [navigation],
  );
  // Only this screen is drawn on. Around the whole app, the root would slow the launch.
  return (
    <GestureHandlerRootView>
      <PracticeScreen onGo={handleGo} onOpenLesson={handleOpenLesson} />
    </GestureHandlerRootView>
  );
}
