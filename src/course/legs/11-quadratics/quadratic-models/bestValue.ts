import {
  calculationStage,
  expectNumber,
  fill,
  math,
  numeral,
  writeOpening,
} from '../../../kit';
import type {Draw, Sketch} from '../../../kit';
import {axisStage} from '../vertex';
import words from './words.json';

interface Story {
  text: string;
  /** What the product measures, and what x measures. */
  quantity: string;
  input: string;
  model: Parameters<typeof writeOpening>[0];
}

/** The greatest value of x(total − rate · x), which it takes at `best`. */
function greatestProduct(
  {text, model, ...names}: Story,
  rate: number,
  best: number,
): Sketch {
  const total = 2 * rate * best;
  const rest = math`${total} - ${rate}x`;
  const product = `x(${rest})`;
  const values = {...names, total, around: 2 * total, rest};
  return {
    title: words.bestValueTitle,
    text: fill(text, values),
    stages: [
      {
        opening: writeOpening(fill(model, values)),
        start: product,
        task: 'expand',
        form: 'standard',
      },
      axisStage({a: -rate, b: total, c: 0}),
      {
        ...calculationStage(fill(words.valueAtVertex, values), product),
        givens: [`x = ${best}`],
      },
    ],
    expected: expectNumber(rate * best * best),
    mistakes: [
      {id: 'wrong-quantity', answer: numeral(best)},
      {id: 'wrong-quantity', answer: numeral(rate * best)},
    ],
  };
}

/** A rectangle with a fixed edge, against a wall or out in the open. */
export const largestPen: Draw = random => {
  const {stories, rate, ...shape} = random.pick([
    words.againstWall,
    words.againstWall,
    words.inTheOpen,
  ]);
  return greatestProduct(
    {...shape, text: random.pick(stories)},
    rate,
    random.integer(5, 15),
  );
};

/** The higher the price, the fewer are sold. */
export const bestPrice: Draw = random => {
  const {stories, ...sales} = words.sales;
  const {prices, rates, text} = random.pick(stories);
  return greatestProduct(
    {...sales, text},
    random.pick(rates),
    random.pick(prices),
  );
};
