import type {DrawingKey} from '../../../drawing/types';
import type {Size} from '../../../hooks/useMeasuredSize';

export const SIDE_PANEL_WIDTH = 190;
export const RAIL_WIDTH = 54;
export const CONTROLS_GAP = 4;

const ROW_HEIGHT = 48;
const RAIL_HEIGHT = 4 * ROW_HEIGHT - CONTROLS_GAP;
const INSTRUCTION_HEIGHT = 24;

/** Whether there are parts to pick from, or a side to shade. */
export const hasPartControls = ({targets}: DrawingKey) =>
  targets.length > 1 || targets.some(({kind}) => kind === 'half-plane');

/**
 * Where the controls leave the largest grid: all below it, all beside it,
 * or below it but for a rail of the parts' own.
 */
export function placeControls(drawingKey: DrawingKey, room: Size) {
  if (drawingKey.board.kind !== 'graph') {
    return 'below';
  }
  const {width, height} = room;
  const overButtons = height - INSTRUCTION_HEIGHT - ROW_HEIGHT;
  const partsRow = hasPartControls(drawingKey) ? ROW_HEIGHT : 0;
  const below = Math.min(width, overButtons - partsRow);
  const rail = Math.min(width - RAIL_WIDTH - CONTROLS_GAP, overButtons);
  const beside = Math.min(width - SIDE_PANEL_WIDTH - CONTROLS_GAP, height);
  if (beside > Math.max(below, rail)) {
    return 'beside';
  }
  return rail > below && overButtons >= RAIL_HEIGHT ? 'rail' : 'below';
}
