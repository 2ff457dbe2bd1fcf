import {
  CROWDED_HEIGHT,
  LONG_STORY,
  LOW_KEYPAD_HEIGHT,
  ROOM_FOR_ALL_HEIGHT,
} from '../../../config/practice';
import type {Problem} from '../../../course/problem';
import {useSizes} from '../../../hooks/useSizes';
import type {SkyCover} from '../controls/view';
import {ScrollingLayout} from './ScrollingLayout';
import {SidewaysLayout} from './SidewaysLayout';
import {TabletLayout} from './TabletLayout';
import {UprightLayout} from './UprightLayout';
import {useIsVeryShort, useLayoutName, useUsefulHeight} from './useLayoutName';

const LAYOUTS = {
  upright: UprightLayout,
  scrolling: ScrollingLayout,
  sideways: SidewaysLayout,
  tablet: TabletLayout,
};

function hasTallFigure({figure}: Problem): boolean {
  if (figure?.kind === 'table') {
    return figure.rows.length > 2;
  }
  return figure !== undefined && figure.kind !== 'number-line';
}

const hasLongStory = ({text = ''}: Problem) => text.length > LONG_STORY;

const isDrawnOnGrid = ({expected}: Problem) =>
  expected.kind === 'drawn' && expected.board.kind === 'graph';

function coverWhenCrowded(
  layout: keyof typeof LAYOUTS,
  height: number,
): SkyCover {
  if (layout === 'scrolling') {
    return 'whenAlone';
  }
  return height < LOW_KEYPAD_HEIGHT ? 'always' : 'aboveInput';
}

/** The layout for this window, and how much room it leaves a problem. */
export function useArrangement(problem: Problem) {
  const {isTight, hasTwoColumns} = useSizes();
  const height = useUsefulHeight();
  const name = useLayoutName();
  const isVeryShort = useIsVeryShort();
  const hasTallCard =
    hasTallFigure(problem) ||
    (isDrawnOnGrid(problem) && !hasTwoColumns) ||
    (hasLongStory(problem) && isVeryShort);
  const isShort = isTight && height < CROWDED_HEIGHT;
  const needsRow = isShort && (hasTallCard || hasLongStory(problem));
  return {
    Layout: LAYOUTS[name],
    isTight,
    coversSky:
      hasTallCard && isShort ? coverWhenCrowded(name, height) : 'never',
    fitsAll: name === 'tablet' || height >= ROOM_FOR_ALL_HEIGHT,
    hasLowKeypad: isVeryShort || (needsRow && !hasTwoColumns),
  };
}
