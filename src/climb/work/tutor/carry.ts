import {placesOf} from '../../../algebra/check/forms';
import type {AnswerKey} from '../../../algebra/check/types';
import {statedExpr, valuesOf} from '../../../algebra/mistakes/outcome';
import {withGivens} from '../../../algebra/moves/expressions/givens';
import {isNumber} from '../../../algebra/moves/expressions/terms/numbers';
import {group} from '../../../algebra/syntax/build';
import {parse} from '../../../algebra/syntax/parse';
import type {Line} from '../../../algebra/syntax/tree';
import {isExpr, letters, mapChildren} from '../../../algebra/syntax/walk';
import {
  asRational,
  fractionExpr,
  negate,
  rationalOf,
  roundedDigits,
  sameValue,
  toExpr,
  valueOf,
  type Value,
} from '../../../algebra/value';
import type {Problem} from '../../../course/problem';
import {goalOf} from '../../../course/stage';
import {soleItem} from '../../../utils/lists';

/** A result of right work, and what a slip made of it. */
interface Swap {
  right: Value;
  slipped: Value;
}

/** A stretch of work, with what it rightly comes to. */
interface Stretch {
  line: Line;
  results: Value[];
}

function withSwaps(line: Line, swaps: Swap[]): Line {
  const value = isExpr(line) && isNumber(line) && valueOf(line);
  if (!value) {
    // An exponent belongs to the formula, and is never a result.
    return mapChildren(line, (child, at) =>
      line.kind === 'power' && at === 1 ? child : withSwaps(child, swaps),
    );
  }
  const opposites = swaps.map(({right, slipped}) => ({
    right: negate(right),
    slipped: negate(slipped),
  }));
  const swap = [...swaps, ...opposites].find(({right}) =>
    sameValue(right, value),
  );
  return swap ? group(toExpr(swap.slipped)) : line;
}

/** Paired from the greatest down, since a story keeps the positive root. */
function swapsFor({results}: Stretch, faulty: Line): Swap[] {
  const found = valuesOf(faulty);
  return results.flatMap((right, at) => {
    const slipped = found.at(at - results.length);
    return slipped ? {right, slipped} : [];
  });
}

/** Whether the answer is this result, rounded as asked. */
function isResult({form}: AnswerKey, answer: Line, result: Value): boolean {
  const expr = statedExpr(answer);
  const value = expr && valueOf(expr);
  if (!value) return false;
  const places = placesOf(form);
  return places === undefined
    ? sameValue(result, value)
    : roundedDigits(result, places) === roundedDigits(value, places);
}

/** An answer that is a result itself, rounded as asked or to whole boxes. */
function fromResult(
  key: AnswerKey,
  answer: Line,
  {right, slipped}: Swap,
): Line[] {
  if (isResult(key, answer, right)) return [toExpr(slipped)];
  const expr = statedExpr(answer);
  if (!expr) return [];
  const [whole, exact, wrong] = [
    rationalOf(expr),
    asRational(right),
    asRational(slipped),
  ];
  if (!whole || !exact || !wrong) return [];
  if (exact.floor().equals(whole)) return [fractionExpr(wrong.floor())];
  return exact.ceil().equals(whole) ? [fractionExpr(wrong.ceil())] : [];
}

/** The `5 + 3` of a closing line such as `5 + 3 = 8`. */
function arithmeticIn({ending}: Problem): Line[] {
  return ending.flatMap(step => {
    const line = step.line === undefined ? undefined : parse(step.line);
    if (line?.kind !== 'relation') return [];
    return line.sides
      .slice(0, -1)
      .filter(side => letters(side).length === 0 && !isNumber(side))
      .slice(0, 1);
  });
}

export interface Carrying {
  /** The answer that a faulty line leads to, when all later work is right. */
  carry(faulty: Line): Line;
  /** Whether the later work only picks one of the stage's results, or rounds it. */
  onlyPicks: boolean;
}

export function carryingFrom(
  problem: Problem,
  key: AnswerKey,
  stageIndex: number,
): Carrying {
  const starts = problem.stages
    .slice(stageIndex)
    .map(stage => withGivens(parse(stage.start), goalOf(problem, stage)));
  const stretches = [...starts, ...arithmeticIn(problem)].map(line => ({
    line,
    results: valuesOf(line),
  }));
  const answer = parse(key.answer);
  const results = soleItem(stretches)?.results ?? [];
  const onlyPicks = results.some(result => isResult(key, answer, result));

  function carry(faulty: Line): Line {
    const swaps = stretches.reduce<Swap[]>(
      (earlier, stretch, at) => [
        ...swapsFor(
          stretch,
          at === 0 ? faulty : withSwaps(stretch.line, earlier),
        ),
        ...earlier,
      ],
      [],
    );
    return (
      swaps.flatMap(swap => fromResult(key, answer, swap))[0] ??
      withSwaps(answer, swaps)
    );
  }
  return {carry, onlyPicks};
}
