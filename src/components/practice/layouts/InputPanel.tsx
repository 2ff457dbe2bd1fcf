import {StyleSheet, View, type ViewProps} from 'react-native';
import {RADIUS} from '../../../config/spacing';
import {usePalette} from '../../../hooks/usePalette';
import {useSizes} from '../../../hooks/useSizes';

interface InputPanelProps extends ViewProps {
  /** Put away, it keeps the keypad mounted. */
  isAway?: boolean;
}

/** The dock, where it stands beside the work card and not below it. */
export function InputPanel({isAway, style, ...viewProps}: InputPanelProps) {
  const backgroundColor = usePalette().dock;
  const {isTight} = useSizes();
  return (
    <View
      style={[
        styles.panel,
        isTight && styles.tight,
        {backgroundColor},
        style,
        isAway && styles.away,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  panel: {gap: 10, padding: 16, borderRadius: RADIUS.card},
  tight: {gap: 6, padding: 6},
  away: {display: 'none'},
});
