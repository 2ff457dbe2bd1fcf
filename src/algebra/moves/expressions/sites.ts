import {group, negative, product, sum} from '../../syntax/build';
import type {Expr, Line, NodeOf, Path, Sign, Term} from '../../syntax/tree';
import {
  children,
  groupChildren,
  hasSeveralTerms,
  isDigits,
  isExpr,
  letters,
  mapChildren,
  nodeAt,
  replaceAt,
  termsOf,
  ungroup,
} from '../../syntax/walk';
import type {MoveId} from '../ids';
import type {Goal} from '../types';
import {afterMinus} from './terms/numbers';
import type {Site} from './types';

export const indexOf = ({path}: Site) => path[path.length - 1] ?? 0;

export const allows = ({goal}: Site, id: MoveId) => goal.moves.includes(id);

/** A skill lists first the move that it is about, which earns a step of its own. */
export const isAbout = ({goal}: Site, id: MoveId) => goal.moves[0] === id;

export function childSite(parent: Site, node: Expr, index: number): Site {
  return {node, path: [...parent.path, index], parent, goal: parent.goal};
}

/** The whole expressions of a line: itself, or its sides, cases and coordinates. */
export function outerSites(line: Line, goal: Goal, path: Path = []): Site[] {
  if (isExpr(line)) return [{node: line, path, parent: undefined, goal}];
  return children(line).flatMap((child, index) =>
    outerSites(child, goal, [...path, index]),
  );
}

export function siteAt(line: Line, path: Path, goal: Goal): Site | undefined {
  const node = nodeAt(line, path);
  if (!isExpr(node)) return undefined;
  const parent =
    path.length > 0 ? siteAt(line, path.slice(0, -1), goal) : undefined;
  return {node, path, parent, goal};
}

function signBefore(site: Site): Sign {
  const around = site.parent?.node;
  if (around?.kind !== 'sum') return '+';
  return around.terms[indexOf(site)]?.sign ?? '+';
}

/** `part` with the minus, if any, that stands in front of the site. */
export function withSign(site: Site, part: Expr = site.node): Expr {
  return signBefore(site) === '-' ? negative(part) : part;
}

/** Whether no product, fraction or power is still to act on the site. */
export function isWholeTerm({parent}: Site): boolean {
  if (!parent) return true;
  const {node} = parent;
  if (node.kind === 'group' || afterMinus(node)) return isWholeTerm(parent);
  return !['product', 'quotient', 'power'].includes(node.kind);
}

function termsFor(site: Site, part: Expr, takesSign: boolean): Term[] {
  const sign = signBefore(site);
  if (sign === '±') return [{sign, expr: afterMinus(part) ?? part}];
  const isLeadingZero = indexOf(site) === 0 && isDigits(part, '0');
  if (takesSign || isLeadingZero) return termsOf(part);
  const blendsIn = indexOf(site) === 0 || hasSeveralTerms(part);
  return sign === '+' && blendsIn ? termsOf(part) : [{sign, expr: part}];
}

function withFactor(around: NodeOf<'product'>, site: Site, part: Expr): Expr {
  // `(x³)²(x²)⁴` reads better as `(x⁶)(x⁸)` than as `x⁶x⁸`, and `(-5)(7)` than `(-5)7`.
  const hadParentheses =
    site.node.kind === 'group' ||
    (site.node.kind === 'power' && site.node.base.kind === 'group');
  const keepsThem =
    around.style === 'implicit' &&
    hadParentheses &&
    part.kind !== 'group' &&
    !(part.kind === 'power' && part.base.kind === 'group') &&
    (letters(part).length > 0 || indexOf(site) > 0);
  const factors = [...around.factors];
  const isGrouped = keepsThem || part.kind === 'sum';
  factors[indexOf(site)] = isGrouped ? group(part) : part;
  return product(factors, around.style);
}

/** `800(1.04)⁵` rather than `800(1.04⁵)`. */
function spacedFrom(
  around: NodeOf<'product'>,
  index: number,
  part: Expr,
): Expr {
  const follows = around.style === 'implicit' && index > 0;
  if (!follows || part.kind !== 'power' || part.base.kind !== 'number')
    return part;
  return {...part, base: group(part.base)};
}

function rebuilt(around: Expr, site: Site, part: Expr, takesSign: boolean) {
  const index = indexOf(site);
  switch (around.kind) {
    case 'group':
      return hasSeveralTerms(part) ? group(ungroup(part)) : part;
    case 'product':
      return withFactor(around, site, spacedFrom(around, index, part));
    case 'sum': {
      const terms = [...around.terms];
      terms.splice(index, 1, ...termsFor(site, part, takesSign));
      return sum(terms);
    }
    default:
      return groupChildren(
        mapChildren(around, (old, at) => (at === index ? ungroup(part) : old)),
      );
  }
}

/** The line with a new part at the site, and just the parentheses that it needs. */
export function put(
  line: Line,
  site: Site,
  part: Expr,
  takesSign = false,
): Line {
  const {parent} = site;
  if (!parent) return replaceAt(line, site.path, ungroup(part));
  return put(line, parent, rebuilt(parent.node, site, part, takesSign));
}
