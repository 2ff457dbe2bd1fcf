import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MIN_TARGET} from '../config/spacing';
import {useSizes} from './useSizes';

/** How far content stays from each edge: the safe area, or else the gutter. */
export function useScreenEdges() {
  const insets = useSafeAreaInsets();
  const {gutter} = useSizes();
  const top = Math.max(insets.top + gutter / 2, gutter);
  return {
    top,
    belowTopBar: top + MIN_TARGET + gutter,
    left: Math.max(insets.left, gutter),
    right: Math.max(insets.right, gutter),
    bottom: Math.max(insets.bottom, gutter),
  };
}
