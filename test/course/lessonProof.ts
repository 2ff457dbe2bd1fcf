import {parse} from '../../src/algebra/syntax/parse';
import {letters} from '../../src/algebra/syntax/walk';
import {areEquivalent} from '../../src/algebra/value';
import {followsFrom} from '../../src/course/followsFrom';
import {parseGivens} from '../../src/course/stage';
import {fitsItsAxes} from '../../src/drawing/fits';
import {isRoundingOf} from './rounding';
import {expectTidySentence} from './wording';

const TRUTH = parse('0 = 0');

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
  if (expr.includes('≈')) return isRoundingOf(parse(before), line);
  return followsFrom(parse(before), line, parseGivens(givens));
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
