export {applyMove, describeMove} from './apply';
export {offerMoves} from './offers';
export {nextStep, solve, type Solution} from './solve';
