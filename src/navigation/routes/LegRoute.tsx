import {isLegOpen} from '../../climb/legs';
import {LegDetail} from '../../components/route/LegDetail';
import {legAt} from '../../course/route';
import {useActions} from '../../hooks/useActions';
import {useAppStore} from '../../hooks/useAppStore';
import {useGoTo} from '../useGoTo';
import {withClimbInView} from '../withClimbInView';

export const LegRoute = withClimbInView<'Leg'>(function LegRoute({
  climb,
  navigation,
  params,
}) {
  const {legIndex} = params;
  const actions = useActions();
  const goTo = useGoTo();
  const isOpen = useAppStore(state => isLegOpen(legIndex, state.isUnlocked));
  return (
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
  );
});
