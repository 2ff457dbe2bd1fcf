import {calculation, oneOf} from '../../../kit';
import type {Draw, Random, SkillGenerator} from '../../../kit';

const digit = (random: Random) => random.integer(2, 9);
const small = (random: Random) => random.integer(2, 5);

/** 3 + 4 × 5 */
const plusProduct: Draw = random => {
  const [a, b, c] = [random.integer(2, 15), digit(random), digit(random)];
  return calculation(`${a} + ${b} × ${c}`, a + b * c);
};

/** 30 − 4 × 5 */
const minusProduct: Draw = random => {
  const [rest, b, c] = [random.integer(1, 15), small(random), digit(random)];
  return calculation(`${rest + b * c} - ${b} × ${c}`, rest);
};

/** 12 + 18 ÷ 3, which also comes out whole in the wrong order. */
const plusQuotient: Draw = random => {
  const [divisor, share] = [small(random), digit(random)];
  const a = divisor * small(random);
  return calculation(`${a} + ${share * divisor} ÷ ${divisor}`, a + share);
};

/** 4 × (9 − 2) */
const timesGroup: Draw = random => {
  const [a, b, inside] = [digit(random), digit(random), digit(random)];
  return calculation(`${a} × (${inside + b} - ${b})`, a * inside);
};

/** 24 ÷ 4 × 2 − 3² */
const leftToRight: Draw = random => {
  const [divisor, factor, base] = [
    small(random),
    random.integer(2, 3),
    small(random),
  ];
  if (divisor === factor) return undefined;
  const share = factor * small(random);
  const start = `${share * divisor} ÷ ${divisor} × ${factor} - ${base}^2`;
  return calculation(start, share * factor - base * base);
};

/** 7 + 2 × 3² */
const timesSquare: Draw = random => {
  const [a, b, base] = [random.signed(2, 20), small(random), small(random)];
  return calculation(`${a} + ${b} × ${base}^2`, a + b * base * base);
};

/** 6² − 3(8 − 4) */
const squareMinusGroup: Draw = random => {
  const [base, a, b, inside] = [
    random.integer(3, 8),
    small(random),
    digit(random),
    digit(random),
  ];
  return calculation(
    `${base}^2 - ${a}(${inside + b} - ${b})`,
    base * base - a * inside,
  );
};

/** 20 − 12 ÷ (1 + 3) + 5 */
const dividedByGroup: Draw = random => {
  const [a, share, last] = [
    random.integer(10, 25),
    small(random),
    digit(random),
  ];
  const [b, c] = [random.integer(1, 4), small(random)];
  return calculation(
    `${a} - ${share * (b + c)} ÷ (${b} + ${c}) + ${last}`,
    a - share + last,
  );
};

/** 5 − 2(1 − 4)² + |−6| */
const squaredGroup: Draw = random => {
  const [a, b, size] = [digit(random), random.integer(2, 3), digit(random)];
  const [from, gap] = [random.integer(1, 5), random.integer(2, 4)];
  const start = `${a} - ${b}(${from} - ${from + gap})^2 + |-${size}|`;
  return calculation(start, a - b * gap * gap + size);
};

/** −3² + 4(2 − 7) */
const negatedSquare: Draw = random => {
  const [base, a, from, gap] = [
    random.integer(2, 6),
    small(random),
    digit(random),
    small(random),
  ];
  const sign = random.signed(1, 1);
  const start = `-${base}^2 ${sign > 0 ? '+' : '-'} ${a}(${from} - ${from + gap})`;
  return calculation(start, -base * base - sign * a * gap);
};

/** (−4)² + 2 × 7 over 3 − 8: the bar groups too. */
const overBar: Draw = random => {
  const [base, a, b, from] = [
    small(random),
    small(random),
    digit(random),
    small(random),
  ];
  const top = base * base + a * b;
  const gaps = [2, 3, 4, 5, 6, 7, 8].filter(gap => top % gap === 0);
  if (gaps.length === 0) return undefined;
  const gap = random.pick(gaps);
  return calculation(
    `((-${base})^2 + ${a} × ${b})/(${from} - ${from + gap})`,
    -top / gap,
  );
};

/** 9 − |2 − 4²| ÷ 7 */
const insideBars: Draw = random => {
  const [a, base] = [digit(random), random.integer(4, 6)];
  const [share, divisor] = [digit(random), small(random)];
  const from = base * base - share * divisor;
  if (from < 1) return undefined;
  return calculation(`${a} - |${from} - ${base}^2| ÷ ${divisor}`, a - share);
};

export const orderOfOperations: SkillGenerator = {
  easy: oneOf(plusProduct, minusProduct, plusQuotient, timesGroup),
  medium: oneOf(leftToRight, timesSquare, squareMinusGroup, dividedByGroup),
  hard: oneOf(squaredGroup, negatedSquare, overBar, insideBars),
};
