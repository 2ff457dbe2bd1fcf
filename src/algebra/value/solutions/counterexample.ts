import {letter, num} from '../../syntax/build';
import {print} from '../../syntax/print';
import type {Expr} from '../../syntax/tree';
import {unlessUnreadable} from '../../syntax/unreadable';
import {letters, mapChildren, substitute} from '../../syntax/walk';
import {valueOf} from '../evaluate';
import type {Value} from '../types';
import {holdsFor, sidesIn, type Cases} from './cases';
import {guardedParts, intervalsOf, sameIntervals} from './intervals';
import {possibleZeros} from './zeros';

/** Zero is left out, since a formula may divide by a letter. */
const PROBES = [2, 3, 5, 1, -2, -3, 12, -1, 7, -12];

function mapSides(cases: Cases, change: (side: Expr) => Expr): Cases {
  return cases.map(links =>
    links.map(({left, sign, right}) => ({
      left: change(left),
      sign,
      right: change(right),
    })),
  );
}

/** With no rule for `f`, `f(x)` can be any number, as a letter can. */
function callsAsLetters(expr: Expr): Expr {
  return expr.kind === 'call'
    ? letter(print(expr))
    : mapChildren(expr, callsAsLetters);
}

function differInOneLetter(a: Cases, b: Cases, name: string): boolean {
  const differAt = (value: Value | undefined) =>
    value && holdsFor(a, {[name]: value}) !== holdsFor(b, {[name]: value});
  if (PROBES.some(probe => differAt(valueOf(num(probe))))) return true;
  const [mine, theirs] = [intervalsOf(a, name), intervalsOf(b, name)];
  if (mine && theirs) return !sameIntervals(mine, theirs);
  return (mine ?? theirs ?? []).some(
    ({from, to}) => differAt(from?.value) || differAt(to?.value),
  );
}

/** Gives a value to every letter but one. Each round gives other values. */
function fixing(names: string[], free: string, round: number) {
  const values = Object.fromEntries(
    names
      .filter(name => name !== free)
      .map((name, index) => [
        name,
        num(PROBES[(round + index) % PROBES.length] ?? 1),
      ]),
  );
  return (side: Expr) => substitute(side, values);
}

/** Whether some numbers are found that fit just one of two statements. */
export function hasCounterexample(a: Cases, b: Cases): boolean {
  const [mine, theirs] = [
    mapSides(a, callsAsLetters),
    mapSides(b, callsAsLetters),
  ];
  const names = letters(...sidesIn([...mine, ...theirs]));
  const rounds = names.length > 1 ? [...PROBES.keys()] : [0];
  const differAlong = (free: string) =>
    rounds.some(round => {
      const fix = fixing(names, free, round);
      return differInOneLetter(
        mapSides(mine, fix),
        mapSides(theirs, fix),
        free,
      );
    });
  // The last letter is usually y, which is the easiest to solve for.
  return names.reverse().some(free =>
    unlessUnreadable(
      () => differAlong(free),
      () => false,
    ),
  );
}

/** Whether statements in one letter differ where a denominator or a root's inside is zero. */
export function differAtGuard(a: Cases, b: Cases, name: string): boolean {
  return sidesIn([...a, ...b])
    .flatMap(side => guardedParts(side))
    .flatMap(part => possibleZeros(valueOf(part)?.top ?? [], name) ?? [])
    .some(zero => holdsFor(a, {[name]: zero}) !== holdsFor(b, {[name]: zero}));
}
