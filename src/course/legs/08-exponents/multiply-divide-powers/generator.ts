import {sum} from 'simple-statistics';
import {oneOf, simplification} from '../../../kit';
import type {Draw, SkillGenerator} from '../../../kit';
import {pickWriters} from '../powers';

/** x³ · x⁴ */
const multiplyPowers: Draw = random => {
  const {term} = pickWriters(random);
  const exponents = [random.integer(3, 9), random.integer(1, 9)];
  if (random.chance(0.25)) exponents.push(random.integer(1, 5));
  const start = exponents.map(exponent => term(1, exponent)).join(' * ');
  const total = sum(exponents);
  return simplification(start, term(1, total));
};

/** x⁹/x² */
const dividePowers: Draw = random => {
  const {term} = pickWriters(random);
  const [left, canceled] = [random.integer(3, 8), random.integer(1, 6)];
  return simplification(
    `${term(1, left + canceled)}/${term(1, canceled)}`,
    term(1, left),
  );
};

/** (3x²)(−5x⁴) */
const multiplyTerms: Draw = random => {
  const {term} = pickWriters(random);
  const [a, b] = [random.integer(3, 9), random.signed(2, 7)];
  const [m, n] = [random.integer(1, 7), random.integer(3, 8)];
  return simplification(`(${term(a, m)})(${term(b, n)})`, term(a * b, m + n));
};

/** (12x⁸)/(4x²) */
const divideTerms: Draw = random => {
  const {term} = pickWriters(random);
  const [a, b] = [
    random.pick([2, 3, 4, 5, 6, 7, -2, -3, -5]),
    random.integer(3, 8),
  ];
  const [m, n] = [random.integer(1, 7), random.integer(1, 5)];
  return simplification(`(${term(a * b, m + n)})/(${term(b, n)})`, term(a, m));
};

/** (−6x⁴y)(3x²y⁵)/(9xy²) */
const multiplyThenDivide: Draw = random => {
  const {term} = pickWriters(random);
  // Each factor above holds a part of the number below, so it divides evenly.
  const [p, q] = [random.integer(2, 3), random.integer(1, 4)];
  const [a, b] = [random.signed(1, 3), random.integer(1, 3)];
  const [x1, x2, y1, y2] = [
    random.integer(3, 6),
    random.integer(1, 4),
    random.integer(1, 3),
    random.integer(2, 6),
  ];
  const [x3, y3] = [random.integer(1, 3), random.integer(1, 3)];
  const top = `(${term(a * p, x1, y1)})(${term(b * q, x2, y2)})`;
  return simplification(
    `${top}/(${term(p * q, x3, y3)})`,
    term(a * b, x1 + x2 - x3, y1 + y2 - y3),
  );
};

/** (−2x³y)(4xy²)(3x²) */
const multiplyThree: Draw = random => {
  const {term} = pickWriters(random);
  const [a, b, c] = [
    -random.integer(1, 4),
    random.integer(2, 5),
    random.signed(2, 3),
  ];
  const [x1, x3, y2] = [
    random.integer(2, 6),
    random.integer(1, 4),
    random.integer(2, 6),
  ];
  const start = `(${term(a, x1, 1)})(${term(b, 1, y2)})(${term(c, x3)})`;
  return simplification(start, term(a * b * c, x1 + 1 + x3, 1 + y2));
};

export const multiplyDividePowers: SkillGenerator = {
  easy: oneOf(multiplyPowers, multiplyPowers, dividePowers),
  medium: oneOf(multiplyTerms, divideTerms),
  hard: oneOf(multiplyThenDivide, multiplyThenDivide, multiplyThree),
};
