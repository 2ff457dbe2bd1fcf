// A comparison of polynomials is settled by the signs of their prime factors.
// Two statements that agree for every choice of those signs are the same.
import {BOUNDS} from '../../../config/bounds';
import {group, negative, num, relation} from '../../syntax/build';
import {fitsOrder, linksOf, type Link} from '../../syntax/relations';
import type {Expr} from '../../syntax/tree';
import {unlessUnreadable, Unreadable} from '../../syntax/unreadable';
import {places, replaceAt} from '../../syntax/walk';
import {steadySign} from '../absolute';
import {isPlain, lettersBelow, splitCommonFactor} from '../coefficients';
import {valueOf} from '../evaluate';
import {oddRootsOf} from '../factors/binomial';
import {factorize} from '../factors/factorize';
import {multiplyPolynomials, samePolynomial} from '../polynomial';
import type {Polynomial, Value} from '../types';
import {bothOf, differenceOf, type Cases} from './cases';
import {canHaveSigns} from './feasible';
import {guardedParts} from './intervals';

/** The prime factors met so far. A row of the table has a sign for each. */
type Primes = Polynomial[];
type Row = number[];
type Column<Cell> = (row: Row) => Cell;

/** Each absolute value becomes two cases, by the sign of what is inside. */
function withoutBars(link: Link): Cases {
  const line = relation(link.left, link.sign, link.right);
  const bars = places(line).find(({node}) => node.kind === 'abs');
  if (bars?.node.kind !== 'abs') return [[link]];
  const {inner} = bars.node;
  const given = (size: Expr) => [
    ...linksOf(relation(size, '>=', num(0))),
    ...linksOf(replaceAt(line, bars.path, group(size))),
  ];
  return openBars([given(inner), given(negative(inner))]);
}

function openBars(cases: Cases): Cases {
  const opened = cases.flatMap(links =>
    links.map(withoutBars).reduce(bothOf, [[]]),
  );
  if (opened.length > BOUNDS.cases) throw new Unreadable('tooBig');
  return opened;
}

function indexAmong(primes: Primes, prime: Polynomial): number {
  const index = primes.findIndex(other => samePolynomial(other, prime));
  if (index >= 0) return index;
  if (primes.length === BOUNDS.signs) throw new Unreadable('tooBig');
  return primes.push(prime) - 1;
}

function signOfPrime(prime: Polynomial, primes: Primes): Column<number> {
  if (prime.length > 1 && steadySign(prime)) {
    // A sum of squares is zero only where each of them is.
    const squares = prime.map(term => signOfPolynomial([term], primes));
    return row => Number(squares.some(square => square(row) !== 0));
  }
  const index = indexAmong(primes, prime);
  return row => row[index] ?? 0;
}

function signOfPolynomial(terms: Polynomial, primes: Primes): Column<number> {
  if (!isPlain(terms)) throw new Unreadable('unsupported');
  if (terms.length === 0) return () => 0;
  // Odd powers keep their order, so `a³ - b³` has the sign of `a - b`.
  const {common, rest} = splitCommonFactor(terms);
  const [first, second, third] = rest;
  const roots = first && second && !third && oddRootsOf(first, second);
  if (roots)
    return signOfPolynomial(multiplyPolynomials([common], roots), primes);

  const {coefficient, factors} = factorize(terms);
  const columns = factors.map(({factor, count}) => ({
    signIn: signOfPrime(factor, primes),
    count,
  }));
  return row =>
    columns.reduce(
      (sign, {signIn, count}) => sign * signIn(row) ** count,
      Number(coefficient.s),
    );
}

function signOfValue(value: Value | undefined, primes: Primes): Column<number> {
  if (!value) throw new Unreadable('unsupported');
  const below = lettersBelow(value.top);
  const parts = [multiplyPolynomials(below, value.top), below, value.bottom];
  const columns = parts.map(part => signOfPolynomial(part, primes));
  return row => columns.reduce((sign, signIn) => sign * signIn(row), 1);
}

function truthOfLink(link: Link, primes: Primes): Column<boolean> {
  const order = signOfValue(differenceOf(link), primes);
  const divisors = guardedParts(link.right, guardedParts(link.left)).map(part =>
    signOfValue(valueOf(part), primes),
  );
  return row =>
    divisors.every(signIn => signIn(row) !== 0) &&
    fitsOrder(link.sign, order(row));
}

function truthOfCases(cases: Cases, primes: Primes): Column<boolean> {
  const columns = openBars(cases).map(links =>
    links.map(link => truthOfLink(link, primes)),
  );
  return row => columns.some(links => links.every(holdsIn => holdsIn(row)));
}

function rowsOf(length: number): Row[] {
  if (length === 0) return [[]];
  return rowsOf(length - 1).flatMap(row =>
    [1, -1, 0].map(sign => [...row, sign]),
  );
}

function agreeInEveryRow(a: Cases, b: Cases): boolean {
  const primes: Primes = [];
  const mine = truthOfCases(a, primes);
  const theirs = truthOfCases(b, primes);
  return rowsOf(primes.length).every(
    row => mine(row) === theirs(row) || !canHaveSigns(primes, row),
  );
}

/** Whether a table of signs proves that two statements are the same. */
export function sameSignTable(a: Cases, b: Cases): boolean {
  return unlessUnreadable(
    () => agreeInEveryRow(a, b),
    () => false,
  );
}
