import {MOST_SITES, RELATIONS_AT_EACH_END} from '../../config/diagnosis';
import {distinct} from '../../utils/lists';
import type {MoveId} from '../moves/ids';
import {spotsIn, type Spot} from '../moves/solving/shape/spot';
import {isSystemToSolve} from '../moves/solving/shape/system';
import {holds, isMonomial, type Addend} from '../moves/solving/side/addend';
import type {Goal, Step} from '../moves/types';
import {solve} from '../solver';
import {hasPlusMinus} from '../syntax/plusMinus';
import {print} from '../syntax/print';
import type {Expr, Line, Path} from '../syntax/tree';
import {children, hasBlank, hasKind, isExpr} from '../syntax/walk';
import type {Replay, Site} from './types';

/** Each method, by the move that marks it. */
const SYSTEM_METHODS: MoveId[] = ['add-equations', 'substitute'];
const QUADRATIC_METHODS: MoveId[] = ['zero-product', 'complete-square'];

/** The climber may have used a method that the solver passed over. */
function otherRoutes(
  start: Line,
  goal: Goal,
  steps: Step[],
  mayUse: Replay['mayUse'],
): Step[] {
  const isUsed = (id: MoveId) => steps.some(({move}) => move.id === id);
  const byFormula: MoveId[] =
    mayUse('use-formula') && QUADRATIC_METHODS.some(isUsed)
      ? ['use-formula']
      : [];
  const methods = isSystemToSolve(start, goal) ? SYSTEM_METHODS : byFormula;
  return methods
    .filter(id => !isUsed(id))
    .flatMap(id => {
      const solution = solve(start, {...goal, moves: [id]});
      return solution.kind === 'solved' ? solution.steps : [];
    });
}

/** Undone work shows products that the result hides. In solving or arithmetic it adds nothing. */
function linesOf({work, result}: Step, {task}: Goal): Line[] {
  const showsMore =
    work &&
    task !== 'solve' &&
    hasKind(work, 'letter', 'root') &&
    !hasBlank(work);
  return showsMore ? [work, result] : [result];
}

/** The same for two lines that differ only in arithmetic within their terms. */
function outlineOf({relation, sides, unknown}: Spot): string {
  const outlineOfTerm = (addend: Addend) =>
    isMonomial(addend) || holds(addend, unknown)
      ? [
          addend.coefficient.valueOf(),
          ...addend.factors.map(({name, exponent}) => `${name}^${exponent}`),
        ].join('*')
      : 'other';
  return sides.map(side => side.map(outlineOfTerm)).join(relation.signs.join());
}

function sitesIn(
  line: Line,
  node = line,
  path: Path = [],
  parent?: Line,
): Site[] {
  const parts = children(node);
  const inside = parts.flatMap((child, index) =>
    sitesIn(line, child, [...path, index], node),
  );
  const isWorked = isExpr(node) && node.kind !== 'group' && parts.length > 0;
  return isWorked ? [{node, parent, line, path}, ...inside] : inside;
}

/** The rest of the arithmetic around a `±` has faulty rules of its own. */
function isRootOrBar(node: Expr): boolean {
  if (node.kind === 'root') return node.inner.kind === 'number';
  return (
    node.kind === 'quotient' &&
    node.bottom.kind === 'number' &&
    !hasKind(node, 'power')
  );
}

/** A part that is carried down unchanged is a site only where it first shows. */
function freshSites(lines: Line[]): Site[] {
  const seen = new Set<Line>();
  const sites: Site[] = [];
  for (const line of lines) {
    if (sites.length >= MOST_SITES) break;
    const isFormula = hasPlusMinus(line);
    const fresh = sitesIn(line).filter(
      ({node}) => !seen.has(node) && (!isFormula || isRootOrBar(node)),
    );
    fresh.forEach(({node}) => seen.add(node));
    sites.push(...fresh);
  }
  return sites.slice(0, MOST_SITES);
}

/** The middle of a long solution only tidies, and its slips show at the sites. */
function firstAndLast(spots: Spot[]): Spot[] {
  return spots.filter(
    (_, at) => Math.min(at, spots.length - 1 - at) < RELATIONS_AT_EACH_END,
  );
}

export function replayOf(
  start: Line,
  asked: Goal,
  typed: Line,
  mayUse: Replay['mayUse'] = () => true,
): Replay | undefined {
  // Slips are made on exact values, and rounded afterward.
  const isRounded = asked.form.startsWith('rounded-');
  const goal: Goal = isRounded ? {...asked, form: 'simplified'} : asked;
  const solution = solve(start, goal);
  if (solution.kind === 'unsupported') return undefined;
  const steps = [
    ...solution.steps,
    ...otherRoutes(start, goal, solution.steps, mayUse),
  ];
  const lines = distinct(
    [start, ...steps.flatMap(step => linesOf(step, goal))],
    print,
  );
  const spots =
    goal.task === 'solve' ? lines.flatMap(line => spotsIn(line, goal)) : [];
  return {
    start,
    goal,
    answer: solution.answer,
    steps,
    sites: freshSites(lines),
    spots: firstAndLast(distinct(spots, outlineOf)),
    mayUse,
    typed,
  };
}
