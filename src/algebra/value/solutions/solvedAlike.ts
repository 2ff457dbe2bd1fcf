import {soleItem} from '../../../utils/lists';
import {linksOf, type Link} from '../../syntax/relations';
import type {Line} from '../../syntax/tree';
import {degreeOf} from '../coefficients';
import {polynomialOf} from '../evaluate';
import {samePolynomial} from '../polynomial';
import type {Polynomial} from '../types';
import {isEquality} from './cases';
import {guardedParts} from './intervals';

/** The polynomial in other letters, or the number, that a lone letter is compared with. */
function ruleFor(name: string, {left, right}: Link): Polynomial | undefined {
  if (left.kind !== 'letter' || left.name !== name) return undefined;
  const rule = guardedParts(right).length === 0 && polynomialOf(right);
  return rule && degreeOf(rule, name) === 0 ? rule : undefined;
}

/** `x < 3` or `y = x² + 1` needs no solving. Nothing, unless both lines start with the same letter. */
export function sameWhenSolved(a: Line, b: Line): boolean | undefined {
  const mine = soleItem(linksOf(a));
  const theirs = soleItem(linksOf(b));
  if (mine?.left.kind !== 'letter' || !theirs) return undefined;
  const myRule = ruleFor(mine.left.name, mine);
  const theirRule = myRule && ruleFor(mine.left.name, theirs);
  if (!myRule || !theirRule) return undefined;
  const haveOneSign =
    mine.sign === theirs.sign || (isEquality(mine) && isEquality(theirs));
  return haveOneSign && samePolynomial(myRule, theirRule);
}
