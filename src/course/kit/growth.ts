import type {Notation} from '../../algebra/syntax/tree';
import type {Figure, Point} from '../../drawing/figure';
import type {Sentence} from '../../i18n';
import type {ChoiceOption} from '../problem';
import type {Random} from '../random';
import {choice} from './choice';
import {fill} from './fill';
import {integersFrom, tableOfValues} from './points';
import type {Sketch} from './sketch';

/** Rising values that a story could count, at equal steps. */
export type Run = (random: Random, length: number) => number[];

export const linearRun: Run = (random, length) => {
  const [first, step] = [random.integer(2, 20), random.integer(3, 15)];
  return integersFrom(0, length - 1).map(n => first + step * n);
};

export const quadraticRun: Run = (random, length) => {
  const [scale, shift] = [random.integer(1, 5), random.integer(0, 6)];
  return integersFrom(1, length).map(n => scale * n * n + shift);
};

export const exponentialRun: Run = (random, length) => {
  const ratio = random.pick([2, 2, 3]);
  const first = random.integer(2, ratio === 2 ? 15 : 6);
  return integersFrom(0, length - 1).map(n => first * ratio ** n);
};

/** Each value less the one before it. */
export function differencesOf(values: number[]): number[] {
  return values.slice(1).map((value, index) => value - (values[index] ?? 0));
}

/** Values under the headings 1, 2, 3 and so on. */
export function numberedTable(
  values: number[],
  input: Sentence,
  output: Sentence,
): Figure {
  const points = values.map((value, index): Point => [index + 1, value]);
  return tableOfValues(points, input, output);
}

interface RaceWords {
  stories: Sentence[];
  /** May name the `winner`, a `loser` and the `verdict`. */
  problem: Pick<Sketch, 'title' | 'hints' | 'ending'>;
}

/** Asks which rule ends up largest. Every loser leads the winner at first. */
export function longRunRace({stories, problem}: RaceWords) {
  return (
    random: Random,
    winner: Notation,
    losers: Notation[],
    verdict: Sentence,
  ): Sketch => {
    const wrong = losers.map((rule): ChoiceOption => ({
      text: `\`${rule}\``,
      mistake: 'early-lead',
    }));
    return {
      ...fill(problem, {winner, verdict, loser: random.pick(losers)}),
      text: random.pick(stories),
      expected: choice(random, {text: `\`${winner}\``}, wrong),
    };
  };
}
