import {useState} from 'react';

/**
 * Folds the work from the number of steps at which it first overflowed this
 * room, unless the climber has unfolded it since the last move.
 */
export function useFolding(room: string, steps: number) {
  const [crowded, setCrowded] = useState({room: '', steps: 0});
  const [unfoldedScene, setUnfoldedScene] = useState('');
  const scene = `${room} ${steps}`;
  const isCrowded = crowded.room === room && steps >= crowded.steps;
  return {
    isFolded: isCrowded && unfoldedScene !== scene,
    fold: isCrowded || steps === 0 ? undefined : () => setCrowded({room, steps}),
    unfold: () => setUnfoldedScene(scene),
  };
}
