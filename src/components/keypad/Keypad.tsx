import {memo, useCallback, useState} from 'react';
import type {Key} from '../../typeset/entry/keys';
import type {Cell, PageName} from '../../typeset/entry/pages';
import {Drawer} from './Drawer';
import {KeyGrid, type KeyGridProps} from './KeyGrid';
import {useKeyGap} from './useKeypadMetrics';

interface KeypadProps extends Omit<KeyGridProps, 'page' | 'onPress'> {
  isOpen: boolean;
  onKey(key: Key): void;
}

/** Opening or shutting it redraws no key. */
export const Keypad = memo(function Keypad({
  isOpen,
  onKey,
  ...grid
}: KeypadProps) {
  const gap = useKeyGap();
  const [page, setPage] = useState<PageName>('numbers');
  if (!isOpen && page !== 'numbers') {
    setPage('numbers');
  }
  const handlePress = useCallback(
    (cell: Cell) =>
      typeof cell === 'string' ? onKey(cell) : setPage(cell.turnTo),
    [onKey],
  );
  return (
    <Drawer isOpen={isOpen} bleed={gap / 2}>
      <KeyGrid {...grid} page={page} onPress={handlePress} />
    </Drawer>
  );
});
