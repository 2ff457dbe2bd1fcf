import {isSkillOpen, playingLeg} from '../../climb/legs';
import {Logbook} from '../../components/logbook/Logbook';
import {useActions} from '../../hooks/useActions';
import {useAppStore} from '../../hooks/useAppStore';
import {useGoTo} from '../useGoTo';
import {withClimbInView} from '../withClimbInView';

export const LogbookRoute = withClimbInView<'Logbook'>(function LogbookRoute({
  climb,
  navigation,
}) {
  const actions = useActions();
  const goTo = useGoTo();
  const isUnlocked = useAppStore(state => state.isUnlocked);

  function handleLesson(skillId: string) {
    goTo(
      isSkillOpen(skillId, isUnlocked)
        ? {screen: 'lesson', skillId}
        : {screen: 'unlock'},
    );
  }

  return (
    <Logbook
      climb={climb}
      legIndex={playingLeg(climb.standing, isUnlocked).index}
      onLesson={handleLesson}
      onPractice={skillId => goTo(actions.practiceSkill(skillId))}
      onRetry={miss => goTo(actions.retryMiss(miss))}
      onContinue={() => goTo(actions.continueClimb())}
      onBack={navigation.goBack}
    />
  );
});
