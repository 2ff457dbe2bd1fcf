import {linksOf, mirror} from '../../syntax/relations';
import type {Line, RelationSign} from '../../syntax/tree';
import {degreeOf, isPlain} from '../coefficients';
import {samePolynomial, scalePolynomial} from '../polynomial';
import {isNegative, isOne} from '../rational';
import type {Polynomial} from '../types';
import {differenceOf, isEquality} from './cases';
import {guardedParts} from './intervals';

/** A linear comparison as `x + … < 0`, with 1 for its first coefficient. */
function normalized(
  line: Line,
): {left: Polynomial; sign: RelationSign} | undefined {
  const [link, another] = linksOf(line);
  if (!link || another) return undefined;
  if (guardedParts(link.right, guardedParts(link.left)).length > 0)
    return undefined;
  const terms = differenceOf(link)?.top ?? [];
  const lead = terms[0]?.coefficient;
  if (!lead || !isPlain(terms) || degreeOf(terms) !== 1) return undefined;
  const sign = isEquality(link) ? '=' : link.sign;
  return {
    left: isOne(lead) ? terms : scalePolynomial(terms, lead.inverse()),
    sign: isNegative(lead) ? mirror(sign) : sign,
  };
}

/** Settles the commonest case without solving. Nothing, unless both lines are linear. */
export function sameLinear(a: Line, b: Line): boolean | undefined {
  const mine = normalized(a);
  const theirs = mine && normalized(b);
  return (
    mine &&
    theirs &&
    mine.sign === theirs.sign &&
    samePolynomial(mine.left, theirs.left)
  );
}
