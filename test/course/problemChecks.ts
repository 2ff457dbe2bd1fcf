import {judge, isCorrectLine} from '../../src/algebra/check/judge';
import {solve} from '../../src/algebra/solver';
import {parse} from '../../src/algebra/syntax/parse';
import {advance, startWork} from '../../src/climb/work/advance';
import {shownLine} from '../../src/climb/work/help';
import {offersFor} from '../../src/climb/work/offers';
import {placeOf} from '../../src/climb/work/place';
import {hintsFor} from '../../src/climb/work/radio';
import {workedSolution} from '../../src/climb/work/solution';
import {statesAnswer} from '../../src/climb/work/veil';
import {mathIn, promptOf} from '../../src/course/prompt';
import {goalOf} from '../../src/course/stage';
import {entryToNotation} from '../../src/typeset/entry/notation';
import {pressKey} from '../../src/typeset/entry/press';
import {EMPTY_ENTRY} from '../../src/typeset/entry/rows';
import {followRadio} from '../followRadio';
import {keysFor} from '../keysFor';
import {rightResponse} from '../responses';
import {expectTidyMath, expectTidySentence} from './wording';

const accepts = ({expected}, notation) =>
  expected.kind === 'typed' && isCorrectLine(expected, parse(notation));

function isWordedWell(problem) {
  const prompt = promptOf(problem);
  prompt.split('\n').forEach(expectTidySentence);
  mathIn(prompt).forEach(expectTidyMath);
  const solution = workedSolution(problem);
  expect(solution).not.toEqual([]);
  for (const {label, line, note} of solution) {
    expectTidySentence(label);
    [line, note].filter(Boolean).forEach(notation => parse(notation));
  }
}

function takesItsOwnAnswer(problem) {
  const check = {type: 'check', response: rightResponse(problem)};
  expect(advance(startWork(problem, 'test'), check).status).toBe('correct');
}

function canBeTyped(problem) {
  const {expected, math} = problem;
  if (expected.kind !== 'typed') return;
  expectTidyMath(expected.answer);
  const keys = keysFor(expected.answer, problem);
  expect(keys.filter(key => key.turnTo)).toEqual([]);
  const entry = keys.reduce(
    (typed, key) => pressKey(typed, key).entry,
    EMPTY_ENTRY,
  );
  expect(judge(expected, entryToNotation(entry))).toEqual({kind: 'correct'});
  if (math) expect(judge(expected, math).kind).not.toBe('correct');
}

function hasThreeOrFourOptions({expected}) {
  if (expected.kind === 'choice')
    expect([3, 4]).toContain(expected.options.length);
}

function expectNothingGivenAway(work) {
  const hints = hintsFor(work);
  const last = work.steps.at(-1);
  const offers = offersFor(work);
  const said = [...hints.map(hint => hint.text), ...(last ? [last.why] : [])];
  const reasons = offers.flatMap(({source}) => source.reason ?? []);
  [...said, ...reasons, ...offers.map(offer => offer.label)].forEach(
    expectTidySentence,
  );
  expect(new Set(hints.map(hint => hint.text)).size).toBe(3);

  const lines = [hints[2].line, last && shownLine(work, last)].filter(Boolean);
  // A part of the line in view may be named, even where it equals the answer.
  const inView = [
    promptOf(work.problem),
    ...work.steps.map(step => shownLine(work, step)),
  ]
    .join()
    .replaceAll(' ', '');
  const named = [...said, ...reasons]
    .flatMap(mathIn)
    .filter(notation => !inView.includes(notation.replaceAll(' ', '')));
  const told = [...lines, ...named].filter(line => accepts(work.problem, line));
  expect(told).toEqual([]);
}

function keepsItsSecret(problem) {
  const moments = followRadio(startWork(problem, 'practice'));
  moments.forEach(expectNothingGivenAway);
  const isLeftToHints = placeOf(moments.at(-1)).kind === 'end';
  if (isLeftToHints && !problem.hints) {
    throw new Error('No move reaches the answer, so it needs written hints.');
  }
}

function stagesAreSolvable(problem) {
  problem.stages.forEach((stage, index) => {
    const solution = solve(parse(stage.start), goalOf(problem, stage));
    expect([stage.start, solution.kind]).toEqual([stage.start, 'solved']);
    if (index > 0 || stage.start !== problem.math)
      expect(stage.opening).toBeDefined();
    if (stage.opening?.kind === 'pick')
      expect(stage.opening.wrongTurns).not.toEqual([]);
    if (stage.opening?.kind === 'write')
      expect(accepts(problem, stage.start)).toBe(false);
  });
}

/** Whether the solver, working forward, ends at the answer built backward. */
export function solverReachesAnswer(problem) {
  const stage = problem.stages.at(-1);
  const solution = stage && solve(parse(stage.start), goalOf(problem, stage));
  return solution?.kind === 'solved' && statesAnswer(problem, solution.answer);
}

export const PROBLEM_CHECKS = [
  stagesAreSolvable,
  isWordedWell,
  takesItsOwnAnswer,
  canBeTyped,
  hasThreeOrFourOptions,
  keepsItsSecret,
];
