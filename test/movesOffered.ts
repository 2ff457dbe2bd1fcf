import {nextStep, offerMoves} from '../src/algebra/solver';

/** The row of moves on a line. A finished line has none. */
export function movesOffered(line, goal) {
  const usual = nextStep(line, goal);
  return usual ? offerMoves(usual, goal).map(({move}) => move) : [];
}
