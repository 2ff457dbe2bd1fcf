import type {RelationSign} from '../../../algebra/syntax/tree';
import type {Axis, Interval} from '../../../drawing/figure';
import type {Target} from '../../../drawing/types';
import {includesBoundary, meansGreater} from '../../kit';
import type {Expected} from '../../problem';

/** `x > 2`, without its letter. */
export interface Bound {
  sign: RelationSign;
  at: number;
}

export function rayOf({sign, at}: Bound): Interval {
  const end = {at, isClosed: includesBoundary(sign)};
  return meansGreater(sign) ? {from: end} : {to: end};
}

export function circleOf({sign}: Bound): 'closed' | 'open' {
  return includesBoundary(sign) ? 'closed' : 'open';
}

export function shading(...intervals: Interval[]): Target[] {
  return [{kind: 'intervals', intervals}];
}

export function onNumberLine(axis: Axis, targets: Target[]): Expected {
  return {kind: 'drawn', board: {kind: 'number-line', axis}, targets};
}
