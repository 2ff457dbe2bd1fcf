export {check} from './check';
export {diagnose} from './diagnose';
export {grade} from './grade';
export {sample} from './sample';
export {solve} from './solve';
