import type {Expr, Line, RelationSign} from './tree';

/** One comparison. A chain such as `1 < x < 4` has two. */
export interface Link {
  left: Expr;
  sign: RelationSign;
  right: Expr;
}

const MIRRORED: Partial<Record<RelationSign, RelationSign>> = {
  '<': '>',
  '<=': '>=',
  '>': '<',
  '>=': '<=',
};

const FITTING_ORDERS: Record<RelationSign, number[]> = {
  '=': [0],
  '≈': [0],
  '≠': [-1, 1],
  '<': [-1],
  '<=': [-1, 0],
  '>': [1],
  '>=': [0, 1],
};

/** The sign that says the same once the sides are swapped. */
export const mirror = (sign: RelationSign) => MIRRORED[sign] ?? sign;

/** Whether a sign is true of sides whose difference has this sign: -1, 0 or 1. */
export const fitsOrder = (sign: RelationSign, order: number) =>
  FITTING_ORDERS[sign].includes(order);

export function linksOf(line: Line): Link[] {
  if (line.kind !== 'relation') return [];
  const links: Link[] = [];
  line.signs.forEach((sign, index) => {
    const left = line.sides[index];
    const right = line.sides[index + 1];
    if (left && right) links.push({left, sign, right});
  });
  return links;
}

const OTHER_ENDPOINT: Partial<Record<RelationSign, RelationSign>> = {
  '<': '<=',
  '<=': '<',
  '>': '>=',
  '>=': '>',
};

/** `<` for `<=`, and the other way around. */
export const withOtherEndpoint = (sign: RelationSign) =>
  OTHER_ENDPOINT[sign] ?? sign;
