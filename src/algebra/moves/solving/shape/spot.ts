import memoizeOne from 'memoize-one';
import {soleItem} from '../../../../utils/lists';
import type {Form} from '../../../check/types';
import type {Line, Path, Relation} from '../../../syntax/tree';
import {letters, nodeAt} from '../../../syntax/walk';
import type {Goal} from '../../types';
import {holds, mentions, type Addend, type Side} from '../side/addend';
import {readSide} from '../side/read';

const GRAPH_FORMS: Form[] = [
  'slope-intercept',
  'point-slope',
  'standard',
  'vertex',
];

/** One relation of a line, read for the letter that it is being solved for. */
export interface Spot {
  line: Line;
  path: Path;
  goal: Goal;
  relation: Relation;
  /** The relation's letters, in alphabetical order. */
  names: string[];
  unknown: string;
  sides: readonly Side[];
  /** The addends that hold the unknown, on any side. */
  unknowns: readonly Addend[];
}

/** Unless the goal names one: y in the equation of a graph, else x, else the first. */
function unknownAmong(names: string[], goal: Goal): string {
  const usual = ['y', 'x'].find(name => names.includes(name));
  return soleItem(names) ?? goal.unknown ?? usual ?? names[0] ?? 'x';
}

function addendsWith(sides: readonly Side[], name: string): Addend[] {
  const found: Addend[] = [];
  for (const side of sides) {
    for (const addend of side) if (holds(addend, name)) found.push(addend);
  }
  return found;
}

export function solvedFor(spot: Spot, unknown: string): Spot {
  if (unknown === spot.unknown) return spot;
  return {...spot, unknown, unknowns: addendsWith(spot.sides, unknown)};
}

function readSpot(line: Line, path: Path, goal: Goal): Spot {
  const relation = nodeAt(line, path);
  if (relation.kind !== 'relation') {
    throw new Error(`A ${relation.kind} has no sides to work on`);
  }
  const names = letters(relation);
  const unknown = unknownAmong(names, goal);
  const sides = relation.sides.map(readSide);
  const unknowns = addendsWith(sides, unknown);
  return {line, path, goal, relation, names, unknown, sides, unknowns};
}

// Each chip in a row reads the same relation, to be tried and to be put in words.
export const spotAt = memoizeOne(readSpot);

/** Every relation at or under a path, in reading order. */
export function spotsIn(line: Line, goal: Goal, path: Path = []): Spot[] {
  const node = nodeAt(line, path);
  if (node.kind === 'relation') return [spotAt(line, path, goal)];
  if (node.kind !== 'joined') return [];
  return node.parts.flatMap((_, index) =>
    spotsIn(line, goal, [...path, index]),
  );
}

export const sideAt = ({sides}: Spot, index: number): Side =>
  sides[index] ?? [];

/** The addends of every side but one. */
export const addendsAcross = ({sides}: Spot, index: number): Side =>
  sides.flatMap((side, other) => (other === index ? [] : side));

/** The indexes of the sides that hold the unknown. */
export function sidesWithUnknown({sides, unknowns}: Spot): number[] {
  const indexes: number[] = [];
  sides.forEach((side, index) => {
    if (side.some(addend => unknowns.includes(addend))) indexes.push(index);
  });
  return indexes;
}

/** Whether the unknown stands alone on one side, and on no other. */
export function isIsolated({relation, unknown, unknowns}: Spot): boolean {
  if (unknowns.length !== 1) return false;
  const homes = relation.sides.filter(side => mentions(side, unknown));
  return homes.length === 1 && homes[0]?.kind === 'letter';
}

/** Whether its other letters stand for fixed amounts, as in `d = rt`. */
export function isFormula({line, relation, names, goal}: Spot): boolean {
  if (line !== relation) return false;
  if (names.length < 2 || GRAPH_FORMS.includes(goal.form)) return false;
  return goal.form === 'any' || names.join() !== 'x,y';
}
