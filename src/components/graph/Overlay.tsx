import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';

interface OverlayProps {
  children: ReactNode;
}

/** A clear sheet over its parent, redrawn without what lies beneath it. */
export function Overlay({children}: OverlayProps) {
  return (
    <View style={styles.sheet}>
      <Svg width="100%" height="100%">
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    // Makes a browser paint the sheet on a layer of its own.
    backfaceVisibility: 'hidden',
  },
});
