import Fraction from 'fraction.js';
import {rootFault} from '../../../check/forms/factors';
import {
  BLANK,
  num,
  power,
  product,
  quotient,
  root,
} from '../../../syntax/build';
import type {Line} from '../../../syntax/tree';
import {hasSeveralTerms, isExpr} from '../../../syntax/walk';
import {polynomialOf, primeFactors, toExpr, valueOf} from '../../../value';
import {isInteger, isNegative, isOne} from '../../../value/rational';
import type {Refusal} from '../../types';
import {isRounding} from '../rounding';
import {factoredLevels} from '../terms/factored';
import {multiplyTerms} from '../terms/multiply';
import {rationalRoot} from '../terms/numbers';
import {
  allFactors,
  besides,
  isLetter,
  partsOf,
  reciprocalOf,
  UNIT_TERM,
  type TermParts,
} from '../terms/parts';
import {writeTerm} from '../terms/write';
import type {Change, Edit, Site} from '../types';
import {refuseReply} from '../words';

const isUnit = (term: TermParts) =>
  isOne(term.coefficient) && allFactors(term).length === 0;

const isWhole = ({coefficient, bottom}: TermParts) =>
  isInteger(coefficient) && bottom.length === 0;

/** What is under a root, if it is one term whose letters are taken to be positive. */
function radicandOf({node, goal}: Site<'root'>): TermParts | undefined {
  const term = partsOf(node.inner);
  const factors = allFactors(term);
  if (node.index === 2 && isNegative(term.coefficient)) return undefined;
  if (goal.task === 'solve' && factors.length > 0) return undefined;
  return factors.every(isLetter) ? term : undefined;
}

function exactRootOf(term: TermParts, index: number): TermParts | undefined {
  const coefficient = rationalRoot(term.coefficient, index);
  const isExact = allFactors(term).every(({exponent}) =>
    exponent.divisible(index),
  );
  if (!coefficient || !isExact) return undefined;
  const [top = [], bottom = []] = [term.top, term.bottom].map(factors =>
    factors.map(factor => ({...factor, exponent: factor.exponent.div(index)})),
  );
  return {...term, coefficient, top, bottom};
}

export function takeRoot(site: Site<'root'>): Edit | undefined {
  const {node} = site;
  const radicand = radicandOf(site);
  const exact = radicand && exactRootOf(radicand, node.index);
  if (!exact) return undefined;
  return {
    id: 'evaluate',
    name: node.index === 2 ? 'squareRoot' : 'cubeRoot',
    mentions: () => ({chip: node, inner: node.inner}),
    make: () => ({
      work: root(power(BLANK, num(node.index)), node.index),
      result: writeTerm(exact),
    }),
  };
}

export function largestPerfectPower(term: TermParts, index: number): TermParts {
  const wholeSets = (count: number) => Math.floor(count / index) * index;
  const number = primeFactors(term.coefficient.n).reduce(
    (total, [prime, count]) => total * prime ** BigInt(wholeSets(count)),
    term.coefficient.s,
  );
  const top = term.top.flatMap(factor => {
    const count = wholeSets(factor.exponent.valueOf());
    return count > 0 ? [{...factor, exponent: new Fraction(count)}] : [];
  });
  return {...UNIT_TERM, coefficient: new Fraction(number), top};
}

function takeOut({node}: Site<'root'>, reply?: Line): Change | Refusal {
  const {index, inner} = node;
  const value = reply && isExpr(reply) ? valueOf(reply) : undefined;
  const perfect = value && partsOf(toExpr(value));
  if (!perfect?.coefficient.n || isUnit(perfect) || !isWhole(perfect)) {
    return refuseReply('notAboveOne', {});
  }
  const written = writeTerm(perfect);
  const outside = exactRootOf(perfect, index);
  if (!outside) {
    return refuseReply(index === 2 ? 'notSquare' : 'notCube', {reply: written});
  }
  const rest = multiplyTerms(partsOf(inner), reciprocalOf(perfect));
  if (!isWhole(rest))
    return refuseReply('notFactor', {reply: written, whole: inner});
  const left = root(writeTerm(rest), index);
  return {
    work: product([root(written, index), left], 'dot'),
    result: writeTerm(besides(outside, partsOf(left))),
  };
}

export function extractPerfectPower(site: Site<'root'>): Edit | undefined {
  const {node, goal} = site;
  const radicand = radicandOf(site);
  if (!radicand || !isWhole(radicand) || isRounding(goal)) return undefined;
  const largest = largestPerfectPower(radicand, node.index);
  if (isUnit(largest) || exactRootOf(radicand, node.index)) return undefined;
  return {
    id: 'extract-square',
    name: node.index === 2 ? 'extractSquare' : 'extractCube',
    operand: writeTerm(largest),
    mentions: () => ({chip: node, inner: node.inner}),
    make: reply => takeOut(site, reply),
  };
}

/** `√(4x + 4)` is `√(4(x + 1))`, which gives up a 2. */
export function factorUnderRoot({node, goal}: Site<'root'>): Edit | undefined {
  if (goal.task === 'solve' || !hasSeveralTerms(node.inner)) return undefined;
  const isWholeSum = polynomialOf(node.inner)?.every(({coefficient}) =>
    isInteger(coefficient),
  );
  const value = isWholeSum && rootFault(node) && valueOf(node);
  if (!value) return undefined;
  return {
    id: 'extract-square',
    name: 'factorUnderRoot',
    mentions: () => ({chip: node, inner: node.inner}),
    make() {
      const [factored] = factoredLevels(partsOf(node.inner));
      return {
        work: root(writeTerm(factored), node.index),
        result: toExpr(value),
      };
    },
  };
}

/** The root of a fraction as a fraction of roots. */
export function splitRoot(site: Site<'root'>): Edit | undefined {
  const {node, goal} = site;
  const radicand = radicandOf(site);
  if (!radicand || isWhole(radicand) || isRounding(goal)) return undefined;
  if (exactRootOf(radicand, node.index)) return undefined;
  const {s, n, d} = radicand.coefficient;
  const rootOf = (whole: bigint, top: TermParts['top']) =>
    root(
      writeTerm({...UNIT_TERM, coefficient: new Fraction(whole), top}),
      node.index,
    );
  return {
    id: 'extract-square',
    name: 'splitRoot',
    make: () => ({
      result: quotient(rootOf(s * n, radicand.top), rootOf(d, radicand.bottom)),
    }),
  };
}
