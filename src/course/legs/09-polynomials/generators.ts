import {addSubtractPolynomials} from './add-subtract-polynomials/generator';
import {divideByMonomial} from './divide-by-monomial/generator';
import {multiplyByMonomial} from './multiply-by-monomial/generator';
import {multiplyPolynomials} from './multiply-polynomials/generator';
import {polynomialModels} from './polynomial-models/generator';
import {polynomialStandardForm} from './polynomial-standard-form/generator';
import {specialProducts} from './special-products/generator';

export const generators = {
  'polynomial-standard-form': polynomialStandardForm,
  'add-subtract-polynomials': addSubtractPolynomials,
  'multiply-by-monomial': multiplyByMonomial,
  'multiply-polynomials': multiplyPolynomials,
  'special-products': specialProducts,
  'divide-by-monomial': divideByMonomial,
  'polynomial-models': polynomialModels,
};
