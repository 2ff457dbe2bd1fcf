import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {t} from '../../i18n';
import {
  amberColumn,
  amberRows,
  pageRows,
  type Cell,
  type KeySet,
  type PageName,
} from '../../typeset/entry/pages';
import {HideKey} from './HideKey';
import {KeypadKey} from './KeypadKey';
import {useKeypadMetrics} from './useKeypadMetrics';

export interface KeyGridProps extends KeySet {
  page: PageName;
  /** Saves a row where it can, by standing the amber keys beside the numbers. */
  isLow?: boolean;
  onPress(cell: Cell): void;
  /** Absent where the keypad stays open. */
  onHide?(): void;
}

export const KeyGrid = memo(function KeyGrid({
  page,
  isLow,
  onPress,
  onHide,
  ...keySet
}: KeyGridProps) {
  const ownRows = amberRows(keySet);
  const isNumbers = page === 'numbers';
  const numberRows = pageRows('numbers', keySet).length;
  const sidePlaces = onHide ? numberRows - 1 : numberRows;
  const side = isLow && isNumbers ? amberColumn(keySet, sidePlaces) : undefined;
  const amber = isNumbers && !side ? ownRows : [];
  // Other pages take the height of both parts, so that turning moves nothing.
  const {gap, height} = useKeypadMetrics(
    (side ? 0 : ownRows.length) + numberRows,
  );

  const keyProps = {gap, onPress};
  const hideKey = onHide && (
    <HideKey gap={gap} isInAmberRow={!side} onPress={onHide} />
  );

  return (
    <View role="group" aria-label={t('keypad.name')} style={{gap, height}}>
      {[...amber, ...pageRows(page, keySet)].map((cells, row) => (
        <View key={row - amber.length} style={styles.row}>
          {side?.[row] && <KeypadKey cell={side[row]} isAmber {...keyProps} />}
          {row === side?.length && hideKey}
          {cells.map((cell, column) => (
            <KeypadKey
              key={column}
              cell={cell}
              isAmber={row < amber.length}
              {...keyProps}
            />
          ))}
          {row === 0 && amber.length > 0 && hideKey}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {flex: 1, flexDirection: 'row'},
});
