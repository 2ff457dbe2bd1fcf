import {roundLine} from '../../src/algebra/check/rounding';
import {parse} from '../../src/algebra/syntax/parse';
import {print} from '../../src/algebra/syntax/print';
import {isExpr, letters} from '../../src/algebra/syntax/walk';
import {areEquivalent} from '../../src/algebra/value';
import {followsFrom} from '../../src/algebra/solver/followsFrom';
import {parseGivens} from '../../src/course/stage';
import {fitsItsAxes} from '../../src/drawing/fits';
import {expectTidySentence} from './wording';

const TRUTH = parse('0 = 0');

function isRoundingOf(exact, rounded) {
  const decimals = print(rounded).match(/\.(\d+)$/)?.[1] ?? '';
  return areEquivalent(roundLine(exact, decimals.length), rounded);
}

/** A line that starts over is proved where it can be: as plain arithmetic. */
function standsAlone(line) {
  if (line.kind === 'joined') return line.parts.every(standsAlone);
  const isArithmetic = line.kind === 'relation' && letters(line).length === 0;
  if (!isArithmetic) return true;
  if (line.signs.includes('≈')) return isRoundingOf(...line.sides.slice(-2));
  const sides = line.sides.filter(side => side.kind !== 'call');
  const signs = line.signs.slice(0, sides.length - 1);
  return sides.length < 2 || areEquivalent({...line, sides, signs}, TRUTH);
}

function isProved(before, {expr, givens, startsOver}) {
  const line = parse(expr);
  if (!before || startsOver) return standsAlone(line);
  const above = parse(before);
  // `18/4` may be followed by `9/2 = 4.5`.
  if (isExpr(above) && line.kind === 'relation') {
    return (
      standsAlone(line) &&
      followsFrom(above, line.sides[0], parseGivens(givens))
    );
  }
  if (expr.includes('≈')) return isRoundingOf(above, line);
  return followsFrom(above, line, parseGivens(givens));
}

function expectSoundExample({title, text, math, figure, steps}) {
  const sentences = steps.flatMap(({label, note}) => [label, note]);
  [title, text, ...sentences].filter(Boolean).forEach(expectTidySentence);
  const figures = [figure, ...steps.map(step => step.figure)].filter(Boolean);
  expect(figures.filter(one => !fitsItsAxes(one))).toEqual([]);
  expect(steps.length).toBeGreaterThanOrEqual(2);

  let before = math;
  for (const step of steps.filter(({expr}) => expr)) {
    if (!isProved(before, step)) {
      throw new Error(`"${step.expr}" is not proved after "${before}"`);
    }
    before = step.expr;
  }
}

export function expectSoundLesson({idea, formulas = [], examples}) {
  expectTidySentence(idea);
  formulas.forEach(formula => parse(formula));
  Object.values(examples).forEach(expectSoundExample);
}
