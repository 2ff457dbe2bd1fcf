import {View, type ViewProps} from 'react-native';
import {useIsSettled} from '../../hooks/useIsSettled';

interface TapGuardProps extends ViewProps {
  scene: string;
}

/** Keeps the second half of a double tap off controls that the first half brought up. */
export function TapGuard({scene, style, ...viewProps}: TapGuardProps) {
  const pointerEvents = useIsSettled(scene) ? 'auto' : 'none';
  return <View style={[style, {pointerEvents}]} {...viewProps} />;
}
