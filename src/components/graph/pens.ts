import type {Pen} from '../figure/parts/Trace';

const CLIMBER_PEN: Pen = {color: 'crayon', width: 5.5};
const LATER_PENS: Pen[] = [
  {color: 'amberEdge', width: 5.5},
  {color: 'ink', width: 5.5},
];

export const GIVEN_PEN: Pen = {color: 'muted', width: 2};

export const ANSWER_PEN: Pen = {color: 'right', width: 2.5, isDashed: true};

/** Each part of a drawing has a color of its own. */
export const penForPart = (index: number) =>
  LATER_PENS[index - 1] ?? CLIMBER_PEN;
