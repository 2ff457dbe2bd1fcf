import {needsParentheses} from './precedence';
import type {Expr, Line, Path, Term} from './tree';

const NO_CHILDREN: readonly Expr[] = [];

export function isExpr(line: Line): line is Expr {
  const {kind} = line;
  return (
    kind !== 'relation' &&
    kind !== 'joined' &&
    kind !== 'pair' &&
    kind !== 'phrase'
  );
}

/** A number written with just these digits. */
export const isDigits = (expr: Expr, digits: string) =>
  expr.kind === 'number' && expr.digits === digits;

/** A node's parts in reading order. A `Path` counts in this order. */
export function children(line: Expr): readonly Expr[];
export function children(line: Line): readonly Line[];
export function children(line: Line): readonly Line[] {
  switch (line.kind) {
    case 'sum':
      return line.terms.map(term => term.expr);
    case 'product':
      return line.factors;
    case 'quotient':
      return [line.top, line.bottom];
    case 'power':
      return [line.base, line.exponent];
    case 'relation':
      return line.sides;
    case 'joined':
      return line.parts;
    case 'pair':
      return [line.x, line.y];
    case 'root':
    case 'abs':
    case 'percent':
    case 'group':
    case 'call':
      return [line.inner];
    default:
      return NO_CHILDREN;
  }
}

type Change<Node> = (child: Node, index: number) => Node;

/** A copy of a node with each of its children changed. */
export function mapChildren(line: Expr, change: Change<Expr>): Expr;
export function mapChildren(line: Line, change: Change<Line>): Line;
export function mapChildren(
  line: Line,
  change: Change<Expr> | Change<Line>,
): Line {
  const changeLine = change as Change<Line>;
  const at: Change<Expr> = (child, index) => {
    const changed = changeLine(child, index);
    if (isExpr(changed)) return changed;
    throw new Error(`A ${line.kind} cannot hold a ${changed.kind}`);
  };
  switch (line.kind) {
    case 'sum':
      return {
        kind: 'sum',
        terms: line.terms.map(({sign, expr}, i) => ({sign, expr: at(expr, i)})),
      };
    case 'product':
      return {...line, factors: line.factors.map(at)};
    case 'quotient':
      return {...line, top: at(line.top, 0), bottom: at(line.bottom, 1)};
    case 'power':
      return {...line, base: at(line.base, 0), exponent: at(line.exponent, 1)};
    case 'relation':
      return {...line, sides: line.sides.map(at)};
    case 'joined':
      return {...line, parts: line.parts.map(changeLine)};
    case 'pair':
      return {...line, x: at(line.x, 0), y: at(line.y, 1)};
    default:
      return 'inner' in line ? {...line, inner: at(line.inner, 0)} : line;
  }
}

export function nodeAt(line: Line, path: Path): Line {
  return path.reduce((node, index) => {
    const child = children(node)[index];
    if (!child) throw new Error(`There is no part at ${path.join('.')}`);
    return child;
  }, line);
}

export function replaceAt(line: Expr, path: Path, part: Expr): Expr;
export function replaceAt(line: Line, path: Path, part: Line): Line;
export function replaceAt(line: Line, path: Path, part: Line): Line {
  if (path.length === 0) return part;
  return mapChildren(line, (child, index) =>
    index === path[0] ? replaceAt(child, path.slice(1), part) : child,
  );
}

export interface Place {
  node: Line;
  path: Path;
}

/** Every node with its path, each parent before its children. */
export function places(line: Line): Place[] {
  const found: Place[] = [];
  const visit = (node: Line, path: Path) => {
    found.push({node, path});
    children(node).forEach((child, index) => visit(child, [...path, index]));
  };
  visit(line, []);
  return found;
}

export function someNode(line: Line, test: (node: Line) => boolean): boolean {
  if (test(line)) return true;
  switch (line.kind) {
    case 'number':
    case 'letter':
      return false;
    case 'sum':
      for (const {expr} of line.terms) if (someNode(expr, test)) return true;
      return false;
    default:
      for (const child of children(line))
        if (someNode(child, test)) return true;
      return false;
  }
}

/** Whether any part of a line is of one of these kinds. */
export const hasKind = (line: Line, ...kinds: Line['kind'][]) =>
  someNode(line, ({kind}) => kinds.includes(kind));

function collectLetters(node: Line, names: string[]): void {
  switch (node.kind) {
    case 'number':
      return;
    case 'letter':
      if (!names.includes(node.name)) names.push(node.name);
      return;
    case 'sum':
      for (const {expr} of node.terms) collectLetters(expr, names);
      return;
    default:
      for (const child of children(node)) collectLetters(child, names);
  }
}

/** The letters of some lines, once each, in alphabetical order. */
export function letters(...lines: Line[]): string[] {
  const names: string[] = [];
  for (const line of lines) collectLetters(line, names);
  return names.length > 1 ? names.sort() : names;
}

const isLetter = ({kind}: Line) => kind === 'letter';

export const hasLetters = (line: Line) => someNode(line, isLetter);

const isBlank = ({kind}: Line) => kind === 'blank';

export const hasBlank = (line: Line) => someNode(line, isBlank);

/** Puts a `group` around each child that needs parentheses. */
export function groupChildren(expr: Expr): Expr {
  const {length} = expr.kind === 'sum' ? expr.terms : children(expr);
  for (let index = 0; index < length; index++) {
    if (!needsParentheses(expr, index)) continue;
    return mapChildren(expr, (inner, at) =>
      needsParentheses(expr, at) ? {kind: 'group', inner} : inner,
    );
  }
  return expr;
}

type Values = Readonly<Record<string, Expr>>;

/** `-x` at zero is `-(0)`, since `-0` would look like a number. */
function withZerosGrouped(values: Values): Values {
  return Object.fromEntries(
    Object.entries(values).map(([name, inner]) => [
      name,
      isDigits(inner, '0') ? {kind: 'group', inner} : inner,
    ]),
  );
}

/** Writes values in place of letters: `2x` with x = -3 is `2(-3)`. */
export function substitute(line: Expr, values: Values): Expr;
export function substitute(line: Line, values: Values): Line;
export function substitute(line: Line, values: Values): Line {
  if (line.kind === 'letter') return values[line.name] ?? line;
  const leadsWithMinus = line.kind === 'sum' && line.terms[0]?.sign === '-';
  const changed = mapChildren(line, (child, at) =>
    substitute(
      child,
      leadsWithMinus && at === 0 ? withZerosGrouped(values) : values,
    ),
  );
  return isExpr(changed) ? groupChildren(changed) : changed;
}

export function ungroup(expr: Expr): Expr {
  return expr.kind === 'group' ? ungroup(expr.inner) : expr;
}

/** The terms of a sum. Anything else is one term. */
export function termsOf(expr: Expr): Term[] {
  return expr.kind === 'sum' ? expr.terms : [{sign: '+', expr}];
}

/** Whether it has two or more terms, in parentheses or not. */
export function hasSeveralTerms(expr: Expr): boolean {
  const inner = ungroup(expr);
  return inner.kind === 'sum' && inner.terms.length > 1;
}

/** The factors of a product, and of products in it. Anything else is one factor. */
export function factorsOf(expr: Expr): Expr[] {
  return expr.kind === 'product' ? expr.factors.flatMap(factorsOf) : [expr];
}
