import {useNavigation} from '@react-navigation/native';
import {useActions} from '../hooks/useActions';
import type {RouteProps, ScreenName} from './types';

/** Opens a climber's Home, with nothing of the last climber's left under it. */
export function useOpenClimber() {
  const navigation = useNavigation<RouteProps<ScreenName>['navigation']>();
  const actions = useActions();
  const startAtHome = () => navigation.reset({routes: [{name: 'Home'}]});

  return {
    openNew(name: string) {
      actions.addClimber(name);
      startAtHome();
    },
    async open(id: string) {
      if (await actions.openClimber(id)) {
        startAtHome();
      }
    },
  };
}
