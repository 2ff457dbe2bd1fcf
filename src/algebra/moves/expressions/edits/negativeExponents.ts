import {power} from '../../../syntax/build';
import {fractionExpr} from '../../../value';
import {isInteger, isNegative} from '../../../value/rational';
import {isWholeTerm, withSign} from '../sites';
import {
  hasNegativeExponent,
  mergeBases,
  repeatedBases,
} from '../terms/multiply';
import {isNumber, numberOf} from '../terms/numbers';
import {
  allFactors,
  type Factor,
  hasNumberPower,
  isLetter,
  partsOf,
  reciprocalOf,
} from '../terms/parts';
import {writeFactor, writeTerm} from '../terms/write';
import type {Edit, Site} from '../types';

const flipped = (factor: Factor) => ({
  ...factor,
  exponent: factor.exponent.neg(),
});

/** Moves each power with a negative exponent across the bar, once nothing is left to combine. */
export function crossTheBar(
  site: Site<'product' | 'quotient' | 'power'>,
): Edit | undefined {
  if (isNumber(site.node)) return undefined;
  const factors = allFactors(partsOf(site.node));
  const example = factors.find(hasNegativeExponent);
  if (!example) return undefined;
  const isNumberPower = site.node.kind === 'power' && numberOf(example.base);
  if (!isNumberPower && !isWholeTerm(site)) return undefined;
  const term = partsOf(withSign(site));
  if (repeatedBases(term).length > 0) return undefined;
  const staying = (side: Factor[]) => side.filter(f => !hasNegativeExponent(f));
  const leaving = (side: Factor[]) =>
    side.filter(hasNegativeExponent).map(flipped);
  return {
    id: 'rewrite-exponent',
    name: 'negativeExponent',
    mentions: () => ({chip: writeFactor(example)}),
    make() {
      const top = [...staying(term.top), ...leaving(term.bottom)];
      const bottom = [...staying(term.bottom), ...leaving(term.top)];
      const result = writeTerm(
        mergeBases({...term, top, bottom, isStacked: true}),
      );
      return {result, takesSign: true};
    },
  };
}

/** `1/10⁻³` and `2⁻³y⁻³` cross the bar in one go, with no fraction inside a fraction. */
export function liftNumberPower(
  site: Site<'product' | 'quotient'>,
): Edit | undefined {
  if (!hasNumberPower(site.node)) return undefined;
  const term = partsOf(site.node);
  const isSimple = allFactors(term).every(
    factor => isLetter(factor) || numberOf(factor.base)?.n,
  );
  const factors = allFactors(term);
  const movable = factors.some(isLetter) ? factors : term.bottom;
  const isDue = movable.some(f => !isLetter(f) && hasNegativeExponent(f));
  return isSimple && isDue ? crossTheBar(site) : undefined;
}

/** `(3/10)⁻²` as `(10/3)²`. */
export function flipBase({node}: Site<'power'>): Edit | undefined {
  const exponent = numberOf(node.exponent);
  if (!exponent || !isNegative(exponent)) return undefined;
  const base = partsOf(node.base);
  const isFraction = base.bottom.length > 0 || !isInteger(base.coefficient);
  if (!isFraction || base.decimals) return undefined;
  return {
    id: 'rewrite-exponent',
    name: 'negativeExponent',
    mentions: () => ({chip: node}),
    make: () => ({
      result: power(
        writeTerm(reciprocalOf(base)),
        fractionExpr(exponent.neg()),
      ),
    }),
  };
}
