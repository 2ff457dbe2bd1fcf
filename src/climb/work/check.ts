import {judge} from '../../algebra/check/judge';
import type {Expected, Response} from '../../course/problem';
import {drawingFeedback} from '../../drawing/feedback';
import {gradeDrawing} from '../../drawing/grade';
import {say} from '../../i18n';
import {confirmRight, explainMiss, nameMistake} from './diagnosis';
import {firstGrade} from './grade';
import {isForgiving} from './help';
import type {Feedback, Work} from './types';

type Finding = Extract<Feedback, {kind: 'correct' | 'wrong' | 'fix'}>;

function examine(expected: Expected, response: Response): Finding {
  if (expected.kind === 'typed' && response.kind === 'typed') {
    const verdict = judge(expected, response.text);
    return 'fix' in verdict ? {kind: 'fix', text: say(verdict.fix)} : verdict;
  }
  if (expected.kind === 'choice' && response.kind === 'choice') {
    return {kind: response.index === expected.rightIndex ? 'correct' : 'wrong'};
  }
  if (expected.kind === 'drawn' && response.kind === 'drawn') {
    const verdict = gradeDrawing(expected, response.drawing);
    if (verdict === 'wrong') return {kind: verdict};
    const text = say(drawingFeedback(expected, response.drawing, verdict));
    return {kind: verdict === 'correct' ? verdict : 'fix', text};
  }
  throw new Error(`A ${response.kind} response to a ${expected.kind} problem.`);
}

function markWrong(work: Work, response: Response): Work {
  const mistake = nameMistake(work.problem, response);
  // In a test, the diagnosis waits for the result.
  const text =
    work.mode === 'test'
      ? undefined
      : explainMiss(work.problem, response, mistake);
  const canCorrect = response.kind === 'typed' && isForgiving(work);
  return {
    ...work,
    status: canCorrect ? 'open' : 'wrong',
    grade: firstGrade(work, {isCorrect: false, response, mistake}),
    feedback: {kind: 'wrong', text},
  };
}

export function checkResponse(work: Work, response: Response): Work {
  const finding = examine(work.problem.expected, response);
  if (finding.kind === 'fix') return {...work, feedback: finding};
  if (finding.kind === 'wrong') return markWrong(work, response);
  return {
    ...work,
    status: 'correct',
    grade: firstGrade(work, {isCorrect: true, response}),
    feedback: {
      kind: 'correct',
      text: finding.text ?? confirmRight(work.problem, response),
    },
  };
}
