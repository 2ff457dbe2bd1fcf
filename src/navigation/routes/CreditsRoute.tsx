import {CreditsScreen} from '../../components/settings/CreditsScreen';
import type {RouteProps} from '../types';

export function CreditsRoute({navigation}: RouteProps<'Credits'>) {
  return <CreditsScreen onBack={navigation.goBack} />;
}
