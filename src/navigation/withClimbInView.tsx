import {useIsFocused} from '@react-navigation/native';
import {memo, useState, type FunctionComponent} from 'react';
import type {Climb} from '../climb/types';
import {useAppStore} from '../hooks/useAppStore';
import type {RouteProps, ScreenName} from './types';

interface InViewProps<Name extends ScreenName> {
  climb: Climb;
  navigation: RouteProps<Name>['navigation'];
  params: RouteProps<Name>['route']['params'];
}

/**
 * Hands a screen the climb as it last had it in view. The screen then does no
 * work when another opens over it, or when an answer is checked there. A
 * screen that has never been in view is not drawn at all.
 */
export function withClimbInView<Name extends ScreenName>(
  Screen: FunctionComponent<InViewProps<Name>>,
) {
  const KeptScreen = memo(Screen);
  return function InView({navigation, route}: RouteProps<Name>) {
    const isFocused = useIsFocused();
    const live = useAppStore(state => (isFocused ? state.climb : undefined));
    const [climb, setClimb] = useState(live);
    if (live && live !== climb) {
      setClimb(live);
    }
    return (
      climb && (
        <KeptScreen
          climb={climb}
          navigation={navigation}
          params={route.params}
        />
      )
    );
  };
}
