import {calculation, fill, oneOf, operand} from '../../../kit';
import type {Draw, Random, SkillGenerator} from '../../../kit';
import words from './words.json';

/** Two integers from the times tables, of which at least one is negative. */
function signedPair(random: Random, largest: number): [number, number] {
  const first = random.signed(2, largest);
  return [first, first > 0 ? -random.integer(2, 9) : random.signed(2, 9)];
}

function signRuleHints(left: number, sign: '×' | '÷', right: number) {
  const advice = left * right > 0 ? words.sameSigns : words.differentSigns;
  const sizes = `${Math.abs(left)} ${sign} ${Math.abs(right)}`;
  return fill({...words.hints, advice}, {left, right, sizes});
}

/** −4 × 6 or (−4)(6) */
const product: Draw = random => {
  const [a, b] = signedPair(random, 10);
  const start = random.chance(0.75) ? `${a} × ${operand(b)}` : `(${a})(${b})`;
  return {
    ...calculation(start, a * b),
    hasNothingToChoose: true,
    hints: signRuleHints(a, '×', b),
    // A lone minus in front is more often overlooked than miscounted.
    mistakes: b > 0 ? [{id: 'sign-dropped', answer: `${-a * b}`}] : [],
  };
};

/** −56 ÷ (−8), or the same with a bar. */
const quotient: Draw = random => {
  const [answer, divisor] = signedPair(random, 12);
  const dividend = answer * divisor;
  const start = random.chance(0.7)
    ? `${dividend} ÷ ${operand(divisor)}`
    : `${operand(dividend)}/${operand(divisor)}`;
  return {
    ...calculation(start, answer),
    hasNothingToChoose: true,
    hints: signRuleHints(dividend, '÷', divisor),
  };
};

/** (−3)(−4)(−5) ÷ 6 */
const threeFactorsDivided: Draw = random => {
  const factors = [
    -random.integer(2, 5),
    -random.integer(2, 6),
    random.signed(2, 5),
  ];
  const total = factors.reduce((soFar, factor) => soFar * factor);
  const divisors = [2, 3, 4, 5, 6, 8, 9, 10, 12].filter(
    size => total % size === 0,
  );
  const divisor = random.pick(divisors) * random.signed(1, 1);
  const shown = random.shuffle(factors).map(factor => `(${factor})`);
  return calculation(
    `${shown.join('')} ÷ ${operand(divisor)}`,
    total / divisor,
  );
};

/** (−2)(5)(−1)(−7) */
const fourFactors: Draw = random => {
  const [a, b] = signedPair(random, 5);
  const c = random.signed(2, 3);
  const shown = random.shuffle([a, b, c, -1]).map(factor => `(${factor})`);
  return calculation(shown.join(''), -a * b * c);
};

/** −48 ÷ (−6) × 3 */
const dividedThenTimes: Draw = random => {
  const [share, divisor] = signedPair(random, 9);
  const factor = random.signed(2, 6);
  if (Math.abs(factor) === Math.abs(divisor)) return undefined;
  const start = `${share * divisor} ÷ ${operand(divisor)} × ${operand(factor)}`;
  return calculation(start, share * factor);
};

/** (−8)(9) over −6 */
const productOverBar: Draw = random => {
  const [left, right] = [random.integer(2, 3), random.integer(2, 3)];
  const [a, b] = [-random.integer(2, 5), random.signed(2, 4)];
  if (-a === right || Math.abs(b) === left) return undefined;
  return calculation(`(${a * left})(${b * right})/(${-left * right})`, -a * b);
};

export const multiplyDivideIntegers: SkillGenerator = {
  easy: product,
  medium: quotient,
  hard: oneOf(
    threeFactorsDivided,
    fourFactors,
    dividedThenTimes,
    productOverBar,
  ),
};
