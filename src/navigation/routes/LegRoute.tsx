import {isLegOpen} from '../../climb/legs';
import {LegDetail} from '../../components/route/LegDetail';
import {legAt} from '../../course/route';
import {useActions} from '../../hooks/useActions';
import {useAppStore} from '../../hooks/useAppStore';
import type {RouteProps} from '../types';
import {useClimbInView} from '../useClimbInView';
import {useGoTo} from '../useGoTo';

export function LegRoute({navigation, route}: RouteProps<'Leg'>) {
  const {legIndex} = route.params;
  const actions = useActions();
  const goTo = useGoTo();
  const climb = useClimbInView();
  const isOpen = useAppStore(state => isLegOpen(legIndex, state.isUnlocked));
  return (
    climb && (
      <LegDetail
        climb={climb}
        leg={legAt(legIndex)}
        isOpen={isOpen}
        onLesson={skillId => goTo({screen: 'lesson', skillId})}
        onTest={() => goTo(actions.startTest(legIndex))}
        onContinue={() => goTo(actions.continueClimb())}
        onUnlock={() => goTo({screen: 'unlock'})}
        onBack={navigation.goBack}
      />
    )
  );
}
