import type {Expr} from '../../syntax/tree';
import {Unreadable} from '../../syntax/unreadable';
import {children, letters} from '../../syntax/walk';
import {valueOf} from '../../value';
import {isScientificAnswer} from './edits/decimalPoint';
import {
  AFTER_THE_INSIDE,
  BEFORE_THE_INSIDE,
  BESIDE_THE_INSIDE,
  findAt,
  type FinderTable,
  LAST_OF_ALL,
} from './finders';
import {childSite} from './sites';
import {numberOf} from './terms/numbers';
import {isPositive} from './terms/parts';
import {isPlainTerm} from './terms/write';
import type {Edit, Site} from './types';

export interface DueEdit {
  site: Site;
  edit: Edit;
}

/** Whether it divides by zero, or is a root or a power that is no real number. */
function isUndefined(node: Expr): boolean {
  if (node.kind === 'quotient') return numberOf(node.bottom)?.n === 0n;
  if (node.kind !== 'root' && node.kind !== 'power') return false;
  const base = numberOf(node.kind === 'root' ? node.inner : node.base);
  if (!base || isPositive(base) || letters(node).length > 0) return false;
  return valueOf(node) === undefined;
}

const dueAt = (site: Site, table: FinderTable) =>
  findAt(table, site).map(edit => ({site, edit}));

function survey(site: Site): DueEdit[] {
  const {node} = site;
  if (isUndefined(node)) throw new Unreadable('unsupported');
  const isScientific = site.goal.form === 'scientific';
  if (isScientific ? isScientificAnswer(site) : isPlainTerm(node)) return [];

  const shortcuts = dueAt(site, BEFORE_THE_INSIDE);
  if (shortcuts.length > 0) return shortcuts;
  const inside = surveyInside(site);
  if (inside.length > 0) return inside.concat(dueAt(site, BESIDE_THE_INSIDE));
  const own = dueAt(site, AFTER_THE_INSIDE);
  return own.length > 0 ? own : dueAt(site, LAST_OF_ALL);
}

function surveyInside(site: Site): DueEdit[] {
  const found: DueEdit[] = [];
  const mayRewriteNumbers = site.goal.form === 'scientific';
  children(site.node).forEach((child, index) => {
    if (isPlainTerm(child) && !mayRewriteNumbers) return;
    found.push(...survey(childSite(site, child, index)));
  });
  return found;
}

const CLAIMS: Partial<Record<Expr['kind'], number>> = {
  sum: 0,
  product: 1,
  quotient: 1,
};
const POWER_CLAIM = 2;
const BRACKET_CLAIM = 3;

function encloses(node: Expr): boolean {
  if (node.kind === 'quotient') return node.style === 'bar';
  return 'inner' in node;
}

/** The order of operations: brackets, powers and roots, products, sums. */
function claimOf(site: Site): number {
  let claim = CLAIMS[site.node.kind] ?? POWER_CLAIM;
  for (let around = site.parent; around; around = around.parent) {
    if (encloses(around.node)) claim += BRACKET_CLAIM;
  }
  return claim;
}

/** The edits that bring a part nearer to its simplest form, the usual one first. */
export function dueEdits(site: Site): DueEdit[] {
  const found = survey(site);
  if (found.length < 2) return found;
  return found
    .map((due, index) => ({due, index, claim: claimOf(due.site)}))
    .sort((a, b) => b.claim - a.claim || a.index - b.index)
    .map(({due}) => due);
}
