import {BOUNDS} from '../../../config/bounds';
import {letter} from '../../syntax/build';
import {expandPlusMinus} from '../../syntax/plusMinus';
import {fitsOrder, linksOf, type Link} from '../../syntax/relations';
import type {Expr, Joined, Line, Pair} from '../../syntax/tree';
import {Unreadable} from '../../syntax/unreadable';
import {letters} from '../../syntax/walk';
import {subtract} from '../arithmetic';
import {valueOf, type Assignment} from '../evaluate';
import {signOf} from '../order';
import type {Value} from '../types';

/** A statement is true where all the links of any one of its cases are. */
export type Cases = Link[][];

export const isEquality = ({sign}: Link) => sign === '=' || sign === '≈';

export function differenceOf(
  link: Link,
  given?: Assignment,
): Value | undefined {
  const left = valueOf(link.left, given);
  const right = valueOf(link.right, given);
  return left && right && subtract(left, right);
}

/** Nothing, where it depends on a letter. A side with no value makes it false. */
export function truthOf(link: Link, given?: Assignment): boolean | undefined {
  const difference = differenceOf(link, given);
  if (!difference) return false;
  const sign = signOf(difference);
  return sign === undefined ? undefined : fitsOrder(link.sign, sign);
}

export function holdsFor(cases: Cases, given: Assignment): boolean {
  return cases.some(links => links.every(link => truthOf(link, given)));
}

export const sidesIn = (cases: Cases) =>
  cases.flat().flatMap(({left, right}) => [left, right]);

export function bothOf(a: Cases, b: Cases): Cases {
  if (a.length * b.length > BOUNDS.cases) throw new Unreadable('tooBig');
  return a.flatMap(mine => b.map(theirs => [...mine, ...theirs]));
}

/** A bare value, as what a letter equals. `1/0` is no way to say "no solution". */
function assign(name: string, expr: Expr): Cases | undefined {
  const values = expandPlusMinus(expr);
  if (!values.every(value => valueOf(value))) return undefined;
  return values.map(right => [{left: letter(name), sign: '=', right}]);
}

function pointCases(point: Pair, names: readonly string[]): Cases | undefined {
  if (names.length > 2 || letters(point).length > 0) return undefined;
  const [first = 'x', second = 'y'] = names.length === 2 ? names : [];
  const xs = assign(first, point.x);
  const ys = assign(second, point.y);
  return xs && ys && bothOf(xs, ys);
}

/** `x = 2, y = 3` is one solution, while `x = 2, x = 3` and `2 and 3` are two. */
function needsEveryPart(line: Joined): boolean {
  if (line.by === 'or') return false;
  const isStatement = ({kind}: Line) =>
    kind === 'relation' || kind === 'joined' || kind === 'phrase';
  if (!line.parts.every(isStatement)) return false;
  return line.by !== 'list' || letters(line).length > 1;
}

/**
 * Reads a line as a statement about some letters, if it is one. A bare value
 * may hold letters only where `unknown` says what it is the value of.
 */
export function casesOf(
  line: Line,
  names: readonly string[],
  unknown?: string,
): Cases | undefined {
  switch (line.kind) {
    case 'relation':
      return expandPlusMinus(line).map(linksOf);
    case 'phrase':
      if (line.phrase === 'undefined') return undefined;
      return line.phrase === 'no-solution' ? [] : [[]];
    case 'pair':
      return pointCases(line, names);
    case 'joined': {
      const parts = line.parts.map(part => casesOf(part, names, unknown));
      if (!parts.every(part => part !== undefined)) return undefined;
      return needsEveryPart(line)
        ? parts.reduce(bothOf)
        : bothOf([[]], parts.flat());
    }
    default: {
      const own = letters(line);
      if (unknown)
        return own.includes(unknown) ? undefined : assign(unknown, line);
      return own.length === 0 && names.length < 2
        ? assign(names[0] ?? 'x', line)
        : undefined;
    }
  }
}
