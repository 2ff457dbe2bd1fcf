import {
  FIXED_PAGE_HEIGHT,
  LOW_KEYPAD_HEIGHT,
  SIDEBAR_HEIGHT,
} from '../../../config/practice';
import {useSizes} from '../../../hooks/useSizes';
import {useTextScale} from '../../../hooks/useTextScale';

/** Large text counts as a shorter window. */
export const useUsefulHeight = () => useSizes().height / useTextScale();

/** Whether one column is so short that the keypad always gives up its amber row. */
export function useIsVeryShort(): boolean {
  const {hasTwoColumns} = useSizes();
  return useUsefulHeight() < LOW_KEYPAD_HEIGHT && !hasTwoColumns;
}

export function useLayoutName() {
  const {sizeClass, hasTwoColumns} = useSizes();
  const height = useUsefulHeight();
  if (sizeClass === 'wide' && height >= SIDEBAR_HEIGHT) {
    return 'tablet';
  }
  if (hasTwoColumns) {
    return 'sideways';
  }
  return height < FIXED_PAGE_HEIGHT ? 'scrolling' : 'upright';
}
