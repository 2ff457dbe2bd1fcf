import type {Point} from '../../../../drawing/figure';
import {
  calculationStage,
  changeFrom,
  expectNumber,
  fill,
  integersFrom,
  math,
  numeral,
  oneOf,
  tableOfValues,
} from '../../../kit';
import type {Draw, Random, Sketch, SkillGenerator} from '../../../kit';
import type {LikelyMistake, Stage} from '../../../problem';
import words from './words.json';

interface Sequence {
  first: number;
  difference: number;
}

const termOf = ({first, difference}: Sequence, place: number) =>
  first + difference * (place - 1);

const drawSequence = (random: Random): Sequence => ({
  first: random.chance(0.7) ? random.integer(2, 30) : random.integer(-12, -2),
  difference: random.signed(2, 9),
});

function showTerms(random: Random, sequence: Sequence) {
  const terms = integersFrom(1, 4).map((place): Point => [
    place,
    termOf(sequence, place),
  ]);
  return random.chance(0.3)
    ? {text: words.tabled, figure: tableOfValues(terms, '`n`', '`a_n`')}
    : {text: words.listed, math: terms.map(([, term]) => term).join(', ')};
}

const findDifference = (sequence: Sequence) =>
  calculationStage(
    words.difference,
    changeFrom(sequence.first, termOf(sequence, 2)),
  );

function applyFormula({first, difference}: Sequence, ...more: string[]): Stage {
  return {
    ...calculationStage(words.formula, 'a_1 + d(n - 1)'),
    givens: [`a_1 = ${first}`, `d = ${difference}`, ...more],
  };
}

/** `place` is a number, or the letter n. */
function formulaSlips(
  {first, difference}: Sequence,
  place: string,
): LikelyMistake[] {
  return [
    {id: 'off-by-one', answer: math`${first} + ${difference}(${place})`},
    {
      id: 'rate-start-swap',
      answer: math`${difference} + ${first}(${place} - 1)`,
    },
    {id: 'sign-dropped', answer: math`${first} - ${difference}(${place} - 1)`},
  ];
}

/** Term 10 of 5, 9, 13, … */
const laterTerm: Draw = random => {
  const sequence = random.chance(0.75)
    ? {first: random.integer(1, 15), difference: random.integer(2, 9)}
    : {first: 5 * random.integer(10, 20), difference: random.integer(-5, -2)};
  const place = random.pick([8, 9, 10, 11, 12, 15, 20, 21, 25]);
  if (termOf(sequence, place) === sequence.difference) return undefined;
  return {
    title: fill(words.termTitle, {place}),
    ...showTerms(random, sequence),
    lead: `a_${place}`,
    stages: [findDifference(sequence), applyFormula(sequence, `n = ${place}`)],
    expected: expectNumber(termOf(sequence, place)),
    mistakes: formulaSlips(sequence, numeral(place)),
  };
};

function askForFormula(sequence: Sequence, ...firstStages: Stage[]): Sketch {
  const answer = math`${sequence.difference}n + ${termOf(sequence, 0)}`;
  return {
    title: words.ruleTitle,
    lead: 'a_n',
    stages: [
      ...firstStages,
      {...applyFormula(sequence), task: 'simplify', form: 'simplified'},
    ],
    expected: {kind: 'typed', answer, form: 'any', isRule: true},
    mistakes: formulaSlips(sequence, 'n'),
  };
}

const formulaFromTerms: Draw = random => {
  const sequence = drawSequence(random);
  return {
    ...askForFormula(sequence, findDifference(sequence)),
    ...showTerms(random, sequence),
  };
};

const formulaFromRecursion: Draw = random => {
  const sequence = drawSequence(random);
  return {
    ...askForFormula(sequence),
    text: fill(words.recursive, {...sequence}),
    math: math`a_n = a_(n-1) + ${sequence.difference}`,
  };
};

const formulaFromTwoTerms: Draw = random => {
  const sequence = drawSequence(random);
  const {first} = sequence;
  const place = random.integer(4, 9);
  const steps = place - 1;
  const later = termOf(sequence, place);
  const share = calculationStage(
    fill(words.sharedDifference, {place, steps}),
    `(${changeFrom(first, later)})/${steps}`,
  );
  return {
    ...askForFormula(sequence, share),
    text: fill(words.twoTerms, {first, place, later}),
  };
};

export const arithmeticSequences: SkillGenerator = {
  easy: laterTerm,
  medium: formulaFromTerms,
  hard: oneOf(formulaFromRecursion, formulaFromRecursion, formulaFromTwoTerms),
};
