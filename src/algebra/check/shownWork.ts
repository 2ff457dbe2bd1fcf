import {linksOf, type Link} from '../syntax/relations';
import type {Line} from '../syntax/tree';
import {unlessUnreadable} from '../syntax/unreadable';
import {hasLetters} from '../syntax/walk';
import {areEquivalent} from '../value';
import {placesWritten, roundLine} from './rounding';

function isSoundArithmetic({left, sign, right}: Link): boolean {
  if (hasLetters(left) || hasLetters(right)) return false;
  if (sign !== '≈') return sign === '=' && areEquivalent(left, right);
  return unlessUnreadable(
    () => areEquivalent(roundLine(left, placesWritten(right)), right),
    () => false,
  );
}

/** `x = 8/2 = 4` says `x = 4`, and `√7 ≈ 2.65` says `2.65`. */
export function withoutArithmetic(line: Line): Line {
  if (line.kind !== 'relation') return line;
  const {sides, signs} = line;
  // A lone `3 = 3` is a statement, and no way to say 3.
  if (signs.length === 1 && signs[0] !== '≈') return line;
  const last = linksOf(line).at(-1);
  if (!last || !isSoundArithmetic(last)) return line;
  if (signs.length === 1) return last.right;
  return withoutArithmetic({
    kind: 'relation',
    sides: [...sides.slice(0, -2), last.right],
    signs: signs.slice(0, -1),
  });
}
