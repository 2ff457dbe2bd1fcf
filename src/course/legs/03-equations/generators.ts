import {twoStepEquations} from './two-step-equations/generator';

export const generators = {'two-step-equations': twoStepEquations};
