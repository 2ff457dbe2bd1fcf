export {check} from './check';
export {grade} from './grade';
export {sample} from './sample';
export {solve} from './solve';
