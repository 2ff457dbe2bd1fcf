import {describeMove} from '../../algebra/solver';
import {parse} from '../../algebra/syntax/parse';
import {print} from '../../algebra/syntax/print';
import type {Notation} from '../../algebra/syntax/tree';
import type {Hint, HintLevels, Problem} from '../../course/problem';
import {say, t} from '../../i18n';
import {placeOf, type AtLine, type AtOpening} from './place';
import type {Work} from './types';
import {veil} from './veil';

const hasBlanks = (line: Notation) => line.includes('▢');

function showVeiled(line: Notation): Hint {
  if (line === '▢') return {text: t('radio.oneBlank'), line};
  const key = hasBlanks(line) ? 'radio.blanks' : 'radio.workUndone';
  return {text: t(key), line};
}

function showNext(line: Notation, veiled: Notation | undefined): Hint {
  return veiled ? showVeiled(veiled) : {text: t('radio.next'), line};
}

function openingHints(problem: Problem, place: AtOpening): HintLevels {
  const {opening, start} = place;
  const veiled =
    opening.kind === 'write'
      ? opening.outline
      : veil(problem, {result: parse(start)});
  return [{text: opening.aim}, {text: opening.advice}, showNext(start, veiled)];
}

function moveHints(problem: Problem, {line, goal, next}: AtLine): HintLevels {
  const {aim, advice} = describeMove(line, next.move, goal);
  const shown =
    next.result.kind === 'phrase'
      ? {text: t('radio.verdict.next')}
      : showNext(print(next.result), veil(problem, next));
  return [{text: say(aim)}, {text: say(advice)}, shown];
}

function lastStepHints({stages}: Problem, veiled: Notation): HintLevels {
  // Working out `x² - 7²` would only lead back to the question.
  const isFactoring = stages.at(-1)?.task === 'factor';
  const finish = isFactoring ? 'radio.last.factor' : 'radio.last.workOut';
  const advice = hasBlanks(veiled) ? 'radio.last.fill' : finish;
  return [{text: t('radio.last.aim')}, {text: t(advice)}, showVeiled(veiled)];
}

function readingHints(topic: 'readOff' | 'verdict'): HintLevels {
  return [
    {text: t(`radio.${topic}.aim`)},
    {text: t(`radio.${topic}.advice`)},
    {text: t(`radio.${topic}.next`)},
  ];
}

/** The goal, the move and the next line, from wherever the climber stands. */
export function hintsFor(work: Work): HintLevels {
  const {problem} = work;
  const place = placeOf(work);
  switch (place.kind) {
    case 'opening':
      return openingHints(problem, place);
    case 'line':
      return moveHints(problem, place);
    case 'last-step':
      return problem.hints ?? lastStepHints(problem, place.veiled);
    case 'verdict':
      return problem.hints ?? readingHints('verdict');
    case 'end':
      return problem.hints ?? readingHints('readOff');
  }
}
