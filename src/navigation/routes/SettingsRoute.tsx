import {SettingsScreen} from '../../components/settings/SettingsScreen';
import type {RouteProps} from '../types';

export function SettingsRoute({navigation}: RouteProps<'Settings'>) {
  return (
    <SettingsScreen
      onClimbers={() => navigation.navigate('Climbers')}
      onUnlock={() => navigation.navigate('Unlock')}
      onCredits={() => navigation.navigate('Credits')}
      onBack={navigation.goBack}
    />
  );
}
