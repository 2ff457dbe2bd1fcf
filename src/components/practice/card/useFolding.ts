import {useState} from 'react';

/**
 * How many of the latest steps show. Each overflow of this room folds one
 * more away, unless the climber has unfolded them since the last move.
 */
export function useFolding(room: string, steps: number) {
  const [known, setKnown] = useState({room: '', capacity: 0});
  const [unfoldedScene, setUnfoldedScene] = useState('');
  const scene = `${room} ${steps}`;
  const isUnfolded = unfoldedScene === scene;
  const capacity =
    known.room === room && !isUnfolded ? known.capacity : Infinity;

  function fold() {
    if (steps > 0 && capacity > 1 && !isUnfolded) {
      setKnown({room, capacity: Math.max(1, Math.min(capacity, steps) - 1)});
    }
  }

  return {capacity, fold, unfold: () => setUnfoldedScene(scene)};
}
