import {KEY_GAP, KEY_HEIGHT, TALL_KEYS_HEIGHT} from '../../config/practice';
import {useSizes} from '../../hooks/useSizes';

export const useKeyGap = () =>
  KEY_GAP[useSizes().isTight ? 'tight' : 'regular'];

export function useKeypadMetrics(rowCount: number) {
  const {isTight, sizeClass, height} = useSizes();
  const fit = isTight ? 'tight' : 'regular';
  const isTall = sizeClass === 'wide' && height >= TALL_KEYS_HEIGHT;
  const gap = useKeyGap();
  return {
    gap,
    height: rowCount * (KEY_HEIGHT[isTall ? 'tall' : fit] + gap) - gap,
  };
}
