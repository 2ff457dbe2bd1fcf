import {holdsAt} from '../../../../test/course/holdsAt';
import {numbersIn} from '../../../../test/course/shown';
import {testLeg} from '../../../../test/course/testLeg';
import {mathIn} from '../../prompt';

function leadingTermOf(polynomial) {
  const found = polynomial.replaceAll(' ', '').matchAll(/(-?\d*)[a-z]\^(\d)/g);
  const [[, coefficient, degree]] = [...found].sort((a, b) => b[2] - a[2]);
  return {coefficient, degree};
}

/** What a story asks for, worked out from its words alone. */
function amountIn(text) {
  const [a, b] = numbersIn(text);
  const parts = mathIn(text).filter(part => part !== 'x');
  if (text.includes('profit')) {
    const revenue = parts.find(part => part.includes('('));
    const cost = parts.find(part => part !== revenue);
    return `${revenue} - (${cost})`;
  }
  if (text.includes('alone')) return `2x(${a} + ${b}) + 4x^2`;
  if (text.includes('volume')) return `(${a} - x - x)(${b} - x - x)x`;
  if (text.includes('narrower')) return `(x + ${a})(x - ${b})`;
  return text.includes('each') ? `(${parts[0]})x` : `x * x + ${a}x`;
}

testLeg(9, {
  'polynomial-standard-form'({title, math, expected, stages}) {
    if (stages.length > 0) return;
    const {coefficient, degree} = leadingTermOf(math);
    expect(expected.answer).toBe(
      title.includes('degree') ? degree : coefficient,
    );
  },

  'add-subtract-polynomials'({text, math, expected}) {
    if (math) return;
    const [taken, from] = mathIn(text);
    const [letter] = from.match(/[a-z]/);
    expect(
      holdsAt(`${expected.answer} + (${taken}) = ${from}`, {[letter]: 101}),
    ).toBe(true);
  },

  'polynomial-models'({text, expected}) {
    expect(holdsAt(`${expected.answer} = ${amountIn(text)}`, {x: 101})).toBe(
      true,
    );
  },
});
