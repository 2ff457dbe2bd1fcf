import Fraction from 'fraction.js';
import type {Notation} from '../../../../algebra/syntax/tree';
import {
  calculationStage,
  expectNumber,
  fill,
  integersFrom,
  math,
  numberedTable,
  numeral,
  oneOf,
  pickOpening,
} from '../../../kit';
import type {Draw, Sketch, SkillGenerator} from '../../../kit';
import type {Stage} from '../../../problem';
import {exponential} from '../powers';
import words from './words.json';

interface Sequence {
  first: number;
  ratio: Fraction;
}

const termOf = ({first, ratio}: Sequence, n: number) =>
  ratio.pow(n - 1).mul(first);

function tableOf(sequence: Sequence, length: number) {
  const terms = integersFrom(1, length).map(n => termOf(sequence, n).valueOf());
  return numberedTable(terms, '`n`', '`a_n`');
}

/** Term 6 of 3, 6, 12, … */
function laterTerm(sequence: Sequence, n: number): Sketch {
  const {first, ratio} = sequence;
  const second = termOf(sequence, 2);
  const {opening, ...shown} = fill(words.laterTerm, {first, second, n});
  return {
    ...shown,
    figure: tableOf(sequence, 3),
    lead: `a_${n}`,
    stages: [
      {
        ...calculationStage(opening, exponential(first, ratio, '(n - 1)')),
        givens: [`n = ${n}`],
      },
    ],
    expected: expectNumber(termOf(sequence, n)),
    mistakes: [
      {id: 'off-by-one', answer: numeral(termOf(sequence, n + 1))},
      {
        id: 'linear-thinking',
        answer: numeral(
          second
            .sub(first)
            .mul(n - 1)
            .add(first),
        ),
      },
      {id: 'base-merged', answer: numeral(second.pow(n - 1))},
    ],
  };
}

/** What the problems that ask for a rule have in common. */
function ruleFor(sequence: Sequence, before: Stage[] = []): Sketch {
  const {first, ratio} = sequence;
  const second = termOf(sequence, 2);
  const formula: Stage = {
    task: 'simplify',
    form: 'any',
    opening: pickOpening(words.formula),
    start: 'a_1 * r^(n - 1)',
    givens: [`a_1 = ${first}`, `r = ${numeral(ratio)}`],
  };
  return {
    title: words.ruleTitle,
    lead: 'a_n',
    stages: [...before, formula],
    expected: {
      kind: 'typed',
      form: 'any',
      isRule: true,
      answer: exponential(first, ratio, '(n - 1)'),
    },
    mistakes: [
      {id: 'off-by-one', answer: exponential(first, ratio, 'n')},
      {
        id: 'linear-thinking',
        answer: math`${first} + ${second.sub(first)}(n - 1)`,
      },
      {id: 'base-merged', answer: exponential(1, second, '(n - 1)')},
    ],
  };
}

function ruleFromTable(sequence: Sequence): Sketch {
  const {first} = sequence;
  const second = termOf(sequence, 2);
  const findRatio = calculationStage(
    fill(words.ratio, {first, second}),
    math`r = ${second}/${first}`,
  );
  return {
    ...ruleFor(sequence, [findRatio]),
    text: words.tableText,
    figure: tableOf(sequence, 4),
  };
}

/** With 3 · 3ⁿ⁻¹, nobody could tell the first term from the ratio. */
const isClear = ({first, ratio}: Sequence) => !ratio.abs().equals(first);

const growingTerm: Draw = random => {
  const [ratio, farthest] = random.pick([
    [2, 8],
    [2, 8],
    [3, 6],
    [4, 5],
    [5, 5],
    [-2, 7],
  ] as const);
  const sequence = {first: random.integer(2, 9), ratio: new Fraction(ratio)};
  return isClear(sequence)
    ? laterTerm(sequence, random.integer(5, farthest))
    : undefined;
};

const halvingTerm: Draw = random =>
  laterTerm(
    {first: 32 * random.pick([3, 5, 7, 10, 20]), ratio: new Fraction(1, 2)},
    random.integer(5, 6),
  );

/** The rule for 5, 15, 45, … */
const wholeRatio: Draw = random => {
  const sequence = {
    first: random.integer(2, 12),
    ratio: new Fraction(random.pick([2, 2, 3, 3, 4, 5, -2, -3])),
  };
  return isClear(sequence) ? ruleFromTable(sequence) : undefined;
};

/** The rule for 81, 54, 36, … */
const fractionRatio: Draw = random => {
  const ratio = new Fraction(
    random.pick(['1/2', '1/3', '2/3', '3/2', '1/4', '3/4', '-1/2']),
  );
  return ruleFromTable({
    first: Number(ratio.d) ** 3 * random.integer(1, 7),
    ratio,
  });
};

/** a₁ = 80 and aₙ = aₙ₋₁/2 */
const fromRecursion: Draw = random => {
  const factor = random.integer(2, 5);
  const isDivided = random.chance(0.6);
  const sequence = isDivided
    ? {
        first: factor * factor * random.pick([3, 5, 7, 10, 20]),
        ratio: new Fraction(1, factor),
      }
    : {
        first: random.integer(6, 15),
        ratio: new Fraction(random.signed(factor, factor)),
      };
  const step: Notation = isDivided
    ? `a_(n-1)/${factor}`
    : `${numeral(sequence.ratio)}a_(n-1)`;
  return {
    ...ruleFor(sequence),
    text: words.recursiveText,
    math: `a_1 = ${sequence.first}; a_n = ${step}`,
  };
};

export const geometricSequences: SkillGenerator = {
  easy: oneOf(growingTerm, growingTerm, growingTerm, halvingTerm),
  medium: wholeRatio,
  hard: oneOf(fromRecursion, fromRecursion, fractionRatio),
};
