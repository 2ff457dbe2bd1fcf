import type {Notation} from '../../../../algebra/syntax/tree';
import type {Point} from '../../../../drawing/figure';
import {endsOf, sizeOf} from '../../../../drawing/geometry';
import type {Target} from '../../../../drawing/types';
import {fill, graphOf, integersFrom, math, oneOf, pairOf} from '../../../kit';
import type {Draw, Random, SkillGenerator} from '../../../kit';
import type {LikelyMistake} from '../../../problem';
import {oneToOne} from '../relations';
import words from './words.json';

/** The graph that is given. */
interface Parent {
  ruleFor: (input: Notation) => Notation;
  marked: Point[];
  path: Point[];
}

/** y = scale · f(x − right) + up */
interface Change {
  scale: number;
  right: number;
  up: number;
}

const UNCHANGED: Change = {scale: 1, right: 0, up: 0};

const vShape = (reach: number): Point[] => [
  [-reach, reach],
  [0, 0],
  [reach, reach],
];

function absoluteValue(random: Random): Parent {
  return {
    ruleFor: input => `|${input}|`,
    marked: vShape(random.integer(1, 3)),
    path: vShape(6),
  };
}

function bentLine(random: Random): Parent {
  const marked = oneToOne(random, 3, integersFrom(-3, 3));
  return {ruleFor: input => `f{${input}}`, marked, path: marked};
}

/** A peak or a valley makes a shape that is easy to follow as it moves. */
function hasTurn(points: Point[]): boolean {
  const [, height] = sizeOf(points);
  const [, heightOfEnds] = sizeOf([...endsOf(points)]);
  return height > heightOfEnds;
}

const moved = ([x, y]: Point, {scale, right, up}: Change): Point => [
  x + right,
  scale * y + up,
];

function targetOf({marked, path}: Parent, change: Change): Target {
  const moveAll = (points: Point[]) =>
    points.map(point => moved(point, change));
  return {
    kind: 'points',
    points: moveAll(marked),
    curve: {kind: 'path', points: moveAll(path)},
  };
}

function planOf({scale, right, up}: Change): string {
  const {actions} = words;
  const plan = [
    right !== 0 &&
      fill(right > 0 ? actions.right : actions.left, {size: Math.abs(right)}),
    scale !== 1 && fill(actions.scale, {scale}),
    up !== 0 && fill(up > 0 ? actions.up : actions.down, {size: Math.abs(up)}),
  ];
  return fill(words.next, {plan: plan.filter(Boolean).join(words.then)});
}

function misreadings(parent: Parent, change: Change): LikelyMistake[] {
  const {scale, right, up} = change;
  const slip = (id: LikelyMistake['id'], misread: Partial<Change>) => ({
    id,
    targets: [targetOf(parent, {...change, ...misread})],
  });
  const slips = [
    slip('shift-axis', {right: up, up: right}),
    slip('shift-axis', {right: -up, up: -right}),
  ];
  if (right !== 0) slips.push(slip('shift-direction', {right: -right}));
  if (scale < 0) slips.push(slip('sign-dropped', {scale: -scale}));
  if (up < 0) slips.push(slip('sign-dropped', {up: -up}));
  return slips;
}

function transformed(
  drawParent: (random: Random) => Parent,
  drawChange: (random: Random) => Partial<Change>,
): Draw {
  return random => {
    const parent = drawParent(random);
    const {ruleFor, marked, path} = parent;
    if (!hasTurn(marked)) return undefined;
    const change = {...UNCHANGED, ...drawChange(random)};
    const {text, aim, advice} = words;
    const said = fill({text, aim, advice}, {parent: ruleFor('x')});
    const plan = planOf(change);
    const moves = marked.map(point =>
      fill(words.moved, {
        from: pairOf(point),
        to: pairOf(moved(point, change)),
      }),
    );
    return {
      title: words.title,
      text: said.text,
      math: math`y = ${change.scale}${ruleFor(math`x - ${change.right}`)} + ${change.up}`,
      expected: {
        kind: 'drawn',
        board: graphOf([
          {kind: 'path', points: path},
          {kind: 'dots', points: marked},
        ]),
        targets: [targetOf(parent, change)],
      },
      hints: {aim: said.aim, advice: said.advice, next: plan},
      ending: [plan, ...moves].map(label => ({label})),
      mistakes: misreadings(parent, change),
    };
  };
}

const oneShift = (random: Random) =>
  random.chance(0.5) ? {up: random.signed(1, 5)} : {right: random.signed(1, 4)};

const twoShifts = (random: Random) => ({
  right: random.signed(1, 4),
  up: random.signed(1, 4),
});

const flipAndShift = (random: Random) => ({scale: -1, ...oneShift(random)});

const stretchAndShift = (random: Random) => ({
  scale: random.pick([2, -2, -2, 3, -1]),
  ...random.pick([oneShift, twoShifts])(random),
});

export const transformGraphs: SkillGenerator = {
  easy: transformed(absoluteValue, oneShift),
  medium: oneOf(
    transformed(absoluteValue, twoShifts),
    transformed(bentLine, twoShifts),
    transformed(absoluteValue, flipAndShift),
  ),
  hard: oneOf(
    transformed(bentLine, stretchAndShift),
    transformed(bentLine, stretchAndShift),
    transformed(absoluteValue, stretchAndShift),
  ),
};
