import {sameSet} from '../../../utils/lists';
import {equation, letter, num, power} from '../../syntax/build';
import {expandPlusMinus} from '../../syntax/plusMinus';
import {linksOf} from '../../syntax/relations';
import type {Expr, Line, Phrase} from '../../syntax/tree';
import {unlessUnreadable, Unreadable} from '../../syntax/unreadable';
import {
  hasBlank,
  hasKind,
  hasLetters,
  isExpr,
  letters,
  places,
  someNode,
  substitute,
} from '../../syntax/walk';
import {isNumeric, isPlain} from '../coefficients';
import {rationalOf, valueOf} from '../evaluate';
import {sameValue} from '../order';
import type {Monomial, Value} from '../types';
import {casesOf, isEquality, sidesIn, type Cases} from './cases';
import {differAtGuard, hasCounterexample} from './counterexample';
import {sameGraph} from './graphs';
import {guardedParts, intervalsOf, sameIntervals} from './intervals';
import {sameLinear} from './linear';
import {sameSignTable} from './signTable';
import {sameWhenSolved} from './solvedAlike';
import {sameSystem, solveSystem} from './systems';
import {allFound} from './zeros';

const says = (line: Line, phrase: Phrase['phrase']) =>
  line.kind === 'phrase' && line.phrase === phrase;

function isRoot(node: Line): boolean {
  if (node.kind !== 'power') return node.kind === 'root';
  return (rationalOf(node.exponent)?.d ?? 1n) > 1n;
}

/** `√(x²)` is `|x|`, since a letter under a root is positive in both. */
function agreeWherePositive(a: Expr, b: Expr): boolean {
  if (!hasKind(a, 'abs') && !hasKind(b, 'abs')) return false;
  const roots = [...places(a), ...places(b)]
    .map(({node}) => node)
    .filter(isRoot);
  const squares = Object.fromEntries(
    letters(...roots).map(name => [name, power(letter(name), num(2))]),
  );
  const [mine, theirs] = [a, b].map(expr => valueOf(substitute(expr, squares)));
  return mine !== undefined && theirs !== undefined && sameValue(mine, theirs);
}

const isPlainValue = ({top, bottom}: Value) => isPlain(top) && isPlain(bottom);

const hasOpenBase = ({powers}: Monomial) =>
  powers.some(
    ({base}) =>
      base.kind !== 'call' && 'inner' in base && !isNumeric(base.inner),
  );

/** Bars, and a sum under a root or under a letter's power, can write one value in two ways. */
function hasOtherSpellings({top, bottom}: Value): boolean {
  return top.some(hasOpenBase) || bottom.some(hasOpenBase);
}

/** Nothing, where either has no single value. */
function compareExpressions(a: Expr, b: Expr) {
  const mine = valueOf(a);
  const theirs = mine && valueOf(b);
  if (!mine || !theirs) return undefined;
  if (sameValue(mine, theirs)) return 'same';
  if (isPlainValue(mine) && isPlainValue(theirs)) return 'different';
  if (agreeWherePositive(a, b)) return 'same';
  return hasOtherSpellings(mine) || hasOtherSpellings(theirs)
    ? 'unsure'
    : 'different';
}

/** The values or points that a line lists, if that is all that it does. */
function itemsOf(line: Line): Line[] | undefined {
  if (line.kind === 'joined') return allFound(line.parts.map(itemsOf));
  if (line.kind === 'phrase')
    return line.phrase === 'undefined' ? [line] : undefined;
  return line.kind === 'relation' ? undefined : expandPlusMinus(line);
}

const isUndefined = (item: Line) =>
  isExpr(item) ? !valueOf(item) : says(item, 'undefined');

function sameItem(a: Line, b: Line): boolean {
  if (a.kind === 'pair' && b.kind === 'pair')
    return sameItem(a.x, b.x) && sameItem(a.y, b.y);
  const outcome = isExpr(a) && isExpr(b) && compareExpressions(a, b);
  return outcome ? outcome === 'same' : isUndefined(a) && isUndefined(b);
}

function isSystem(cases: Cases): boolean {
  return (
    cases.some(links => links.length > 1) && cases.flat().every(isEquality)
  );
}

