import {placesOf} from '../../src/algebra/check/forms';
import {roundLine} from '../../src/algebra/check/rounding';
import {CATCH_ALLS, SUSPECTS} from '../../src/algebra/mistakes/catalogue';
import {replayOf} from '../../src/algebra/mistakes/replay';
import {tidy} from '../../src/algebra/moves/expressions';
import {solve} from '../../src/algebra/solver';
import {
  joined,
  oppositeTerm,
  pair,
  product,
  sum,
} from '../../src/algebra/syntax/build';
import {parse} from '../../src/algebra/syntax/parse';
import {print} from '../../src/algebra/syntax/print';
import {unlessUnreadable} from '../../src/algebra/syntax/unreadable';
import {letters, places, replaceAt} from '../../src/algebra/syntax/walk';
import {carryingFrom} from '../../src/climb/work/tutor/carry';
import {endsAtAnswer} from '../../src/climb/work/tutor/replayStages';
import {goalOf, stepsOf} from '../../src/course/stage';
import {idealDrawing} from '../../src/drawing/drawings';

/** These are told from the answer itself, so no rule lists their outcomes. */
const SEEN_IN_THE_ANSWER = [
  'unfinished',
  'factor-incomplete',
  'factor-lost',
  'factor-signs',
  'sign-dropped',
  'minus-group',
  'power-over-sum',
  'rounding-slip',
  'xy-swap',
  'one-equation-only',
];

const typed = text => ({kind: 'typed', text});

/** The solver's own steps take a spoiled line to its end. */
function finished(line, goal) {
  const solution = solve(parse(print(line)), goal);
  return solution.kind === 'solved' ? [solution.answer] : [];
}

function* byFaultyRule(problem, id) {
  const {expected, stages} = problem;
  const rules = [...SUSPECTS, ...CATCH_ALLS].filter(([name]) => name === id);
  const rounding = placesOf(expected.form);
  for (const [index, stage] of stages.entries()) {
    const start = parse(stage.start);
    const replay = replayOf(start, goalOf(problem, stage), start);
    if (!replay) continue;
    const carry = endsAtAnswer(problem, stage)
      ? line => line
      : carryingFrom(problem, expected, index).carry;
    for (const faulty of rules.flatMap(([, rule]) =>
      unlessUnreadable(
        () => [...rule(replay)],
        () => [],
      ),
    )) {
      const ends = unlessUnreadable(
        () => finished(faulty, replay.goal).map(carry),
        () => [],
      );
      yield* ends.map(end =>
        rounding === undefined ? end : roundLine(end, rounding),
      );
    }
  }
}

function smallChanges(node) {
  switch (node.kind) {
    case 'sum':
      return node.terms.map((term, at) =>
        sum(node.terms.with(at, oppositeTerm(term))),
      );
    case 'product': {
      const rest = product(node.factors.slice(1));
      return [rest, product([node.factors[0], tidy(rest)])];
    }
    case 'pair':
      return [pair(node.y, node.x)];
    case 'number':
      return [
        {...node, digits: node.digits.replace(/[1-9]$/, digit => digit - 1)},
      ];
    default:
      return [];
  }
}

/** Stopping early, changing one part of the answer, or solving half of a system. */
function* byHand(problem) {
  const answer = parse(problem.expected.answer);
  for (const {node, path} of places(answer)) {
    yield* smallChanges(node).map(part => replaceAt(answer, path, part));
  }
  for (const stage of problem.stages) {
    yield* stepsOf(problem, stage).flatMap(({work, result}) => work ?? result);
    const start = parse(stage.start);
    if (start.kind !== 'joined' || start.by !== 'system') continue;
    const half = joined('system', [
      start.parts[0],
      parse(`${letters(start)[0]} = 17`),
    ]);
    yield* finished(half, goalOf(problem, stage));
  }
}

/** Responses that someone who made a mistake might give. */
export function* responsesAfter(problem, id) {
  const {expected, mistakes} = problem;
  if (expected.kind === 'choice') {
    yield* expected.options.map((_, index) => ({kind: 'choice', index}));
  }
  for (const {answer, targets} of mistakes.filter(
    mistake => mistake.id === id,
  )) {
    yield targets
      ? {kind: 'drawn', drawing: idealDrawing({...expected, targets})}
      : typed(answer);
  }
  if (expected.kind !== 'typed') return;
  for (const line of byFaultyRule(problem, id)) yield typed(print(line));
  if (SEEN_IN_THE_ANSWER.includes(id)) {
    for (const line of byHand(problem)) yield typed(print(line));
  }
}
