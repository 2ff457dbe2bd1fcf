import {
  expectLargestInLongRun,
  familyOf,
  outputOf,
  outputsIn,
} from '../../../../test/course/growth';
import {holdsAt} from '../../../../test/course/holdsAt';
import {expectOnlyRightOption} from '../../../../test/course/options';
import {numbersIn} from '../../../../test/course/shown';
import {testLeg} from '../../../../test/course/testLeg';
import {parseExpr} from '../../../algebra/syntax/parse';
import {rationalOf} from '../../../algebra/value';
import {mathIn} from '../../prompt';

/** The peaks of A and B, or their gains over the span that the story names. */
function featuresIn(text, figure) {
  const rule = mathIn(text)
    .find(part => part !== 'x')
    .replace('y = ', '');
  if (figure.kind === 'graph') {
    const heights = [0, 1, 2, 3, 4, 5].map(x => outputOf(rule, x));
    return [Math.max(...heights), figure.plots[0].vertex[1]];
  }
  const [from, to] = numbersIn(text).slice(-2);
  const table = outputsIn(figure);
  return [outputOf(rule, to) - outputOf(rule, from), table[to] - table[from]];
}

testLeg(12, {
  'rational-or-irrational'({title, text, expected}) {
    expectOnlyRightOption(expected, ({text: option}) => {
      const [shown] = mathIn(option);
      if (text) {
        const [number, , root] = mathIn(text);
        return holdsAt(`${shown} = ${root}`, {r: number});
      }
      const isIrrational = rationalOf(parseExpr(shown)) === undefined;
      return isIrrational === title.includes('irrational');
    });
  },

  'pythagoras-and-distance'({text, figure, expected}) {
    const x = expected.answer;
    expect(holdsAt('x > 0', {x})).toBe(true);
    if (figure.kind === 'graph') {
      const [x1, y1, x2, y2] = numbersIn(text);
      expect(holdsAt(`x^2 = ${(x2 - x1) ** 2 + (y2 - y1) ** 2}`, {x})).toBe(
        true,
      );
      return;
    }
    const {base, height, hypotenuse} = figure.labels;
    const [a, b, c] = [base, height, hypotenuse].flatMap(mathIn);
    expect(holdsAt(`${a}^2 + ${b}^2 = ${c}^2`, {x})).toBe(true);
    expect([a, b, c].map(Number)).toEqual(
      expect.arrayContaining(numbersIn(text)),
    );
  },

  'compare-functions'({title, text, figure, expected}) {
    if (!figure) {
      expectLargestInLongRun(expected);
    } else if (title.includes('kind')) {
      expectOnlyRightOption(
        expected,
        ({text: option}) => option === familyOf(outputsIn(figure)),
      );
    } else {
      const [a, b] = featuresIn(text, figure);
      const ending = ['B', 'tie', 'A'][Math.sign(a - b) + 1];
      expectOnlyRightOption(expected, ({text: option}) =>
        option.endsWith(ending),
      );
    }
  },
});
