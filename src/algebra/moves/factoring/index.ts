export {FACTORING, planFactoring} from './plan';
export {FACTORING_RULES} from './rules';
