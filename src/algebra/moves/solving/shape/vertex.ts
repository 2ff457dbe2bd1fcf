import {soleItem} from '../../../../utils/lists';
import type {Path} from '../../../syntax/tree';
import {letters, places} from '../../../syntax/walk';
import type {Addend, Side} from '../side/addend';
import {readSide} from '../side/read';
import {quadraticOn, type Quadratic} from './quadratic';
import {solvedFor, type Spot} from './spot';

/** The part of `y = …` that is becoming a square: `x² - 4x` in `-3(x² - 4x) - 5`. */
export interface SquareSite {
  /** The equation, read for the letter that is squared. */
  spot: Spot;
  terms: Side;
  quadratic: Quadratic;
  /** The term that has them in a bracket, and the path to what is inside. */
  bracket?: {addend: Addend; path: Path};
}

export function squareSiteIn(equation: Spot): SquareSite | undefined {
  const name = letters(equation.relation).find(
    each => each !== equation.unknown,
  );
  if (!name) return undefined;
  const spot = solvedFor(equation, name);
  const loose = quadraticOn(spot.unknowns, name);
  if (loose) return {spot, terms: spot.unknowns, quadratic: loose};

  const addend = soleItem(spot.unknowns);
  const factor = addend && soleItem(addend.factors);
  if (!addend || factor?.exponent !== 1) return undefined;
  const terms = readSide(factor.base);
  const quadratic = quadraticOn(terms, name);
  const path = places(spot.line).find(({node}) => node === factor.base)?.path;
  return quadratic && path && {spot, terms, quadratic, bracket: {addend, path}};
}
