import {absoluteValueEquations} from './absolute-value-equations/generator';
import {absoluteValueInequalities} from './absolute-value-inequalities/generator';
import {compoundInequalities} from './compound-inequalities/generator';
import {graphInequalities} from './graph-inequalities/generator';
import {inequalityWordProblems} from './inequality-word-problems/generator';
import {multiStepInequalities} from './multi-step-inequalities/generator';
import {oneStepInequalities} from './one-step-inequalities/generator';

export const generators = {
  'graph-inequalities': graphInequalities,
  'one-step-inequalities': oneStepInequalities,
  'multi-step-inequalities': multiStepInequalities,
  'inequality-word-problems': inequalityWordProblems,
  'compound-inequalities': compoundInequalities,
  'absolute-value-equations': absoluteValueEquations,
  'absolute-value-inequalities': absoluteValueInequalities,
};
