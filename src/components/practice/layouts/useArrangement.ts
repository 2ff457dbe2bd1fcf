import {FIXED_PAGE_HEIGHT, ROOM_FOR_ALL_HEIGHT} from '../../../config/practice';
import {useSizes} from '../../../hooks/useSizes';
import {useTextScale} from '../../../hooks/useTextScale';
import {ScrollingLayout} from './ScrollingLayout';
import {SidewaysLayout} from './SidewaysLayout';
import {TabletLayout} from './TabletLayout';
import {UprightLayout} from './UprightLayout';

/** The layout for this window, and how much room it leaves. Large text counts as a shorter window. */
export function useArrangement() {
  const {sizeClass, isTight, height} = useSizes();
  const usefulHeight = height / useTextScale();
  const oneColumn =
    usefulHeight < FIXED_PAGE_HEIGHT ? ScrollingLayout : UprightLayout;
  const layouts = {
    compact: oneColumn,
    regular: oneColumn,
    landscape: SidewaysLayout,
    wide: TabletLayout,
  };
  const fitsAll = sizeClass === 'wide' || usefulHeight >= ROOM_FOR_ALL_HEIGHT;
  return {Layout: layouts[sizeClass], isTight, fitsAll};
}
