import type {Rules} from '../types';
import {workOutSide} from './rules/arithmetic';
import {balanceRule} from './rules/balance';
import {splitCases, swapSides} from './rules/cases';
import {conclude} from './rules/conclude';
import {quadraticFormula, rootBoth, zeroProduct} from './rules/quadratics';
import {completeSquare, factorFromUnknowns} from './rules/squares';
import {addEquations, scaleEquation, substituteInSystem} from './rules/systems';

export {SOLVING_PLANNER} from './plan';

export const SOLVING_RULES: Rules = {
  'add-both': balanceRule('add-both'),
  'subtract-both': balanceRule('subtract-both'),
  'multiply-both': balanceRule('multiply-both'),
  'divide-both': balanceRule('divide-both'),
  evaluate: workOutSide,
  'swap-sides': swapSides,
  'split-cases': splitCases,
  'scale-equation': scaleEquation,
  'add-equations': addEquations,
  substitute: substituteInSystem,
  'factor-gcf': factorFromUnknowns,
  'zero-product': zeroProduct,
  'root-both': rootBoth,
  'complete-square': completeSquare,
  'use-formula': quadraticFormula,
  conclude,
};
