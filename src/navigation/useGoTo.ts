import {
  CommonActions,
  useNavigation,
  type NavigationState,
} from '@react-navigation/native';
import {useCallback} from 'react';
import type {Destination} from '../climb/types';
import type {RouteProps, ScreenName} from './types';

const SCREENS = {
  lesson: 'Lesson',
  practice: 'Practice',
  'test-result': 'TestResult',
  'window-summary': 'WindowSummary',
  homework: 'Homework',
} satisfies Partial<Record<Destination['screen'], ScreenName>>;

/** These take each other's place, so that Back never leads into finished work. */
const WORK_SCREENS: string[] = [
  'Lesson',
  'Practice',
  'TestResult',
  'WindowSummary',
  'Review',
] satisfies ScreenName[];

function inPlaceOfWork(
  state: NavigationState,
  name: ScreenName,
  params?: object,
) {
  const below = state.routes.filter(
    route => route.name !== name && !WORK_SCREENS.includes(route.name),
  );
  const mounted = state.routes.find(route => route.name === name);
  const top = mounted && !params ? mounted : {key: undefined, name, params};
  const routes = [...below, top].map(({key, name, params}) => ({
    key,
    name,
    params,
  }));
  return CommonActions.reset({routes});
}

/** Navigates to wherever a rule says that the climb goes next. */
export function useGoTo(): (destination: Destination) => void {
  const navigation = useNavigation<RouteProps<ScreenName>['navigation']>();
  return useCallback(
    destination => {
      const {screen} = destination;
      if (screen === 'home') {
        navigation.popTo('Home');
      } else if (screen === 'unlock') {
        navigation.navigate('Unlock');
      } else {
        const params =
          screen === 'lesson' ? {skillId: destination.skillId} : undefined;
        navigation.dispatch(state =>
          inPlaceOfWork(state, SCREENS[screen], params),
        );
      }
    },
    [navigation],
  );
}
