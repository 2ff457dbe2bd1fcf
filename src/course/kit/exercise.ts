import type {Notation} from '../../algebra/syntax/tree';
import type {Sentence} from '../../i18n';
import type {Stage} from '../problem';
import {fill} from './fill';
import type {Sketch} from './sketch';
import words from './words.json';

interface Exercise extends Omit<Stage, 'opening'> {
  answer: Notation;
  /** The value before rounding, where that passes too. */
  exact?: Notation;
}

function titleOf({task, form, unknown}: Stage): Sentence {
  if (form === 'scientific') return words.titles.scientific;
  if (task !== 'solve') return words.titles[task];
  return unknown
    ? fill(words.titles.solve, {unknown})
    : words.titles.solveSystem;
}

function givensOf({givens = []}: Stage): Sentence | undefined {
  const values = givens.map(given => `\`${given}\``).join(words.and);
  return values ? fill(words.givens, {values}) : undefined;
}

/** A bare piece of algebra: the line that is shown is the line to work on. */
export function exercise({answer, exact, ...stage}: Exercise): Sketch {
  const {start, form, unknown} = stage;
  const isInequality = /[<>]/.test(start);
  return {
    title: titleOf(stage),
    text: givensOf(stage),
    math: start,
    lead: isInequality ? undefined : unknown,
    stages: [stage],
    expected: {kind: 'typed', answer, exact, form, unknown, question: start},
  };
}

/** An equation in one letter, with its solutions in lowest terms. */
export function solveFor(
  unknown: string,
  start: Notation,
  answer: Notation,
): Sketch {
  return exercise({
    task: 'solve',
    form: 'lowest-terms',
    unknown,
    start,
    answer,
  });
}

export function simplification(start: Notation, answer: Notation): Sketch {
  return exercise({task: 'simplify', form: 'simplified', start, answer});
}
