import {useFocusEffect} from '@react-navigation/native';
import type {Offer} from '../../components/home/goal';
import {Home} from '../../components/home/Home';
import {useActions} from '../../hooks/useActions';
import {useAppStore} from '../../hooks/useAppStore';
import {useGoTo} from '../useGoTo';
import {withClimbInView} from '../withClimbInView';

export const HomeRoute = withClimbInView<'Home'>(function HomeRoute({
  climb,
  navigation,
}) {
  const actions = useActions();
  const goTo = useGoTo();
  const today = useAppStore(state => state.today);
  const isUnlocked = useAppStore(state => state.isUnlocked);
  useFocusEffect(actions.leave);

  function handleOffer(offer: Offer) {
    if ('legIndex' in offer) {
      goTo(actions.startTest(offer.legIndex));
    } else {
      navigation.navigate(offer.kind === 'unlock' ? 'Unlock' : 'Certificate');
    }
  }

  return (
    <Home
      climb={climb}
      today={today}
      isUnlocked={isUnlocked}
      onContinue={() => goTo(actions.continueClimb())}
      onOffer={handleOffer}
      onWindow={() => goTo(actions.startWindow())}
      onOpen={link => navigation.navigate(link)}
      onSwitch={() => navigation.navigate('Climbers')}
      onDismissTip={actions.dismissTip}
    />
  );
});
