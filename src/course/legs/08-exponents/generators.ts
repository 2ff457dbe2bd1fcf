import {geometricSequences} from './geometric-sequences/generator';
import {graphExponentials} from './graph-exponentials/generator';
import {growthAndDecay} from './growth-and-decay/generator';
import {linearOrExponential} from './linear-or-exponential/generator';
import {multiplyDividePowers} from './multiply-divide-powers/generator';
import {negativeExponents} from './negative-exponents/generator';
import {powerOfAPower} from './power-of-a-power/generator';
import {scientificNotation} from './scientific-notation/generator';

export const generators = {
  'multiply-divide-powers': multiplyDividePowers,
  'power-of-a-power': powerOfAPower,
  'negative-exponents': negativeExponents,
  'scientific-notation': scientificNotation,
  'geometric-sequences': geometricSequences,
  'graph-exponentials': graphExponentials,
  'growth-and-decay': growthAndDecay,
  'linear-or-exponential': linearOrExponential,
};
