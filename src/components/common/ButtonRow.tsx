import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

interface ButtonRowProps {
  minor?: ReactNode;
  /** The main button, which gets most of the spare width. */
  children: ReactNode;
}

/** Two buttons side by side, or one above the other where their labels need it. */
export function ButtonRow({minor, children}: ButtonRowProps) {
  return (
    <View style={styles.row}>
      {minor && <View style={styles.minor}>{minor}</View>}
      <View style={styles.main}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  minor: {flexGrow: 1, maxWidth: '100%'},
  main: {flexGrow: 3, maxWidth: '100%'},
});
