import addSubtractPolynomials from './add-subtract-polynomials/lesson.json';
import divideByMonomial from './divide-by-monomial/lesson.json';
import multiplyByMonomial from './multiply-by-monomial/lesson.json';
import multiplyPolynomials from './multiply-polynomials/lesson.json';
import polynomialModels from './polynomial-models/lesson.json';
import polynomialStandardForm from './polynomial-standard-form/lesson.json';
import specialProducts from './special-products/lesson.json';

export const lessons = [
  polynomialStandardForm,
  addSubtractPolynomials,
  multiplyByMonomial,
  multiplyPolynomials,
  specialProducts,
  divideByMonomial,
  polynomialModels,
];
