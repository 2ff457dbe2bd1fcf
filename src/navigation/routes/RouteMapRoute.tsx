import {legAccess} from '../../climb/legs';
import {FINAL_TEST} from '../../climb/sets/tests';
import {RouteMap} from '../../components/route/RouteMap';
import type {Leg} from '../../course/route';
import {useActions} from '../../hooks/useActions';
import {useAppStore} from '../../hooks/useAppStore';
import {useGoTo} from '../useGoTo';
import {withClimbInView} from '../withClimbInView';

export const RouteMapRoute = withClimbInView<'RouteMap'>(
  function RouteMapRoute({climb, navigation}) {
    const {startTest} = useActions();
    const goTo = useGoTo();
    const isUnlocked = useAppStore(state => state.isUnlocked);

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
  },
);
