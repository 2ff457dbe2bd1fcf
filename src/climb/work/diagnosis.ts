import {placesOf} from '../../algebra/check/forms';
import {readOptionsFor, asMeant} from '../../algebra/check/intent';
import {judge} from '../../algebra/check/judge';
import type {AnswerKey} from '../../algebra/check/types';
import {findMistake} from '../../algebra/mistakes';
import type {MistakeId} from '../../algebra/mistakes/ids';
import {
  isOffByRounding,
  unfinishedAs,
} from '../../algebra/mistakes/nearlyRight';
import {parse, read} from '../../algebra/syntax/parse';
import type {Line} from '../../algebra/syntax/tree';
import {unlessUnreadable} from '../../algebra/syntax/unreadable';
import type {Problem, Response} from '../../course/problem';
import {drawingFeedback} from '../../drawing/feedback';
import {gradeDrawing} from '../../drawing/grade';
import type {Drawing, DrawingKey} from '../../drawing/types';
import {say, t, type Sentence} from '../../i18n';
import {drawnLine} from './tutor/drawnLine';
import {howItChecksOut, safeEvidence, whatItDoes} from './tutor/evidence';
import type {AtLine} from './place';
import {slipInStages, usualMistakes} from './tutor/replayStages';
import {hasAnswerShape} from './typedLine';

function readAnswer(key: AnswerKey, text: string): Line | undefined {
  const answer = parse(key.answer);
  const reading = read(text, readOptionsFor(key, answer));
  return reading.ok ? asMeant(reading.line, answer, key) : undefined;
}

const isRoundedOff = (key: AnswerKey, typed: Line) =>
  unlessUnreadable(
    () => isOffByRounding(parse(key.exact ?? key.answer), typed, key.form),
    () => false,
  );

function mistakeInText(
  problem: Problem,
  key: AnswerKey,
  text: string,
): MistakeId | undefined {
  const {kind} = judge(key, text);
  const typed = readAnswer(key, text);
  if (!typed) return undefined;
  if (kind === 'wrong-form')
    return unfinishedAs(parse(key.answer), typed, key.form, key.unknown);
  if (kind !== 'wrong') return undefined;
  const {unknown, isRule} = key;
  const listed = problem.mistakes.find(
    mistake =>
      'answer' in mistake &&
      judge({answer: mistake.answer, form: 'any', unknown, isRule}, text)
        .kind === 'correct',
  );
  if (listed) return listed.id;
  return isRoundedOff(key, typed)
    ? 'rounding-slip'
    : slipInStages(problem, typed);
}

function mistakeInDrawing(
  problem: Problem,
  key: DrawingKey,
  drawing: Drawing,
): MistakeId | undefined {
  if (gradeDrawing(key, drawing) !== 'wrong') return undefined;
  const listed = problem.mistakes.find(
    mistake =>
      'targets' in mistake &&
      gradeDrawing({...key, targets: mistake.targets}, drawing) === 'correct',
  );
  if (listed || key.targets[0]?.kind === 'parabola') return listed?.id;
  const drawn = drawnLine(drawing, problem.stages[0]?.unknown);
  return drawn && slipInStages(problem, drawn);
}

/** The slip that produces exactly this response, if there is one. A right one has none. */
export function nameMistake(
  problem: Problem,
  response: Response,
): MistakeId | undefined {
  const {expected} = problem;
  if (expected.kind === 'choice' && response.kind === 'choice') {
    return expected.options[response.index]?.mistake;
  }
  if (expected.kind === 'drawn' && response.kind === 'drawn') {
    return mistakeInDrawing(problem, expected, response.drawing);
  }
  const isTyped = expected.kind === 'typed' && response.kind === 'typed';
  return isTyped ? mistakeInText(problem, expected, response.text) : undefined;
}

/** What the tutor says of a wrong response: its mistake, or else what it does. */
export function explainMiss(
  problem: Problem,
  response: Response,
  mistake?: MistakeId,
): Sentence | undefined {
  const {expected} = problem;
  const named = mistake && t(`mistakes.${mistake}`);
  if (expected.kind === 'drawn' && response.kind === 'drawn') {
    return named ?? say(drawingFeedback(expected, response.drawing, 'wrong'));
  }
  if (expected.kind !== 'typed' || response.kind !== 'typed') {
    return named ?? t('tutor.otherOption');
  }
  const wasExactAsked = placesOf(expected.form) === undefined;
  if (mistake === 'rounding-slip' && wasExactAsked) return t('tutor.notExact');
  const typed = readAnswer(expected, response.text);
  return named ?? (typed && whatItDoes(problem, expected, typed));
}

/** What the tutor says of a right response, where it can be seen to be right. */
export function confirmRight(
  problem: Problem,
  response: Response,
): Sentence | undefined {
  const {expected} = problem;
  if (expected.kind !== 'typed' || response.kind !== 'typed') return undefined;
  const typed = readAnswer(expected, response.text);
  return typed && howItChecksOut(problem, typed);
}

/** What to say of a typed line that does not follow from the one above. */
export function diagnoseLine(
  problem: Problem,
  {line, goal}: AtLine,
  typed: Line,
): Sentence {
  const mistake = findMistake({
    start: line,
    goal,
    typed,
    likely: usualMistakes(problem),
  });
  if (mistake) return t(`mistakes.${mistake}`);
  // Evidence steers clear of the answer, so its absence would confirm a guess.
  if (hasAnswerShape(problem, typed)) return t('radio.ownLine.mayBeAnswer');
  const isFactoring = goal.task === 'factor';
  const comparison = {
    right: line,
    typed,
    isShown: true,
    isFactoring,
    isOwnLine: true,
  };
  // With a letter's value given, no other input means anything.
  const evidence =
    goal.givens.length === 0 ? safeEvidence(problem, comparison) : undefined;
  return evidence ?? t('radio.ownLine.differs');
}
