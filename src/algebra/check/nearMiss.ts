import type {Message} from '../../i18n';
import {letter} from '../syntax/build';
import type {Line} from '../syntax/tree';
import {letters, substitute} from '../syntax/walk';
import {areEquivalent} from '../value';
import {describeFault} from './forms/fault';

/** A right idea in the wrong words, which should cost nothing. */
export function nearMissFix(
  typed: Line,
  answer: Line,
  unknown?: string,
): Message | undefined {
  if (typed.kind === 'percent' && areEquivalent(typed.inner, answer)) {
    return describeFault('percentSign');
  }
  if (typed.kind === 'phrase' && answer.kind === 'phrase') {
    const isVague =
      typed.phrase === 'infinitely-many' &&
      answer.phrase === 'all-real-numbers';
    return isVague ? describeFault('whichNumbers') : undefined;
  }
  if (!unknown || (typed.kind !== 'relation' && typed.kind !== 'joined'))
    return undefined;
  const [used, ...others] = letters(typed);
  if (!used || used === unknown || others.length > 0) return undefined;
  const renamed = substitute(typed, {[used]: letter(unknown)});
  return areEquivalent(renamed, answer, unknown)
    ? describeFault('otherLetter', {letter: unknown})
    : undefined;
}
