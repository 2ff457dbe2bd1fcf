import {describeFigure} from '../drawing/describe';
import type {Sentence} from '../i18n';
import type {ChoiceOption, Problem} from './problem';

export function mathIn(sentence: Sentence): string[] {
  return sentence.split('`').filter((_, index) => index % 2 === 1);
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
