import {joined, pair, phrase} from '../../../syntax/build';
import {print} from '../../../syntax/print';
import type {Line, Path} from '../../../syntax/tree';
import {letters, nodeAt, replaceAt} from '../../../syntax/walk';
import {solutionsOf} from '../../../value';
import type {Goal, Rule} from '../../types';
import {mergeCases, writeIntervals} from '../shape/merge';
import {isEquation} from '../../../syntax/statements';
import {spotAt, spotsIn} from '../shape/spot';
import {definitionIn, isSystemToSolve} from '../shape/system';
import {verdictOn, type Verdict} from '../shape/verdict';
import {refuse, wordsOf, type Words} from './shared';

const VERDICT_WORDS: Record<Verdict['ground'], keyof Words['moves']> = {
  numbers: 'judgeNumbers',
  distance: 'judgeDistance',
  square: 'judgeSquare',
  negativeRoot: 'judgeRoot',
  emptyChain: 'overlap',
};

/** What a line comes to, once a part of it is known to be always or never true. */
function settle(line: Line, path: Path, isTrue: boolean): Line {
  if (path.length === 0)
    return phrase(isTrue ? 'all-real-numbers' : 'no-solution');
  const parentPath = path.slice(0, -1);
  const parent = nodeAt(line, parentPath);
  if (parent.kind !== 'joined') return line;
  if (parent.by === 'system' && isTrue) return phrase('infinitely-many');

  const needsAll = parent.by === 'and' || parent.by === 'system';
  if (needsAll !== isTrue) return settle(line, parentPath, isTrue);
  const others = parent.parts.filter((_, index) => index !== path.at(-1));
  return replaceAt(line, parentPath, joined(parent.by, others));
}

/** The points of a system in which each equation gives a letter its value. */
function pointsOf(line: Line, goal: Goal): Line | undefined {
  const known = spotsIn(line, goal).flatMap(spot => definitionIn(spot) ?? []);
  const [xs = [], ys = []] = letters(line).map(letter =>
    known.filter(({name}) => name === letter).map(({value}) => value),
  );
  const points = xs.flatMap(x => ys.map(y => pair(x, y)));
  return points.length > 0 ? joined('list', points) : undefined;
}

function conclusionOf(line: Line, target: Path, goal: Goal): Line | undefined {
  if (nodeAt(line, target).kind === 'relation') {
    const verdict = verdictOn(spotAt(line, target, goal));
    return verdict && settle(line, target, verdict.isTrue);
  }
  return isSystemToSolve(line, goal)
    ? pointsOf(line, goal)
    : mergeCases(line, spotsIn(line, goal));
}

/** The stretches between its zeros on which an inequality holds. */
function signChartOf(line: Line): Line | undefined {
  const [unknown = 'x'] = letters(line);
  const intervals = solutionsOf(line);
  return intervals && writeIntervals(intervals, unknown);
}

export const conclude: Rule = {
  candidates: () => [],
  apply(line, {target, option}, goal) {
    const result =
      option === 'sign-chart'
        ? signChartOf(line)
        : conclusionOf(line, target, goal);
    if (!result) return refuse('concludeTooSoon');
    // A verdict has no arithmetic to leave undone, only a statement to read.
    const work = result.kind === 'phrase' ? nodeAt(line, target) : undefined;
    return {kind: 'rewrite', result, work};
  },
  describe(line, {target, option}, goal) {
    if (option === 'sign-chart') return wordsOf('signChart');
    if (nodeAt(line, target).kind === 'relation') {
      const spot = spotAt(line, target, goal);
      const ground = verdictOn(spot)?.ground ?? 'numbers';
      return wordsOf(VERDICT_WORDS[ground], {statement: print(spot.relation)});
    }
    const [first = '', second = ''] = letters(line);
    if (isSystemToSolve(line, goal))
      return wordsOf('writePoint', {first, second});
    const spots = spotsIn(line, goal);
    const equations = spots.filter(({relation}) => isEquation(relation));
    if (equations.length === spots.length) return wordsOf('dropRepeats');
    const isUnion =
      line.kind === 'joined' && line.by === 'or' && equations.length === 0;
    return wordsOf(isUnion ? 'unite' : 'overlap');
  },
};
