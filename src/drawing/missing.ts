import {dotsOf, isBlankPart, isLoneEndpoint} from './drawings';
import {distinctPoints} from './geometry';
import type {Drawing, DrawingKey, DrawnPart, Target} from './types';

export interface Missing {
  what: 'marks' | 'points' | 'intervals' | 'line' | 'parabola' | 'shade';
  count: number;
}

export function missingFrom(
  target: Target,
  part?: DrawnPart,
): Missing | undefined {
  const isBlank = !part || isBlankPart(part);
  const lacks = (what: Missing['what'], count: number | boolean) =>
    Number(count) > 0 ? {what, count: Number(count)} : undefined;

  switch (target.kind) {
    case 'marks':
    case 'points': {
      const wanted = distinctPoints(dotsOf(target));
      const placed = distinctPoints(part ? dotsOf(part) : []);
      return lacks(target.kind, wanted.length - placed.length);
    }
    case 'intervals': {
      const drawn = part?.kind === 'intervals' ? part.intervals : [];
      return lacks('intervals', isBlank || drawn.some(isLoneEndpoint));
    }
    case 'parabola':
      return lacks('parabola', isBlank);
    case 'line':
    case 'fit':
      return lacks('line', isBlank);
    case 'half-plane':
      return (
        lacks('line', isBlank) ??
        lacks('shade', part?.kind === 'curve' && !part.inside)
      );
  }
}

/** The first thing that a drawing still needs before it can be graded. */
export function firstMissing(key: DrawingKey, drawing: Drawing) {
  return key.targets
    .map((target, index) => missingFrom(target, drawing[index]))
    .find(missing => missing !== undefined);
}
