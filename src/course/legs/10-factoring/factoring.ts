import {isInForm} from '../../../algebra/check/forms';
import {parseExpr} from '../../../algebra/syntax/parse';
import {print} from '../../../algebra/syntax/print';
import type {Notation} from '../../../algebra/syntax/tree';
import {polynomialExpr, polynomialOf} from '../../../algebra/value';
import {exercise} from '../../kit';
import type {Sketch} from '../../kit';

/**
 * Asks for a product, showing it multiplied out unless `shown` says otherwise.
 * A product that would factor further is drawn again.
 */
export function factorInto(
  answer: Notation,
  shown?: Notation,
): Sketch | undefined {
  const product = parseExpr(answer);
  const polynomial = polynomialOf(product);
  if (!polynomial || !isInForm(product, 'factored')) return undefined;
  const start = shown ?? print(polynomialExpr(polynomial));
  return exercise({task: 'factor', form: 'factored', start, answer});
}
