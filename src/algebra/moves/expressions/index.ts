export {planOrdering, planTidying, SIMPLIFYING, tidy} from './plan';
export {isRounding, planRounding} from './rounding';
export {EXPRESSION_RULES} from './rules';
