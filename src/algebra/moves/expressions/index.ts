export {planOrdering, planTidying, SIMPLIFYING, tidy} from './plan';
export {planRounding} from './rounding';
export {EXPRESSION_RULES} from './rules';
