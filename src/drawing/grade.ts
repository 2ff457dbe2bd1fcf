import {permutationsHeap} from 'simple-statistics';
import {emptyPart} from './drawings';
import {gridOf} from './grid';
import {matchesTarget} from './match';
import {firstMissing} from './missing';
import {settleStroke} from './settle';
import type {Drawing, DrawingKey, DrawingVerdict} from './types';

/** Two lines, or two half-planes, pass in either order. */
function matchesInAnyOrder(key: DrawingKey, drawing: Drawing): boolean {
  const grid = gridOf(key.board);
  return permutationsHeap(drawing).some(parts =>
    key.targets.every((target, index) => {
      const part = parts[index];
      return part !== undefined && matchesTarget(grid, target, part);
    }),
  );
}

export function gradeDrawing(
  key: DrawingKey,
  drawing: Drawing,
): DrawingVerdict {
  const settled: Drawing = [];
  for (const [index, target] of key.targets.entries()) {
    const part = drawing[index] ?? emptyPart(target);
    if (part.kind !== 'curve' || part.handles || part.stroke.length === 0) {
      settled.push(part);
      continue;
    }
    const handles = settleStroke(key, target, part.stroke);
    if (typeof handles === 'string') {
      return handles;
    }
    settled.push({...part, handles});
  }
  if (firstMissing(key, settled)) {
    return 'unfinished';
  }
  return matchesInAnyOrder(key, settled) ? 'correct' : 'wrong';
}
