export {check} from './check';
export {sample} from './sample';
