import {NameForm} from '../../components/climbers/NameForm';
import {useActions} from '../../hooks/useActions';
import {useAppStore} from '../../hooks/useAppStore';
import type {RouteProps} from '../types';
import {useOpenClimber} from '../useOpenClimber';

export function ClimberNameRoute({
  navigation,
  route,
}: RouteProps<'ClimberName'>) {
  const {renameClimber} = useActions();
  const {open, openNew} = useOpenClimber();
  const id = route.params?.climberId;
  const presentName = useAppStore(
    state =>
      state.climbers.find(({climber}) => climber.id === id)?.climber.name,
  );

  function handleSave(name: string) {
    if (id) {
      renameClimber(id, name);
      open(id);
    } else {
      openNew(name);
    }
  }

  return (
    <NameForm
      presentName={presentName}
      onSave={handleSave}
      onBack={navigation.goBack}
    />
  );
}
