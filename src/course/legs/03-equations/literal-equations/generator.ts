import type {Notation} from '../../../../algebra/syntax/tree';
import {exercise, math, oneOf} from '../../../kit';
import type {Draw, Random, Sketch, SkillGenerator} from '../../../kit';
import words from './words.json';

interface Formula {
  text: string;
  line: Notation;
  /** The formula solved for each letter that may be asked, as `t = d/r`. */
  solved: Notation[];
}

function rearranging(start: Notation, answer: Notation): Sketch {
  const unknown = answer.charAt(0);
  return exercise({task: 'solve', form: 'solved-for', unknown, start, answer});
}

function fromFormulas(formulas: Formula[]): Draw {
  return random => {
    const {text, line, solved} = random.pick(formulas);
    return {...rearranging(line, random.pick(solved)), text};
  };
}

const drawNumbers = (random: Random) => ({
  a: random.integer(2, 9),
  b: random.signed(1, 12),
});

/** 3x + y = 7 */
const oneMove: Draw = random => {
  const {a, b} = drawNumbers(random);
  return random.chance(0.5)
    ? rearranging(math`${a}x + y = ${b}`, math`y = ${b} - ${a}x`)
    : rearranging(math`y - ${a}x = ${b}`, math`y = ${a}x + ${b}`);
};

/** y = 3x − 5, for x */
const twoMoves: Draw = random => {
  const {a, b} = drawNumbers(random);
  return rearranging(math`y = ${a}x + ${b}`, math`x = (y - ${b})/${a}`);
};

/** y = (2/3)x + 4, for x */
const withFraction: Draw = random => {
  const [top, bottom] = random.pick([
    [2, 3],
    [3, 2],
    [3, 4],
    [2, 5],
    [4, 3],
    [3, 5],
  ] as const);
  const b = random.signed(1, 9);
  return rearranging(
    math`y = (${top}/${bottom})x + ${b}`,
    math`x = ${bottom}(y - ${b})/${top}`,
  );
};

/** Formulas that people use come up twice as often as made-up rules. */
function tierOf(formulas: Formula[], rule: Draw): Draw {
  const formula = fromFormulas(formulas);
  return oneOf(formula, formula, rule);
}

export const literalEquations: SkillGenerator = {
  easy: tierOf(words.easy, oneMove),
  medium: tierOf(words.medium, twoMoves),
  hard: tierOf(words.hard, withFraction),
};
