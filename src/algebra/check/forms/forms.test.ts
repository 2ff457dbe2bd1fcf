import {parse} from '../../syntax/parse';
import {formFault} from '.';

const FINISHED = {
  'lowest-terms': ['0', '-7/3', '1.25', '(-2, 1/3)', 'x = ±4', 'no solution'],
  simplified: [
    ...[
      '3 - x',
      '(2/3)x',
      '2x/3',
      '(-1/2)x',
      '(x + 1)/2',
      '-4/(x^2y)',
      'x + (-3)',
      'x + -3',
      '-2|x|',
      '|-x + 3|',
    ],
    ...[
      '3x sqrt(2x)',
      'sqrt(3x)/x',
      '(1 ± sqrt(7))/2',
      'x^(5/3)',
      '5 * 3^(n - 1)',
      '80(1/2)^n',
    ],
    ...[
      '(x + 1)/(x - 1)',
      '2(x + 1)/(x - 1)^2',
      '-1 < x <= 2',
      'x < 0 or x > 3',
    ],
  ],
  factored: [
    '3(2 - x)',
    '-(x - 1)(x + 4)',
    '(x + 1)(x + 1)',
    'x^2(x^2 + 1)',
    '(x + 1/2)^2',
    'x^2 + x + 1',
  ],
  scientific: ['1 × 10^0', '-9.99 * 10^(-12)'],
  'solved-for': ['b = (P - 2a)/2', '5(F - 32)/9 = C', 'y > -x + 3; y < x + 4'],
  'slope-intercept': [
    'y = -x',
    'y = 4',
    'y = 3 - x/2',
    'y = 2x + (-3)',
    'y = 1x + 0',
  ],
  'point-slope': [
    'y - 5 = 4(x - 2)',
    'y - (-1) = -(x + 6)',
    'y + 3 = (5/2)x',
    'y = 2(x - 1)',
    'y - 2 = x - 1',
  ],
  standard: [
    '-x^3 + 2x - 1',
    'x^2 + xy + y^2',
    '3x - 2y = -8',
    'x + y = 0',
    'y = 3',
    'x^2 - 4 = 0',
  ],
  vertex: [
    'y = -3(x - 2)^2 + 7',
    'y = x^2 - 1',
    'y = (1/2)(x + 4)^2',
    'y = 5 - (x - 1)^2',
  ],
};

const UNFINISHED = {
  'lowest-terms': {
    '6/4': 'reduce',
    '2 2/4': 'reduce',
    '(1, 4/2)': 'reduce',
    '5/1': 'overOne',
    '1.5/2': 'decimalInFraction',
    '1 3/2': 'improperMixed',
    '(1/2)/3': 'fractionInFraction',
    '-(-2)': 'twoMinuses',
    '-(2)': 'parentheses',
    '3 ÷ 4': 'divisionSign',
    '2 + 3': 'workOut',
    '|-3|': 'workOut',
    '2^3': 'numberPower',
    '2x = 8': 'notSolved',
    'y = 2x; x = 4': 'systemOpen',
  },
  simplified: {
    '|-2x|': 'minusInBars',
    '3|x/(-2)| + 1': 'minusInBars',
    '3(x + 1)': 'expand',
    '-(x + 1)': 'expand',
    '(x + 1)^2': 'expand',
    'xy + 2yx': 'likeTerms',
    'sqrt(2) + 3sqrt(2)': 'likeTerms',
    'x + 0': 'zeroTerm',
    '2 * 3x': 'multiplyNumbers',
    '1x': 'timesOne',
    'x^3/x': 'repeatedBase',
    '(2x)^2': 'raiseGroup',
    'x^(2 + 3)': 'exponentWork',
    'x^(-2)': 'negativeExponent',
    'x^1': 'needlessExponent',
    '8^(t/3)': 'numberPower',
    '2sqrt(18)': 'squareUnderRoot',
    'sqrt(x^3)': 'squareUnderRoot',
    'cbrt(16)': 'cubeUnderRoot',
    'sqrt(1/2)': 'fractionUnderRoot',
    '1/sqrt(2)': 'rootInBottom',
    'sqrt(2)sqrt(3)': 'severalRoots',
    '(2 ± 2sqrt(3))/4': 'reduce',
    '(x^2 - 1)/(x + 1)': 'reduce',
    '(6x^2 + 1)/(3x)': 'divideEachTerm',
    '-x < 3': 'notSolved',
    'x < 3 or x < 5': 'overlap',
    'x > 1 and x > 2': 'overlap',
    'x < 3 or x > 1': 'overlap',
    '3 < x < -3': 'overlap',
  },
  factored: {
    'x^2 - 9': 'notFactored',
    'x(x + 1) + 2(x + 1)': 'notFactored',
    '2(2x + 4)': 'commonFactor',
    '(x^2 + 4)(x^2 - 4)': 'factorFurther',
    'x(x^3 + 27)': 'factorFurther',
    'x(x + 1 + 2)': 'tidyFactor',
    '6(x + 2.5)': 'wholeFactors',
    'x^2(1 + 1/x)': 'wholeFactors',
  },
  scientific: {
    '24 × 10^3': 'scientificSize',
    '0.5 × 10^3': 'scientificSize',
    '2400': 'scientificShape',
    '2 × 10^(1 + 2)': 'scientificShape',
  },
  'solved-for': {'2b = P - 2a': 'notSolved', 'x = 2x - a': 'notSolved'},
  'slope-intercept': {
    '2x + 1': 'slopeIntercept',
    'y = 2(x + 1)': 'slopeIntercept',
    'x = y - 1': 'slopeIntercept',
    'y = (2/4)x': 'reduce',
  },
  'point-slope': {
    'y = 4x - 3': 'pointSlope',
    'y - 5 = 4x - 8': 'pointSlope',
    'y - 1 = (4/2)(x - 1)': 'reduce',
  },
  standard: {
    '1 + x': 'descending',
    'y = x + 1': 'standardLine',
    'x + y - 1 = 0': 'standardLine',
    'x/2 + y = 1': 'standardIntegers',
    '2x + 4y = 6': 'standardCoprime',
    '-x + y = 1': 'standardSign',
  },
  vertex: {
    'y = x^2 + 2x': 'vertex',
    'y = (2x - 2)^2': 'vertex',
    'y = (x + 4)^2 - 16 + 11': 'vertex',
  },
  'rounded-1': {'2.65': 'round', '5/2': 'round'},
};

describe.each(Object.entries(FINISHED))('%s accepts', (form, lines) => {
  test.each(lines)('%s', text => {
    expect(formFault(parse(text), form)).toBeUndefined();
  });
});

describe.each(Object.entries(UNFINISHED))('%s finds that', (form, faults) => {
  test.each(Object.entries(faults))('%s has the fault %s', (text, fault) => {
    expect(formFault(parse(text), form)).toBe(fault);
  });
});
