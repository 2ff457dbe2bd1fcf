import {legAccess} from '../../climb/legs';
import {FINAL_TEST} from '../../climb/sets/tests';
import {RouteMap} from '../../components/route/RouteMap';
import type {Leg} from '../../course/route';
import {useActions} from '../../hooks/useActions';
import {useAppStore} from '../../hooks/useAppStore';
import type {RouteProps} from '../types';
import {useClimbInView} from '../useClimbInView';
import {useGoTo} from '../useGoTo';

export function RouteMapRoute({navigation}: RouteProps<'RouteMap'>) {
  const {startTest} = useActions();
  const goTo = useGoTo();
  const climb = useClimbInView();
  const isUnlocked = useAppStore(state => state.isUnlocked);
  if (!climb) {
    return null;
  }

  const handleLeg = (leg: Leg) => {
    if (legAccess(climb, leg, isUnlocked) === 'locked') {
      navigation.navigate('Unlock');
    } else {
      navigation.navigate('Leg', {legIndex: leg.index});
    }
  };

  return (
    <RouteMap
      climb={climb}
      isUnlocked={isUnlocked}
      onLeg={handleLeg}
      onFinalTest={() => goTo(startTest(FINAL_TEST))}
      onBack={navigation.goBack}
    />
  );
}
