import type {Spot} from '../moves/solving/shape/spot';
import {spotsIn} from '../moves/solving/shape/spot';
import {sum} from '../syntax/build';
import type {Expr, Line, Term} from '../syntax/tree';
import {isExpr, mapChildren, replaceAt, termsOf} from '../syntax/walk';
import type {FaultyRule, Replay, Site} from './types';

// Each of these turns a slip on one piece into a rule that makes it at every
// such piece of the solution: once, and then consistently.

type Surroundings = Pick<Site, 'parent' | 'line'>;

type PartSlip = (node: Expr, around: Surroundings, replay: Replay) => Expr[];

export interface TermSite extends Surroundings {
  terms: Term[];
  index: number;
}

type TermSlip = (term: Term, site: TermSite, replay: Replay) => Expr[];

export function replaced<Item>(
  items: readonly Item[],
  index: number,
  item: Item,
): Item[] {
  return items.map((old, at) => (at === index ? item : old));
}

function throughout(
  node: Line,
  change: (node: Expr, parent?: Line) => Expr | undefined,
  parent?: Line,
): Line {
  const changed = mapChildren(node, child => throughout(child, change, node));
  return (isExpr(changed) && change(changed, parent)) || changed;
}

export function atParts(slip: PartSlip): FaultyRule {
  return function* (replay) {
    const slipsByLine = new Map<Line, number[]>();
    for (const site of replay.sites) {
      const parts = slip(site.node, site, replay);
      if (parts.length === 0) continue;
      for (const part of parts) yield replaceAt(site.line, site.path, part);
      slipsByLine.set(site.line, [
        ...(slipsByLine.get(site.line) ?? []),
        parts.length,
      ]);
    }
    for (const [line, counts] of slipsByLine) {
      if (counts.length < 2) continue;
      for (let way = 0; way < Math.max(...counts); way++) {
        yield throughout(
          line,
          (node, parent) => slip(node, {parent, line}, replay)[way],
        );
      }
    }
  };
}

const isEmpty = (exprs: Expr[]) => exprs.length === 0;

const added = (expr: Expr): Term => ({sign: '+', expr});

/** The slip gives what a term becomes, with its sign. */
export function atTerms(slip: TermSlip): FaultyRule {
  return atParts((node, {parent, line}, replay) => {
    const isInTerm = parent?.kind === 'sum' || parent?.kind === 'product';
    if (node.kind === 'group' || (isInTerm && node.kind !== 'sum')) return [];
    const terms = termsOf(node);
    const slips = terms.map((term, index) =>
      slip(term, {terms, index, parent, line}, replay),
    );
    if (slips.every(isEmpty)) return [];
    const ways = slips.map(exprs => exprs.map(added));
    const once = ways.flatMap((slipped, index) =>
      slipped.map(term => sum(replaced(terms, index, term))),
    );
    const isRepeated = ways.filter(slipped => slipped.length > 0).length > 1;
    if (!isRepeated) return once;
    return [sum(terms.map((term, index) => ways[index]?.[0] ?? term)), ...once];
  });
}

export function atRelations(
  slip: (spot: Spot, replay: Replay) => Line[],
): FaultyRule {
  return function* (replay) {
    for (const spot of replay.spots) {
      const {line, path} = spot;
      const slipped = slip(spot, replay);
      for (const part of slipped) yield replaceAt(line, path, part);
      if (slipped.length === 0 || path.join() !== '0') continue;
      yield spotsIn(line, replay.goal).reduce(
        (whole, each) =>
          replaceAt(whole, each.path, slip(each, replay)[0] ?? each.relation),
        line,
      );
    }
  };
}

/** For a slip with too many outcomes to list, which shows in the answer itself. */
export function whenTyped(fits: (replay: Replay) => boolean): FaultyRule {
  return replay => (fits(replay) ? [replay.typed] : []);
}

export function onlyIf(
  applies: (replay: Replay) => boolean,
  rule: FaultyRule,
): FaultyRule {
  return replay => (applies(replay) ? rule(replay) : []);
}
