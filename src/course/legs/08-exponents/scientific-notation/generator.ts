import type {Notation} from '../../../../algebra/syntax/tree';
import {exercise, fill, oneOf, operand, pickOpening} from '../../../kit';
import type {Draw, Random, Sketch, SkillGenerator} from '../../../kit';
import words from './words.json';

const GOAL = {task: 'evaluate', form: 'scientific'} as const;

/** A whole number times a power of ten, so that no float is involved. */
interface Scaled {
  whole: number;
  tens: number;
}

/** `scientific(52, -4)` is 5.2 × 10⁻⁴. */
function scientific(digits: number, exponent: number): Scaled {
  return {whole: digits, tens: exponent - String(digits).length + 1};
}

function productOf(a: Scaled, b: Scaled): Scaled {
  return {whole: a.whole * b.whole, tens: a.tens + b.tens};
}

const exponentOf = ({whole, tens}: Scaled) => tens + String(whole).length - 1;

function written(amount: Scaled): Notation {
  const digits = String(amount.whole).replace(/0+$/, '');
  const front = digits.replace(/^(\d)(?=\d)/, '$1.');
  return `${front} × 10^${operand(exponentOf(amount))}`;
}

function inFull({whole, tens}: Scaled): Notation {
  return tens >= 0
    ? `${whole}${'0'.repeat(tens)}`
    : `0.${String(whole).padStart(-tens, '0')}`;
}

/** Nobody would write a number near 1 this way. */
function rewriting(start: Notation, result: Scaled): Sketch | undefined {
  if (Math.abs(exponentOf(result)) < 2) return undefined;
  return exercise({...GOAL, start, answer: written(result)});
}

/** 0.00052 */
const convert: Draw = random => {
  const front = random.integer(0, random.pick([9, 9, 99]));
  const digits = 10 * front + random.integer(2, 9);
  const amount = scientific(
    digits,
    random.pick([-6, -5, -4, -3, -2, 3, 4, 5, 6, 7]),
  );
  return rewriting(inFull(amount), amount);
};

function drawFactors(random: Random): [Scaled, Scaled] {
  return [
    scientific(
      random.pick([2, 3, 4, 5, 6, 7, 8, 9, 12, 15, 25, 32]),
      random.signed(2, 9),
    ),
    scientific(random.integer(2, 9), random.signed(2, 7)),
  ];
}

const times = (a: Scaled, b: Scaled) => `(${written(a)})(${written(b)})`;
const over = (a: Scaled, b: Scaled) => `(${written(a)})/(${written(b)})`;

/** (6 × 10⁵)(4 × 10⁻²) */
const multiply: Draw = random => {
  const [a, b] = drawFactors(random);
  return rewriting(times(a, b), productOf(a, b));
};

/** (2.4 × 10⁸)/(6 × 10³) */
const divide: Draw = random => {
  const [a, b] = drawFactors(random);
  const total = productOf(a, b);
  if (Math.abs(exponentOf(total)) < 2) return undefined;
  return rewriting(over(total, b), a);
};

/** Every story has a total that is one amount, `each`, taken `count` times. */
function drawStory(random: Random, kind: typeof words.findTotal) {
  const story = random.pick(kind.stories);
  const draw = ({digits, exponents}: typeof story.each) =>
    scientific(random.pick(digits), random.pick(exponents));
  const [each, count] = [draw(story.each), draw(story.count)];
  const total = productOf(each, count);
  const values = {
    each: written(each),
    count: written(count),
    total: written(total),
  };
  const asking = (start: Notation, result: Scaled): Sketch => ({
    title: words.title,
    text: fill(story.text, values),
    stages: [
      {...GOAL, opening: pickOpening(fill(kind.opening, values)), start},
    ],
    expected: {kind: 'typed', form: GOAL.form, answer: written(result)},
  });
  return {each, count, total, asking};
}

const findTotal: Draw = random => {
  const {each, count, total, asking} = drawStory(random, words.findTotal);
  return asking(times(each, count), total);
};

const findCount: Draw = random => {
  const {each, count, total, asking} = drawStory(random, words.findCount);
  return asking(over(total, each), count);
};

export const scientificNotation: SkillGenerator = {
  easy: convert,
  medium: oneOf(multiply, divide),
  hard: oneOf(findTotal, findCount),
};
