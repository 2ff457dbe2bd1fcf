import {judge} from '../../algebra/check/judge';
import {MOVE_IDS} from '../../algebra/moves/ids';
import {solve} from '../../algebra/solver';
import {read} from '../../algebra/syntax/parse';
import {print} from '../../algebra/syntax/print';
import {isInequality, isSystem} from '../../algebra/syntax/statements';
import type {Line, Notation} from '../../algebra/syntax/tree';
import {unlessUnreadable} from '../../algebra/syntax/unreadable';
import {children, isExpr, someNode} from '../../algebra/syntax/walk';
import {valueOf} from '../../algebra/value';
import {completeSketch} from '../../course/complete';
import {exercise} from '../../course/kit';
import type {Problem} from '../../course/problem';
import {say, t, type Message, type Sentence, type WordKey} from '../../i18n';
import type {ExtraKey} from '../../typeset/entry/types';
import {choicesFor, type HomeworkChoice} from './choices';
import {interpret, type Question} from './question';
import {legOfTopic} from './topic';

export type {HomeworkChoice};

export type HomeworkReading =
  | {kind: 'problem'; problem: Problem; legIndex: number}
  | {kind: 'choose'; choices: {choice: HomeworkChoice; label: Sentence}[]}
  | {kind: 'refused'; reason: Sentence};

interface Plan {
  choice: HomeworkChoice;
  problem: Problem;
  legIndex: number;
  answer: Notation;
  hasSteps: boolean;
}

const EVALUATE: HomeworkChoice = {task: 'evaluate', form: 'simplified'};

function extraKeysFor(line: Line, {task, form}: HomeworkChoice): ExtraKey[] {
  if (form === 'scientific') return ['times-ten'];
  if (task !== 'solve') return [];
  if (isSystem(line)) return [',', 'no-solution', 'infinitely-many'];
  if (someNode(line, isInequality)) return ['<', '<=', '>', '>=', 'or'];
  return form === 'solved-for' ? [] : [',', 'no-solution', 'all-real-numbers'];
}

/** The problem that one choice makes of a question, if the solver can do it. */
export function planHomework(
  {line, givens}: Question,
  choice: HomeworkChoice,
): Plan[] {
  const solution = solve(line, {...choice, givens, moves: MOVE_IDS});
  if (solution.kind === 'unsupported') return [];

  const answer = print(solution.answer);
  // An answer that Check cannot take, such as one too long to read, is a dead end.
  if (judge({...choice, answer}, answer).kind !== 'correct') return [];
  const sketch = exercise({
    ...choice,
    start: print(line),
    answer,
    givens: givens.map(print),
  });
  const problem = completeSketch(sketch, {
    allowedMoves: [...MOVE_IDS],
    extraKeys: extraKeysFor(line, choice),
  });
  const legIndex = legOfTopic({...solution, task: choice.task, start: line});
  return [
    {choice, problem, legIndex, answer, hasSteps: solution.steps.length > 0},
  ];
}

/** Factoring `2(3x - 1) + 5x` ends where simplifying it does: no choice there. */
function endsAnew({answer}: Plan, index: number, plans: Plan[]): boolean {
  return plans.findIndex(other => other.answer === answer) === index;
}

/** What Check would say to a line that is too big for it. */
function passedBound(line: Line): Message | undefined {
  if (!isExpr(line)) return children(line).map(passedBound).find(Boolean);
  return unlessUnreadable<Message | undefined>(
    () => void valueOf(line),
    fix => fix,
  );
}

function refusal(key: WordKey): HomeworkReading {
  return {kind: 'refused', reason: t(key)};
}

/** Turns typed math into a problem, asking what to do only where it must. */
export function readHomework(
  text: string,
  chosen?: HomeworkChoice,
): HomeworkReading {
  const reading = read(text);
  if (!reading.ok) return {kind: 'refused', reason: say(reading.fix)};
  const excess = passedBound(reading.line);
  if (excess) return {kind: 'refused', reason: say(excess)};
  const question = interpret(reading.line);
  const possible =
    question.givens.length > 0 ? [EVALUATE] : choicesFor(question.line);
  const tried = chosen ? [chosen] : possible;
  const plans = tried.flatMap(choice => planHomework(question, choice));

  const workable = plans.filter(({hasSteps}) => hasSteps).filter(endsAnew);
  const [only, another] = workable;
  if (!only) {
    const isDeclined = plans.length === 0 || plans.length < tried.length;
    return refusal(`radio.homework.${isDeclined ? 'unsupported' : 'finished'}`);
  }
  if (!another) {
    return {kind: 'problem', problem: only.problem, legIndex: only.legIndex};
  }
  const choices = workable.map(({choice, problem}) => ({
    choice,
    label: problem.title,
  }));
  return {kind: 'choose', choices};
}