/** Two statements that are neither solved nor shown to be the same. */
type Unsettled = [Cases, Cases];

/** Nothing, where the solutions cannot be listed. */
function sameSolutions(a: Line, mine: Cases, b: Line, theirs: Cases) {
  const [name = 'x', ...others] = letters(...sidesIn([...mine, ...theirs]));
  if (others.length === 0) {
    const myIntervals = intervalsOf(mine, name);
    const theirIntervals = myIntervals && intervalsOf(theirs, name);
    if (theirIntervals) return sameIntervals(myIntervals, theirIntervals);
    return differAtGuard(mine, theirs, name) ? false : undefined;
  }
  if (!isSystem([...mine, ...theirs])) return undefined;
  const leavesOneFree = (cases: Cases) =>
    solveSystem(cases)?.some(
      found => Object.keys(found).length <= others.length,
    ) ?? false;
  if (says(a, 'infinitely-many')) return leavesOneFree(theirs);
  if (says(b, 'infinitely-many')) return leavesOneFree(mine);
  return sameSystem(mine, theirs);
}

function sameGuards(a: Cases, b: Cases): boolean {
  const guardsIn = (cases: Cases) =>
    sidesIn(cases)
      .flatMap(side => guardedParts(side))
      .filter(hasLetters);
  return sameSet(guardsIn(a), guardsIn(b), sameItem);
}

function bySigns(mine: Cases, theirs: Cases): true | Unsettled {
  const hasRoots = sidesIn([...mine, ...theirs]).some(side =>
    someNode(side, isRoot),
  );
  return (!hasRoots && sameSignTable(mine, theirs)) || [mine, theirs];
}

function sameStatement(
  a: Line,
  b: Line,
  unknown?: string,
): boolean | Unsettled {
  const names = letters(a, b);
  const mine = casesOf(a, names, unknown);
  const theirs = casesOf(b, names, unknown);
  if (!mine || !theirs) return false;
  const isSame = sameSolutions(a, mine, b, theirs);
  if (isSame !== undefined) return isSame;
  // A formula may lose a denominator. In one letter, that can change the solutions.
  const mayCancel = names.length > 1 || sameGuards(mine, theirs);
  return (mayCancel && sameGraph(mine, theirs)) || bySigns(mine, theirs);
}

/** Two expressions are the same if they are equal wherever either has a value. */
function alwaysEqual(a: Expr, b: Expr): boolean | Unsettled {
  const hasValue = (expr: Expr) => linksOf(equation(expr, expr));
  return bySigns([a, b].map(hasValue), [linksOf(equation(a, b))]);
}

function sameLine(a: Line, b: Line, unknown?: string): boolean | Unsettled {
  if (isExpr(a) && isExpr(b)) {
    const outcome = compareExpressions(a, b);
    if (outcome === 'unsure') return alwaysEqual(a, b);
    if (outcome) return outcome === 'same';
  }
  if (a.kind === 'relation' && b.kind === 'relation') {
    const isSame = sameWhenSolved(a, b) ?? sameLinear(a, b);
    if (isSame !== undefined) return isSame;
  }
  if (a.kind === 'phrase' && b.kind === 'phrase') return a.phrase === b.phrase;
  if (hasBlank(a) || hasBlank(b)) return false;
  const mine = itemsOf(a);
  const theirs = mine && itemsOf(b);
  return mine && theirs
    ? sameSet(mine, theirs, sameItem)
    : sameStatement(a, b, unknown);
}

/**
 * Whether two lines are shown to have the same value or the same solutions.
 * `unknown` lets `d/r` stand for `t = d/r`; a bare number needs no such help.
 */
export function areEquivalent(a: Line, b: Line, unknown?: string): boolean {
  return unlessUnreadable(
    () => sameLine(a, b, unknown) === true,
    () => false,
  );
}

/**
 * As `areEquivalent`, but false only where the lines are shown to differ.
 * Throws `Unreadable` where neither can be shown.
 */
export function compareLines(a: Line, b: Line, unknown?: string): boolean {
  const outcome = sameLine(a, b, unknown);
  if (typeof outcome === 'boolean') return outcome;
  if (hasCounterexample(...outcome)) return false;
  throw new Unreadable('undecided');
}
