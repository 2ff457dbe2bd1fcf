import {StyleSheet, View, type ViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {COLUMN_WIDTH, RADIUS} from '../../config/spacing';
import {usePalette} from '../../hooks/usePalette';
import {useSizes} from '../../hooks/useSizes';

/** The tray of actions at the bottom of a screen, clear of the home bar. */
export function Dock({style, ...viewProps}: ViewProps) {
  const palette = usePalette();
  const {gutter} = useSizes();
  const insets = useSafeAreaInsets();
  const fit = {
    maxWidth: COLUMN_WIDTH + 2 * gutter,
    padding: gutter,
    paddingBottom: Math.max(gutter, insets.bottom),
  };
  return (
    <View
      style={[styles.dock, fit, {backgroundColor: palette.dock}, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  dock: {
    width: '100%',
    alignSelf: 'center',
    gap: 8,
    borderTopLeftRadius: RADIUS.dock,
    borderTopRightRadius: RADIUS.dock,
  },
});
