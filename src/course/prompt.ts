import type {Notation} from '../algebra/syntax/tree';
import {describeFigure} from '../drawing/describe';
import type {Sentence} from '../i18n';
import {runsOf} from '../typeset/sentence';
import type {ChoiceOption, Problem} from './problem';

export function mathIn(sentence: Sentence): Notation[] {
  return runsOf(sentence).flatMap(run => (run.kind === 'math' ? run.math : []));
}

export function describeOption({text, figure}: ChoiceOption): Sentence {
  return [text, figure && describeFigure(figure)].filter(Boolean).join(' ');
}

/** The whole problem in words. Two problems are the same when these are. */
export function promptOf(problem: Problem): Sentence {
  const {title, text, math, figure, expected} = problem;
  const parts = [title, text, math && `\`${math}\``];
  if (figure) parts.push(describeFigure(figure));
  if (expected.kind === 'drawn') parts.push(describeFigure(expected.board));
  if (expected.kind === 'choice') {
    parts.push(...expected.options.map(describeOption).sort());
  }
  return parts.filter(Boolean).join('\n');
}
