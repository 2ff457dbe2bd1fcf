import Fraction from 'fraction.js';
import {isInteger} from '../../../../algebra/value/rational';
import {calculation, oneOf, operand} from '../../../kit';
import type {Draw, SkillGenerator} from '../../../kit';
import {drawSmallPower, pickWriters, withPositiveExponents} from '../powers';

/** 7⁰ · 2⁻³ */
const zeroAndNegative: Draw = random => {
  const {base, power} = drawSmallPower(random);
  const factors = random.shuffle([
    `${random.integer(3, 12)}^0`,
    `${base}^(-${power})`,
  ]);
  return calculation(factors.join(' * '), new Fraction(1, base ** power));
};

/** (−4)⁻² */
const negativePower: Draw = random => {
  const {base, power} = drawSmallPower(random);
  const signed = random.pick([base, base, -base]);
  return calculation(
    `${operand(signed)}^(-${power})`,
    new Fraction(signed).pow(-power),
  );
};

/** (2/3)⁻² */
const fractionBase: Draw = random => {
  const base = new Fraction(random.integer(1, 4), random.integer(2, 7));
  if (isInteger(base)) return undefined;
  const power = random.pick([1, 2, 2]);
  return calculation(`(${base.toFraction()})^(-${power})`, base.pow(-power));
};

/** 5x² · x⁻⁶ */
const multiply: Draw = random => {
  const {term, simplified} = pickWriters(random);
  const [a, b] = [random.integer(2, 9), random.pick([1, 1, 2, 3])];
  const [m, left] = [random.signed(1, 5), random.integer(2, 6)];
  const n = m > 0 ? -m - left : -left;
  return withPositiveExponents(
    `${term(a, m)} * ${term(b, n)}`,
    simplified(a * b, m + n),
  );
};

/** (12x²)/(4x⁻³) */
const divide: Draw = random => {
  const {term, simplified} = pickWriters(random);
  const [a, b] = [random.integer(2, 7), random.integer(1, 5)];
  const m = random.signed(1, 6);
  const n = -Math.sign(m) * random.integer(2, 6);
  return withPositiveExponents(
    `(${term(a * b, m)})/(${term(b, n)})`,
    simplified(a, m - n),
  );
};

/** 4x⁻³y² */
const moveOneFactor: Draw = random => {
  const {term, simplified} = pickWriters(random);
  const a = random.signed(2, 9);
  const exponents = random.shuffle([
    -random.integer(1, 7),
    random.integer(1, 6),
  ]);
  return withPositiveExponents(
    term(a, ...exponents),
    simplified(a, ...exponents),
  );
};

/** (2x⁻²y)⁻³ */
const negativePowerOfProduct: Draw = random => {
  const {term, simplified} = pickWriters(random);
  const [a, power] = [random.integer(2, 5), -random.integer(2, 3)];
  const exponents = random.shuffle([
    -random.integer(1, 5),
    random.integer(1, 4),
  ]);
  const answer = simplified(
    new Fraction(a).pow(power),
    ...exponents.map(exponent => exponent * power),
  );
  return withPositiveExponents(`(${term(a, ...exponents)})^(${power})`, answer);
};

/** (6x⁻²y³)/(9x⁴y⁻¹) */
const twoLetterQuotient: Draw = random => {
  const {term, simplified} = pickWriters(random);
  const [a, b, shared] = [
    random.integer(1, 5),
    random.integer(2, 5),
    random.integer(2, 4),
  ];
  const [x1, x2] = [-random.integer(1, 5), random.integer(1, 5)];
  const [y1, y2] = [random.signed(1, 4), -random.integer(1, 6)];
  const start = `(${term(a * shared, x1, y1)})/(${term(b * shared, x2, y2)})`;
  return withPositiveExponents(
    start,
    simplified(new Fraction(a, b), x1 - x2, y1 - y2),
  );
};

/** (5xy²)⁰(3x⁴)⁻² */
const withZeroPower: Draw = random => {
  const {term, simplified} = pickWriters(random);
  const vanishing = term(random.integer(2, 9), random.integer(1, 4), 1);
  const [a, m, n] = [
    random.integer(2, 6),
    random.integer(1, 5),
    -random.integer(1, 4),
  ];
  const answer = simplified(new Fraction(1, a * a), -2 * m, -2 * n);
  return withPositiveExponents(
    `(${vanishing})^0(${term(a, m, n)})^(-2)`,
    answer,
  );
};

export const negativeExponents: SkillGenerator = {
  easy: oneOf(zeroAndNegative, zeroAndNegative, negativePower, fractionBase),
  medium: oneOf(multiply, multiply, divide, moveOneFactor),
  hard: oneOf(
    negativePowerOfProduct,
    negativePowerOfProduct,
    twoLetterQuotient,
    withZeroPower,
  ),
};
