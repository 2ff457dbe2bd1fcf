import {useState} from 'react';

/** A system under its move's label. */
const TALLEST_STEP = 130;

/**
 * How many of the latest steps show. Each overflow of this room folds
 * more away, unless the climber has unfolded them since the last move.
 */
export function useFolding(room: string, steps: number) {
  const [known, setKnown] = useState({room: '', capacity: 0});
  const [unfoldedScene, setUnfoldedScene] = useState('');
  const scene = `${room} ${steps}`;
  const isUnfolded = unfoldedScene === scene;
  const capacity =
    known.room === room && !isUnfolded ? known.capacity : Infinity;

  function fold(excess: number) {
    if (steps > 0 && capacity > 1 && !isUnfolded) {
      const tooMany = Math.ceil(excess / TALLEST_STEP);
      setKnown({
        room,
        capacity: Math.max(1, Math.min(capacity, steps) - tooMany),
      });
    }
  }

  return {capacity, fold, unfold: () => setUnfoldedScene(scene)};
}
