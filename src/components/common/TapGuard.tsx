import {StyleSheet, View, type ViewProps} from 'react-native';
import {useIsSettled} from '../../hooks/useIsSettled';

interface TapGuardProps extends ViewProps {
  scene: string;
}

/** Keeps the second half of a double tap off controls that the first half brought up. */
export function TapGuard({scene, style, ...viewProps}: TapGuardProps) {
  const isSettled = useIsSettled(scene);
  return <View style={[style, !isSettled && styles.deaf]} {...viewProps} />;
}

const styles = StyleSheet.create({
  deaf: {pointerEvents: 'none'},
});
