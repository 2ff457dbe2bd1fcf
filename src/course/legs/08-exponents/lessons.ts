import geometricSequences from './geometric-sequences/lesson.json';
import graphExponentials from './graph-exponentials/lesson.json';
import growthAndDecay from './growth-and-decay/lesson.json';
import linearOrExponential from './linear-or-exponential/lesson.json';
import multiplyDividePowers from './multiply-divide-powers/lesson.json';
import negativeExponents from './negative-exponents/lesson.json';
import powerOfAPower from './power-of-a-power/lesson.json';
import scientificNotation from './scientific-notation/lesson.json';

export const lessons = [
  multiplyDividePowers,
  powerOfAPower,
  negativeExponents,
  scientificNotation,
  geometricSequences,
  graphExponentials,
  growthAndDecay,
  linearOrExponential,
];
