import {
  CROWDED_HEIGHT,
  FIXED_PAGE_HEIGHT,
  LOW_KEYPAD_HEIGHT,
  ROOM_FOR_ALL_HEIGHT,
} from '../../../config/practice';
import type {Problem} from '../../../course/problem';
import {useSizes} from '../../../hooks/useSizes';
import {useTextScale} from '../../../hooks/useTextScale';
import {ScrollingLayout} from './ScrollingLayout';
import {SidewaysLayout} from './SidewaysLayout';
import {TabletLayout} from './TabletLayout';
import {UprightLayout} from './UprightLayout';

function hasTallFigure({figure}: Problem): boolean {
  if (figure?.kind === 'table') {
    return figure.rows.length > 2;
  }
  return figure !== undefined && figure.kind !== 'number-line';
}

const isDrawnOnGrid = ({expected}: Problem) =>
  expected.kind === 'drawn' && expected.board.kind === 'graph';

/** The layout for this window, and how much room it leaves a problem. Large text counts as a shorter window. */
export function useArrangement(problem: Problem) {
  const {sizeClass, isTight, hasTwoColumns, height} = useSizes();
  const usefulHeight = height / useTextScale();
  const oneColumn =
    usefulHeight < FIXED_PAGE_HEIGHT ? ScrollingLayout : UprightLayout;
  const layouts = {
    compact: oneColumn,
    regular: oneColumn,
    landscape: SidewaysLayout,
    wide: TabletLayout,
  };
  const Layout = layouts[sizeClass];
  const hasTallCard =
    hasTallFigure(problem) || (isDrawnOnGrid(problem) && !hasTwoColumns);
  const isCrowded = hasTallCard && isTight && usefulHeight < CROWDED_HEIGHT;
  return {
    Layout,
    isTight,
    isCrowded,
    scrollsAsOne: Layout === ScrollingLayout,
    fitsAll: sizeClass === 'wide' || usefulHeight >= ROOM_FOR_ALL_HEIGHT,
    hasLowKeypad:
      !hasTwoColumns && (isCrowded || usefulHeight < LOW_KEYPAD_HEIGHT),
  };
}
