import {linksOf, type Link} from '../../src/algebra/syntax/relations';
import type {Line} from '../../src/algebra/syntax/tree';
import {
  hasLetters,
  isExpr,
  letters,
  places,
} from '../../src/algebra/syntax/walk';
import {estimate, plus, SHARP, signOf, type Values} from './estimate';

type Truth = boolean | undefined;

/** No two letters get values that are simply related. */
const SAMPLES = [1.37, -2.71, 0.43, 5.19, -0.83, -7.61, 3.07];
const GRID = [-40, -9, -5, -3, -2, -1, 0, 1, 2, 3, 5, 9, 40];
const HALVINGS = 60;

const SIGNS_THAT_FIT = {
  '=': [0],
  '≈': [0],
  '≠': [-1, 1],
  '<': [-1],
  '<=': [-1, 0],
  '>': [1],
  '>=': [0, 1],
};

const nodesIn = (lines: Line[]) => lines.flatMap(places).map(({node}) => node);

const gapOf = ({left, right}: Link, values: Values, eitherSign: number) =>
  plus(
    estimate(left, values, eitherSign),
    estimate(right, values, eitherSign),
    -1,
  );

/** `decisive` is true for "or", and false for "and". */
function combine(truths: Truth[], decisive: boolean): Truth {
  if (truths.includes(decisive)) return decisive;
  return truths.includes(undefined) ? undefined : !decisive;
}

function truthOfLink(link: Link, values: Values, eitherSign: number): Truth {
  const gap = gapOf(link, values, eitherSign);
  // A formula is taken to speak only of values that give it a meaning.
  const isFormula = Object.keys(values).length > 1;
  if (Number.isNaN(gap.value)) return isFormula ? undefined : false;
  const sign = signOf(gap);
  // Beside larger terms, as in the other line, so small a gap is rounded away.
  if (sign === undefined || (sign !== 0 && Math.abs(gap.value) < SHARP))
    return undefined;
  return SIGNS_THAT_FIT[link.sign].includes(sign);
}

function truthOf(line: Line, values: Values): Truth {
  if (line.kind === 'relation') {
    const links = linksOf(line);
    const withSign = (sign: number) =>
      combine(
        links.map(link => truthOfLink(link, values, sign)),
        false,
      );
    return combine([1, -1].map(withSign), true);
  }
  if (line.kind === 'joined' && line.by !== 'list') {
    return combine(
      line.parts.map(part => truthOf(part, values)),
      line.by === 'or',
    );
  }
  if (line.kind !== 'phrase') return undefined;
  return {'no-solution': false, 'all-real-numbers': true}[line.phrase];
}

/** Where a function changes sign between two numbers of the grid. */
function crossings(gapAt: (x: number) => number): number[] {
  const gaps = GRID.map(gapAt);
  return GRID.flatMap((start, index) => {
    if (!(gaps[index] * gaps[index + 1] < 0)) return [];
    let [low, high] = [start, GRID[index + 1]];
    for (let left = HALVINGS; left > 0; left--) {
      const middle = (low + high) / 2;
      if (gapAt(middle) * gaps[index] > 0) low = middle;
      else high = middle;
    }
    // Rounding alone can change a sign beside a zero that is on the grid.
    return GRID.some(x => Math.abs(x - low) < 0.01) ? [] : [low];
  });
}

/** The grid, and each value of one letter at which two sides meet. */
function pointsAlong(name: string, start: Values, links: Link[]): Values[] {
  const at = (x: number) => ({...start, [name]: x});
  const meetings = links.flatMap(link =>
    [1, -1].flatMap(sign => crossings(x => gapOf(link, at(x), sign).value)),
  );
  return [...new Set([...GRID, ...meetings])].map(at);
}

/** School takes a letter under a root, or under an unknown power, as positive. */
function positiveLetters(nodes: Line[]): string[] {
  const isRootLike = (node: Line) =>
    node.kind === 'root' ||
    (node.kind === 'power' &&
      (hasLetters(node.exponent) ||
        !Number.isInteger(estimate(node.exponent, {}).value)));
  return letters(...nodes.filter(isRootLike));
}

/** School lets a formula be divided by one of its letters. */
const hasZero = (values: Values) => Object.values(values).includes(0);

function differAt(a: Line, b: Line, values: Values): boolean {
  if (isExpr(a) && isExpr(b)) {
    const mine = estimate(a, values);
    return [1, -1].every(sign =>
      signOf(plus(mine, estimate(b, values, sign), -1)),
    );
  }
  const mine = truthOf(a, values);
  return mine !== undefined && truthOf(b, values) === !mine;
}

/**
 * Numbers that show two lines to differ, if any are found. In a formula solved
 * for `unknown`, the other letters stand for fixed amounts.
 */
export function disprove(
  a: Line,
  b: Line,
  unknown?: string,
): Values | undefined {
  const names = letters(a, b);
  const nodes = nodesIn([a, b]);
  const links = nodes.flatMap(linksOf);
  const isSolvable = links.length > 0 && names.length === 1;
  const positive = isSolvable ? [] : positiveLetters(nodes);
  const samples = [0, 1, 2].map(round =>
    Object.fromEntries(
      names.map((name, index) => [
        name,
        SAMPLES[(2 * round + index) % SAMPLES.length],
      ]),
    ),
  );
  const sought = names.filter(name => name === (unknown ?? name));
  const free = links.length > 0 ? sought.slice(0, 2) : [];
  return [
    ...samples,
    ...free.flatMap((name, index) => pointsAlong(name, samples[index], links)),
  ]
    .filter(values => positive.every(name => values[name] > 0))
    .filter(values => isSolvable || !hasZero(values))
    .find(values => differAt(a, b, values));
}

/** A point among a system's solutions that does not fit the system. */
export function falsePoint(system: Line, answer: Line): Values | undefined {
  const [first, second] = letters(system);
  return nodesIn([answer])
    .filter(node => node.kind === 'pair')
    .map(({x, y}) => [x, y].map(part => estimate(part, {})))
    .filter(point =>
      point.every(({value, error}) => error <= 1e-13 * Math.abs(value) + 1e-90),
    )
    .map(([x, y]) => ({[first]: x.value, [second]: y.value}))
    .find(values => truthOf(system, values) === false);
}
