import {addSubtractIntegers} from './add-subtract-integers/generator';
import {fractionOperations} from './fraction-operations/generator';
import {meanAndMedian} from './mean-and-median/generator';
import {multiplyDivideIntegers} from './multiply-divide-integers/generator';
import {numberLinePoints} from './number-line-points/generator';
import {orderOfOperations} from './order-of-operations/generator';
import {percentProblems} from './percent-problems/generator';
import {powersAndRoots} from './powers-and-roots/generator';

export const generators = {
  'add-subtract-integers': addSubtractIntegers,
  'multiply-divide-integers': multiplyDivideIntegers,
  'number-line-points': numberLinePoints,
  'fraction-operations': fractionOperations,
  'powers-and-roots': powersAndRoots,
  'order-of-operations': orderOfOperations,
  'percent-problems': percentProblems,
  'mean-and-median': meanAndMedian,
};
