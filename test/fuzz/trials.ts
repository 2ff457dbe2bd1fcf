import {judge} from '../../src/algebra/check/judge';
import {MOVE_IDS} from '../../src/algebra/moves/ids';
import {solve} from '../../src/algebra/solver';
import {parse, read} from '../../src/algebra/syntax/parse';
import {print} from '../../src/algebra/syntax/print';
import {asSystem} from '../../src/algebra/syntax/statements';
import {choicesFor} from '../../src/climb/homework/choices';
import {readHomework} from '../../src/climb/homework/read';
import {advance, startWork} from '../../src/climb/work/advance';
import {offersFor} from '../../src/climb/work/offers';
import {hintsFor} from '../../src/climb/work/radio';
import type {Random} from '../../src/course/random';
import {typeText} from '../../src/typeset/entry/keyboard';
import {entryToNotation} from '../../src/typeset/entry/notation';
import {pageRows} from '../../src/typeset/entry/pages';
import {pressKey} from '../../src/typeset/entry/press';
import {EMPTY_ENTRY} from '../../src/typeset/entry/rows';
import {check, write} from '../working';
import {disprove, falsePoint} from './disprove';
import {
  mistype,
  randomHalfTruth,
  randomLaw,
  randomProblem,
  randomText,
} from './inputs';

export interface Trial {
  /** Its share of the inputs, in percent. */
  share: number;
  draw(random: Random): string[];
  /** Names the outcome, or throws at a fault. */
  run(input: string[]): string;
}

const FORMS = [
  'any',
  'solved-for',
  'simplified',
  'factored',
  'scientific',
  'slope-intercept',
  'point-slope',
  'standard',
  'vertex',
];

const KEYS = (['numbers', 'numbers', 'symbols'] as const)
  .flatMap(page => pageRows(page, {letters: ['x'], extraKeys: []}).flat())
  .filter(cell => typeof cell === 'string')
  .concat('up', 'down', 'left', 'delete');

function failIf(evidence: unknown, claim: string): void {
  if (evidence) throw new Error(`${claim}: ${JSON.stringify(evidence)}`);
}

const parser: Trial = {
  share: 60,
  draw: random => [randomText(random)],
  run([text]) {
    const reading = read(text);
    if (!reading.ok) return 'refused';
    const printed = print(reading.line);
    const again = parse(printed);
    // The letters of `+none` spell a phrase once the plus is gone.
    const isLost = again.kind !== 'phrase' && print(again) !== printed;
    failIf(isLost && printed, 'It does not read back');
    return 'read';
  },
};

const keypad: Trial = {
  share: 27,
  draw: random =>
    Array.from({length: random.integer(1, 16)}, () => random.pick(KEYS)),
  run(keys) {
    const entry = keys.reduce(
      (typed, key) => pressKey(typed, key).entry,
      EMPTY_ENTRY,
    );
    const pasted = typeText(entry, entryToNotation(entry)).entry;
    read(entryToNotation(pasted));
    return judge(
      {answer: '2', form: 'rounded-1', unknown: 'x'},
      entryToNotation(entry),
    ).kind;
  },
};

/** A verdict of the right value, in whatever form, must survive substitution. */
function verdictOn([answer, typed, form]: string[]): string {
  if (!read(answer).ok) return 'skipped';
  const {kind} = judge({answer, form}, typed);
  const isRight =
    kind === 'correct' ||
    (kind === 'wrong-form' &&
      judge({answer, form: 'any'}, typed).kind === 'correct');
  // Capitals, function names, commas and `+-` are read in the light of the answer.
  if (isRight && !/[Xf,]|\+[-−]/.test(typed)) {
    failIf(disprove(parse(answer), parse(typed)), 'It is not correct');
  }
  return kind;
}

const laws: Trial = {
  share: 2.5,
  draw: random => [...randomLaw(random), random.pick(FORMS)],
  run(input) {
    const verdict = verdictOn(input);
    failIf(verdict === 'wrong', 'It is not wrong');
    return verdict;
  },
};

const checker: Trial = {
  share: 7.5,
  draw(random) {
    const [answer, typed] = randomHalfTruth(random);
    return [
      answer,
      random.chance(0.3) ? mistype(random, answer) : typed,
      random.pick(FORMS),
    ];
  },
  run: verdictOn,
};

const solver: Trial = {
  share: 2.5,
  draw: random => [
    random.chance(0.7) ? randomProblem(random) : randomText(random),
  ],
  run([text]) {
    const reading = read(text);
    if (!reading.ok) return 'refused';
    const start = asSystem(reading.line);
    const solutions = choicesFor(start)
      .map(choice => ({
        ...choice,
        ...solve(start, {...choice, givens: [], moves: MOVE_IDS}),
      }))
      .filter(solution => solution.kind === 'solved');
    for (const {steps, answer, unknown} of solutions) {
      for (const line of steps.map(step => print(step.result))) {
        failIf(
          disprove(start, parse(line), unknown),
          `${line} does not follow`,
        );
      }
      failIf(
        steps.length > 0 && falsePoint(start, answer),
        'It is no solution',
      );
    }
    return solutions.length > 0 ? 'solved' : 'declined';
  },
};

const homework: Trial = {
  share: 0.5,
  draw(random) {
    const text = random.chance(0.7)
      ? randomProblem(random)
      : randomText(random);
    const typed = [
      String(random.integer(-9, 9)),
      mistype(random, text),
      randomText(random),
    ];
    return [text, random.pick(typed)];
  },
  run([text, typed]) {
    const first = readHomework(text);
    const reading =
      first.kind === 'choose'
        ? readHomework(text, first.choices[0].choice)
        : first;
    if (reading.kind !== 'problem') return reading.kind;
    const start = startWork(reading.problem, 'homework');
    const {answer} = reading.problem.expected;
    failIf(
      check(start, answer).status !== 'correct' && answer,
      'Its own answer fails',
    );
    const [offer] = offersFor(start);
    const moved = offer
      ? advance(start, {type: 'move', offer, reply: typed})
      : start;
    hintsFor(write(moved, typed));
    return check(moved, typed).feedback.kind;
  },
};

export const TRIALS = {parser, keypad, laws, checker, solver, homework};
