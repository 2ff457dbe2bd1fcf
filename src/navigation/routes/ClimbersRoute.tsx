import {ClimberPicker} from '../../components/climbers/ClimberPicker';
import {useActions} from '../../hooks/useActions';
import {useAppStore} from '../../hooks/useAppStore';
import type {RouteProps} from '../types';
import {useOpenClimber} from '../useOpenClimber';

export function ClimbersRoute({navigation, route}: RouteProps<'Climbers'>) {
  const {deleteClimber} = useActions();
  const {open} = useOpenClimber();
  const climbers = useAppStore(state => state.climbers);
  const isUnlocked = useAppStore(state => state.isUnlocked);
  const openId = useAppStore(state => state.climb?.climber.id);
  const isFirstScreen = navigation.getState().routes[0]?.key === route.key;

  function handleDelete(id: string) {
    if (id === openId) {
      navigation.reset({routes: [route]});
    }
    deleteClimber(id);
  }

  return (
    <ClimberPicker
      climbers={climbers}
      isUnlocked={isUnlocked}
      onAdd={() => navigation.navigate('ClimberName')}
      onOpen={open}
      onRename={climberId => navigation.navigate('ClimberName', {climberId})}
      onDelete={handleDelete}
      onBack={isFirstScreen ? undefined : navigation.goBack}
    />
  );
}
