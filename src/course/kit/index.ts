export type {Random} from '../random';
export {calculation, calculationStage, expectNumber} from './calculation';
export {choice} from './choice';
export {exercise, simplification, solveFor} from './exercise';
export {fill, type Values} from './fill';
export {pickTwoLetters, pickUnknown} from './letters';
export {math, numeral, operand, type Amount} from './notation';
export {oneOf, type Draw, type Sketch, type SkillGenerator} from './sketch';
export {pickOpening, storyProblem, writeOpening} from './story';
