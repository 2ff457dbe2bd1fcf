import addSubtractIntegers from './add-subtract-integers/lesson.json';
import fractionOperations from './fraction-operations/lesson.json';
import meanAndMedian from './mean-and-median/lesson.json';
import multiplyDivideIntegers from './multiply-divide-integers/lesson.json';
import numberLinePoints from './number-line-points/lesson.json';
import orderOfOperations from './order-of-operations/lesson.json';
import percentProblems from './percent-problems/lesson.json';
import powersAndRoots from './powers-and-roots/lesson.json';

export const lessons = [
  addSubtractIntegers,
  multiplyDivideIntegers,
  numberLinePoints,
  fractionOperations,
  powersAndRoots,
  orderOfOperations,
  percentProblems,
  meanAndMedian,
];
