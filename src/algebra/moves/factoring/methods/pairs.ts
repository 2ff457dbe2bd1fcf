import type Fraction from 'fraction.js';
import {joined} from '../../../syntax/build';
import type {Line} from '../../../syntax/tree';
import {children, isExpr} from '../../../syntax/walk';
import {
  compareTerms,
  expandPlusMinus,
  fractionExpr,
  polynomialOf,
  termsExpr,
} from '../../../value';
import {isInteger, isOne, ZERO} from '../../../value/rational';
import type {Refusal} from '../../types';
import {productOfSums} from '../sums';
import {
  asTrinomial,
  findPair,
  pairProduct,
  rootOfLetters,
  type Trinomial,
} from '../trinomial';
import type {Mentions, Method, Sum} from '../types';
import {refuse} from '../words';

/** Two numbers, typed as `6, 4` or as the terms `6x, 4x`. */
function readPair(
  {middle}: Trinomial,
  operand?: Line,
): (Fraction | undefined)[] {
  if (!operand || operand.kind === 'relation') return [];
  const items = isExpr(operand) ? expandPlusMinus(operand) : children(operand);
  return items.map(item => {
    const terms = isExpr(item) ? polynomialOf(item) : undefined;
    if (!terms || terms.length > 1) return undefined;
    const [term] = terms;
    if (!term) return ZERO;
    return term.powers.length === 0 || compareTerms(term, middle) === 0
      ? term.coefficient
      : undefined;
  });
}

function targetsOf(trinomial: Trinomial): Mentions {
  return {
    product: fractionExpr(pairProduct(trinomial)),
    total: fractionExpr(trinomial.middle.coefficient),
  };
}

function checkPair(trinomial: Trinomial, operand?: Line): Fraction[] | Refusal {
  const [p, q, ...more] = readPair(trinomial, operand);
  if (!p || !q || more.length > 0) return refuse('needsPair');
  const multiplies = p.mul(q).equals(pairProduct(trinomial));
  const adds = p.add(q).equals(trinomial.middle.coefficient);
  if (multiplies && adds) return [p, q];

  const mentions = {
    ...targetsOf(trinomial),
    yourProduct: fractionExpr(p.mul(q)),
    yourTotal: fractionExpr(p.add(q)),
  };
  if (!findPair(trinomial)) return refuse('noPair', mentions);
  if (multiplies) return refuse('wrongTotal', mentions);
  return refuse(adds ? 'wrongProduct' : 'wrongPair', mentions);
}

function pairFor(trinomial: Trinomial): Line | undefined {
  const pair = findPair(trinomial);
  if (!pair?.every(number => isInteger(number))) return undefined;
  return joined(
    'list',
    pair.map(number => fractionExpr(number)),
  );
}

function mentions({terms}: Sum): Mentions {
  const trinomial = asTrinomial(terms);
  return trinomial ? targetsOf(trinomial) : {};
}

/** `x² + 8x + 15` is `(x + 3)(x + 5)`. */
export const TWO_NUMBERS: Method = {
  id: 'factor-trinomial',
  name: 'two-numbers',
  mentions,
  isTempting: ({terms}) => asTrinomial(terms) !== undefined,
  operandFor({terms}) {
    const trinomial = asTrinomial(terms);
    const fits =
      trinomial &&
      isOne(trinomial.first.coefficient) &&
      rootOfLetters(trinomial.first);
    return fits ? pairFor(trinomial) : undefined;
  },
  make({terms}, operand) {
    const trinomial = asTrinomial(terms);
    const front = trinomial && rootOfLetters(trinomial.first);
    const back = trinomial && rootOfLetters(trinomial.last);
    if (!trinomial || !front || !back) return refuse('commonFactorFirst');
    if (!isOne(trinomial.first.coefficient)) {
      return refuse('leadInTheWay', {term: termsExpr([trinomial.first])});
    }
    const pair = checkPair(trinomial, operand);
    if (!Array.isArray(pair)) return pair;
    return productOfSums(
      ...pair.map(coefficient => [front, {...back, coefficient}]),
    );
  },
};

/** `3x² + 10x + 8` is `3x² + 4x + 6x + 8`. */
export const SPLIT_MIDDLE: Method = {
  id: 'split-middle',
  name: 'split-middle',
  mentions,
  isTempting: ({terms}) =>
    terms.length === 3 && asTrinomial(terms) !== undefined,
  operandFor({terms}) {
    const trinomial = terms.length === 3 ? asTrinomial(terms) : undefined;
    return trinomial && terms.every(term => isInteger(term.coefficient))
      ? pairFor(trinomial)
      : undefined;
  },
  make({terms}, operand) {
    const trinomial = asTrinomial(terms);
    if (!trinomial) return refuse('needsThree');
    const pair = checkPair(trinomial, operand);
    if (!Array.isArray(pair)) return pair;
    const {first, middle, last} = trinomial;
    const halves = pair.map(coefficient => ({...middle, coefficient}));
    return {kind: 'factored', result: termsExpr([first, ...halves, last])};
  },
};
