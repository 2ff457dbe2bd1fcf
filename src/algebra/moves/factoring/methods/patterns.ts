import {soleItem} from '../../../../utils/lists';
import {negative, num, plus, power, product} from '../../../syntax/build';
import type {Expr} from '../../../syntax/tree';
import {
  degreeOf,
  polynomialOf,
  rootOfTerm,
  termsExpr,
  type Monomial,
  type Polynomial,
} from '../../../value';
import {multiplyPolynomials, negatePolynomial} from '../../../value/polynomial';
import {isNegative} from '../../../value/rational';
import type {Refusal} from '../../types';
import {raised, splitProduct} from '../product';
import {hasLikeTerms, productOfSums} from '../sums';
import {asTrinomial} from '../trinomial';
import type {Method, Sum} from '../types';
import {refuse} from '../words';

interface Root {
  root: Polynomial;
  isSubtracted: boolean;
}

/** What a term is the square or cube of, apart from its sign: `-4(x + 1)²` gives `2x + 2`. */
function rootOfPart(
  {expr, value}: Sum['parts'][number],
  index: number,
): Root | undefined {
  const single = soleItem(value);
  const {lead, rest} = single ? {lead: single, rest: []} : splitProduct(expr);
  const front =
    lead && rootOfTerm({...lead, coefficient: lead.coefficient.abs()}, index);
  if (!front || rest.some(({count}) => count % index !== 0)) return undefined;
  const sums = polynomialOf(
    product(rest.map(({base, count}) => raised({base, count: count / index}))),
  );
  return (
    sums && {
      root: multiplyPolynomials([front], sums),
      isSubtracted: isNegative(lead.coefficient),
    }
  );
}

/** The roots of a sum of two terms, with one that is added first. */
function twoRoots({parts, terms}: Sum, index: 2 | 3): [Root, Root] | Refusal {
  if (parts.length !== 2 || hasLikeTerms(terms)) return refuse('needsTwo');
  const roots = parts.map(part => rootOfPart(part, index));
  const [a, b] = roots;
  if (a && b) return a.isSubtracted ? [b, a] : [a, b];
  const term = parts[roots.indexOf(undefined)]?.expr ?? num(0);
  return refuse(index === 2 ? 'notASquare' : 'notACube', {term});
}

function asPowers([a, b]: [Root, Root], index: number): Expr {
  const written = ({root}: Root) => power(termsExpr(root), num(index));
  return plus(written(a), b.isSubtracted ? negative(written(b)) : written(b));
}

export const DIFFERENCE_OF_SQUARES: Method = {
  id: 'use-pattern',
  name: 'difference-of-squares',
  chip: 'A^2 - B^2',
  isTempting: ({terms}) => terms.length < 4 && degreeOf(terms) > 1,
  make(sum) {
    const roots = twoRoots(sum, 2);
    if (!Array.isArray(roots)) return roots;
    const [a, b] = roots;
    if (a.isSubtracted === b.isSubtracted) return refuse('notADifference');
    const factored = productOfSums(
      [...a.root, ...negatePolynomial(b.root)],
      [...a.root, ...b.root],
    );
    return {...factored, work: asPowers(roots, 2)};
  },
};

export const TWO_CUBES: Method = {
  id: 'use-pattern',
  name: 'two-cubes',
  chip: 'A^3 ± B^3',
  // The course does not teach it, so it shows only where homework needs it.
  isTempting: () => false,
  make(sum) {
    const roots = twoRoots(sum, 3);
    if (!Array.isArray(roots)) return roots;
    if (roots[0].isSubtracted) return refuse('commonFactorFirst');
    const a = roots[0].root;
    const b = roots[1].isSubtracted
      ? negatePolynomial(roots[1].root)
      : roots[1].root;
    const long = [
      ...multiplyPolynomials(a, a),
      ...negatePolynomial(multiplyPolynomials(a, b)),
      ...multiplyPolynomials(b, b),
    ];
    return {...productOfSums([...a, ...b], long), work: asPowers(roots, 3)};
  },
};

function foldSquare(terms: Monomial[]): Expr | Refusal {
  const trinomial = terms.length === 3 && asTrinomial(terms);
  if (!trinomial) return refuse('needsThree');
  const {first, middle, last} = trinomial;
  const [a, b] = [rootOfTerm(first, 2), rootOfTerm(last, 2)];
  if (!a || !b)
    return refuse('notASquare', {term: termsExpr([a ? last : first])});
  const coefficient = b.coefficient.mul(middle.coefficient.s);
  if (!a.coefficient.mul(coefficient).mul(2).equals(middle.coefficient)) {
    return refuse('wrongMiddle', {term: termsExpr([middle])});
  }
  return power(termsExpr([a, {...b, coefficient}]), num(2));
}

export const PERFECT_SQUARE: Method = {
  id: 'use-pattern',
  name: 'perfect-square',
  chip: '(A ± B)^2',
  isTempting: DIFFERENCE_OF_SQUARES.isTempting,
  make({terms}) {
    const result = foldSquare(terms);
    return result.kind === 'refusal' ? result : {kind: 'factored', result};
  },
};

/** `x² - 10x + 25 - y²` is `(x - 5)² - y²`, which is a difference of squares. */
export const HIDDEN_SQUARE: Method = {
  id: 'use-pattern',
  name: 'hidden-square',
  chip: '(A ± B)^2',
  isTempting: () => false,
  make({terms}) {
    for (const lone of terms.length === 4 && !hasLikeTerms(terms)
      ? terms
      : []) {
      if (!rootOfTerm({...lone, coefficient: lone.coefficient.abs()}, 2))
        continue;
      const isSubtracted = isNegative(lone.coefficient);
      const three = terms.filter(term => term !== lone);
      const square = foldSquare(
        isSubtracted ? three : [...negatePolynomial(three)],
      );
      if (square.kind === 'refusal') continue;
      const other = termsExpr([lone]);
      return {
        kind: 'factored',
        result: isSubtracted
          ? plus(square, other)
          : plus(other, negative(square)),
      };
    }
    return refuse('needsThree');
  },
};
