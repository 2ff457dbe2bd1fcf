import {ONE, ZERO} from '../../algebra/value/rational';

export const greatestCommonFactor = (...integers: number[]) =>
  integers.reduce((common, next) => common.gcd(next), ZERO).valueOf();

export const leastCommonMultiple = (...integers: (number | bigint)[]) =>
  integers.reduce((common, next) => common.lcm(next), ONE).valueOf();
