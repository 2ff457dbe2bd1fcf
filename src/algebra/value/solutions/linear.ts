import type Fraction from 'fraction.js';
import {soleItem} from '../../../utils/lists';
import {linksOf, mirror} from '../../syntax/relations';
import type {Line, RelationSign} from '../../syntax/tree';
import {degreeOf, isPlain} from '../coefficients';
import {samePolynomial, scalePolynomial} from '../polynomial';
import type {Polynomial} from '../types';
import {differenceOf, isEquality} from './cases';
import {guardedParts} from './intervals';

/** A linear comparison as `ax + … < 0`. */
interface Linear {
  terms: Polynomial;
  lead: Fraction;
  sign: RelationSign;
}

function asLinear(line: Line): Linear | undefined {
  const link = soleItem(linksOf(line));
  if (!link) return undefined;
  if (guardedParts(link.right, guardedParts(link.left)).length > 0)
    return undefined;
  const terms = differenceOf(link)?.top ?? [];
  const lead = terms[0]?.coefficient;
  if (!lead || !isPlain(terms) || degreeOf(terms) !== 1) return undefined;
  return {terms, lead, sign: isEquality(link) ? '=' : link.sign};
}

/** Settles the commonest case without solving. Nothing, unless both lines are linear. */
export function sameLinear(a: Line, b: Line): boolean | undefined {
  const mine = asLinear(a);
  const theirs = mine && asLinear(b);
  if (!mine || !theirs) return undefined;
  const isTurned = mine.lead.s !== theirs.lead.s;
  return (
    mine.sign === (isTurned ? mirror(theirs.sign) : theirs.sign) &&
    samePolynomial(
      scalePolynomial(mine.terms, theirs.lead),
      scalePolynomial(theirs.terms, mine.lead),
    )
  );
}
