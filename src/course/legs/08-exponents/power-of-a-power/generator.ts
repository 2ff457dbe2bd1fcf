import Fraction from 'fraction.js';
import {math, oneOf, simplification} from '../../../kit';
import type {Draw, SkillGenerator} from '../../../kit';
import {drawSmallPower, pickWriters} from '../powers';

/** (x³)⁵ */
const powerOfPower: Draw = random => {
  const {term} = pickWriters(random);
  const [inner, outer] = [random.integer(3, 9), random.integer(2, 7)];
  return simplification(`(${term(1, inner)})^${outer}`, term(1, inner * outer));
};

/** (x²y)⁴ */
const powerOfTwoLetters: Draw = random => {
  const {term} = pickWriters(random);
  const [m, n, outer] = [
    random.integer(2, 6),
    random.integer(1, 4),
    random.integer(3, 5),
  ];
  return simplification(
    `(${term(1, m, n)})^${outer}`,
    term(1, m * outer, n * outer),
  );
};

/** (−2x⁴)³ */
const powerOfProduct: Draw = random => {
  const {term} = pickWriters(random);
  const {base, power} = drawSmallPower(random);
  const a = random.signed(base, base);
  const [m, n] = [random.integer(3, 7), random.pick([0, 0, 1, 2])];
  return simplification(
    `(${term(a, m, n)})^${power}`,
    term(a ** power, m * power, n * power),
  );
};

/** (x⁴/3)² */
const powerOfQuotient: Draw = random => {
  const {term, simplified} = pickWriters(random);
  const {base, power} = drawSmallPower(random);
  const [m, n] = [random.integer(3, 7), random.integer(0, 2)];
  const answer = simplified(
    new Fraction(1, base ** power),
    m * power,
    -n * power,
  );
  return simplification(
    math`(${term(1, m)}/(${term(base, 0, n)}))^${power}`,
    answer,
  );
};

/** (3x³/y)²(xy²)³ */
const quotientTimesProduct: Draw = random => {
  const {term} = pickWriters(random);
  const a = random.integer(2, 6);
  const [x1, y1, x2, y2] = [
    random.integer(2, 5),
    random.integer(1, 2),
    random.integer(1, 3),
    random.integer(2, 4),
  ];
  const power = random.integer(3, 4);
  const start = `(${term(a, x1)}/${term(1, 0, y1)})^2(${term(1, x2, y2)})^${power}`;
  return simplification(
    start,
    term(a * a, 2 * x1 + power * x2, power * y2 - 2 * y1),
  );
};

/** (−2x²y)³(3x⁴)² */
const twoProducts: Draw = random => {
  const {term} = pickWriters(random);
  const [a, b] = [random.pick([-1, -2, 2]), random.signed(2, 4)];
  const [x1, y1, x2] = [
    random.integer(1, 4),
    random.integer(1, 3),
    random.integer(3, 5),
  ];
  const start = `(${term(a, x1, y1)})^3(${term(b, x2)})^2`;
  return simplification(start, term(a ** 3 * b * b, 3 * x1 + 2 * x2, 3 * y1));
};

/** (4x³y²)³/(2xy)² */
const twoPowersDivided: Draw = random => {
  const {term} = pickWriters(random);
  const [a, b] = random.pick([
    [2, 2],
    [4, 2],
    [3, 3],
    [4, 4],
    [-2, 2],
    [-3, 3],
  ] as const);
  const [x1, y1, x2] = [
    random.integer(3, 5),
    random.integer(2, 4),
    random.integer(1, 4),
  ];
  const start = `(${term(a, x1, y1)})^3/(${term(b, x2, 1)})^2`;
  return simplification(
    start,
    term(a ** 3 / (b * b), 3 * x1 - 2 * x2, 3 * y1 - 2),
  );
};

export const powerOfAPower: SkillGenerator = {
  easy: oneOf(powerOfPower, powerOfPower, powerOfTwoLetters),
  medium: oneOf(powerOfProduct, powerOfProduct, powerOfQuotient),
  hard: oneOf(quotientTimesProduct, twoProducts, twoPowersDivided),
};
