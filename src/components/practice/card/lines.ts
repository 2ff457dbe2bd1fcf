import type {Operation} from '../../../algebra/moves/types';
import {parse} from '../../../algebra/syntax/parse';
import type {Notation} from '../../../algebra/syntax/tree';
import {shownLine} from '../../../climb/work/help';
import type {Work} from '../../../climb/work/types';
import type {Sentence} from '../../../i18n';

export interface PageLine {
  /** How many moves led to it. */
  place: number;
  age: 'newest' | 'earlier';
  math: Notation;
  label?: Sentence;
  note?: Notation;
}

export function linesOf(work: Work): PageLine[] {
  const {math} = work.problem;
  const at = (place: number): Pick<PageLine, 'place' | 'age'> => ({
    place,
    age: place === work.steps.length ? 'newest' : 'earlier',
  });
  const made = work.steps.map((step, index) => ({
    ...at(index + 1),
    math: shownLine(work, step),
    label: step.label,
    note: step.note,
  }));
  return math === undefined ? made : [{...at(0), math}, ...made];
}

/** What the newest move did to the two sides of `above`, unless its own line shows it. */
export function operationUnder(
  above: Notation,
  work: Work,
): Operation | undefined {
  const newest = work.steps.at(-1);
  if (work.status !== 'open' || !newest?.operation?.sign || newest.veiled) {
    return undefined;
  }
  const line = parse(above);
  return line.kind === 'relation' && line.sides.length === 2
    ? newest.operation
    : undefined;
}
