export {applyMove, describeMove} from './apply';
export {offerMoves, type OfferedMove} from './offers';
export {nextStep, solve, type Solution} from './solve';
