import {memo, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Key} from '../../typeset/entry/keys';
import {
  amberRows,
  pageRows,
  type Cell,
  type KeySet,
  type PageName,
} from '../../typeset/entry/pages';
import {Icon} from '../common/Icon';
import {Lipped} from '../common/Lipped';
import {Drawer} from './Drawer';
import {KeypadKey} from './KeypadKey';
import {useKeypadMetrics} from './useKeypadMetrics';

interface KeypadProps extends KeySet {
  isOpen: boolean;
  onKey(key: Key): void;
  /** Absent where the keypad stays open. */
  onHide?(): void;
}

const HideKey = memo(function HideKey({onPress}: {onPress(): void}) {
  const {t} = useTranslation();
  return (
    <Lipped
      kind="keyAlt"
      aria-label={t('keypad.hide')}
      onPress={onPress}
      style={styles.hide}>
      <Icon name="keyboard" size={20} />
      <View style={styles.chevron}>
        <Icon name="chevronDown" size={14} strokeWidth={3} />
      </View>
    </Lipped>
  );
});

export const Keypad = memo(function Keypad({
  isOpen,
  onKey,
  onHide,
  ...keySet
}: KeypadProps) {
  const {t} = useTranslation();
  const [page, setPage] = useState<PageName>('numbers');
  if (!isOpen && page !== 'numbers') {
    setPage('numbers');
  }
  const ownRows = amberRows(keySet);
  // Every page takes the height of the first, so that turning moves nothing.
  const {gap, height} = useKeypadMetrics(
    ownRows.length + pageRows('numbers', keySet).length,
  );
  const amber = page === 'numbers' ? ownRows : [];

  const handlePress = useCallback(
    (cell: Cell) =>
      typeof cell === 'string' ? onKey(cell) : setPage(cell.turnTo),
    [onKey],
  );

  return (
    <Drawer isOpen={isOpen} height={height}>
      <View role="group" aria-label={t('keypad.name')} style={{gap, height}}>
        {[...amber, ...pageRows(page, keySet)].map((cells, row) => (
          <View key={row - amber.length} style={[styles.row, {gap}]}>
            {cells.map((cell, column) => (
              <KeypadKey
                key={column}
                cell={cell}
                isAmber={row < amber.length}
                gap={gap}
                onPress={handlePress}
              />
            ))}
            {onHide && row === 0 && page === 'numbers' && (
              <HideKey onPress={onHide} />
            )}
          </View>
        ))}
      </View>
    </Drawer>
  );
});

const styles = StyleSheet.create({
  row: {flex: 1, flexDirection: 'row'},
  hide: {width: '15.4%'},
  chevron: {marginVertical: -3},
});
