import {
  calculationStage,
  discriminantOf,
  drawFactor,
  expectNumber,
  fill,
  math,
  numeral,
  oneOf,
  operand,
  withFactors,
  withTermsMoved,
} from '../../../kit';
import type {Draw, Quadratic, Random, SkillGenerator} from '../../../kit';
import type {LikelyMistake} from '../../../problem';
import {findingStage} from '../vertex';
import words from './words.json';

const COUNTS = [0, 1, 2];

const solutionCount = (quadratic: Quadratic) =>
  Math.sign(discriminantOf(quadratic)) + 1;

function formulaStage({a, b, c}: Quadratic) {
  return calculationStage(words.formula, `${operand(b)}^2 - 4(${a})(${c})`);
}

function anyQuadratic(random: Random): Quadratic {
  return {
    a: random.integer(1, 5),
    b: random.signed(1, 9),
    c: random.signed(1, 9),
  };
}

function squareQuadratic(random: Random): Quadratic {
  const [m, p] = drawFactor(random, random.pick([1, 1, 2, 3]), 6);
  const scale = m === 1 && Math.abs(p) < 5 ? random.integer(1, 3) : 1;
  return withFactors([scale * m, scale * p], [m, p]);
}

function quadraticWithCount(random: Random, count: number): Quadratic {
  const quadratic =
    count === 1 ? squareQuadratic(random) : anyQuadratic(random);
  return solutionCount(quadratic) === count
    ? quadratic
    : quadraticWithCount(random, count);
}

/** x² + 3x − 2 = 0 */
const findValue: Draw = random => {
  const quadratic = anyQuadratic(random);
  const {a, b, c} = quadratic;
  const mistakes: LikelyMistake[] = [
    {id: 'formula-sign', answer: numeral(b * b + 4 * a * c)},
  ];
  if (b < 0)
    mistakes.push({id: 'negative-base', answer: numeral(-b * b - 4 * a * c)});
  return {
    title: words.valueTitle,
    math: withTermsMoved(quadratic, []),
    stages: [formulaStage(quadratic)],
    expected: expectNumber(discriminantOf(quadratic)),
    mistakes,
  };
};

/** 2x² + 5 = 4x. Each count is as likely as the others. */
const countSolutions: Draw = random => {
  const {count, meaning} = random.pick(words.meanings);
  const quadratic = quadraticWithCount(random, count);
  const moved = random.pick<(keyof Quadratic)[]>([['b'], ['c'], ['b', 'c']]);
  const start = withTermsMoved(quadratic, moved);
  const countAsWritten = moved.includes('c')
    ? solutionCount({...quadratic, c: -quadratic.c})
    : count;
  return {
    ...fill(words.count, {count, meaning}),
    math: start,
    stages: [
      {start, task: 'solve', form: 'standard', unknown: 'x'},
      formulaStage(quadratic),
    ],
    expected: expectNumber(count, count === 0 ? ['no solution'] : []),
    mistakes: COUNTS.filter(other => other !== count).map(other => ({
      id: other === countAsWritten ? 'not-standard' : 'discriminant-meaning',
      answer: numeral(other),
    })),
  };
};

/** 2x² − 12x + c = 0, which is to have one solution. */
const findCoefficient =
  (unknown: 'a' | 'c'): Draw =>
  random => {
    const quadratic = squareQuadratic(random);
    const {a, b, c} = quadratic;
    const answer = quadratic[unknown];
    const known = unknown === 'a' ? c : a;
    const {opening, ...prompt} = fill(words.coefficient, {unknown});
    return {
      ...prompt,
      math:
        unknown === 'a'
          ? math`ax^2 + ${b}x + ${c} = 0`
          : math`${a}x^2 + ${b}x + c = 0`,
      lead: unknown,
      stages: [
        findingStage(
          unknown,
          opening,
          `${operand(b)}^2 - 4(${known})${unknown} = 0`,
        ),
      ],
      expected: {
        kind: 'typed',
        form: 'lowest-terms',
        unknown,
        answer: numeral(answer),
      },
      mistakes: [
        {
          id: b < 0 ? 'negative-base' : 'formula-sign',
          answer: numeral(-answer),
        },
      ],
    };
  };

export const discriminant: SkillGenerator = {
  easy: findValue,
  medium: countSolutions,
  hard: oneOf(findCoefficient('c'), findCoefficient('c'), findCoefficient('a')),
};
