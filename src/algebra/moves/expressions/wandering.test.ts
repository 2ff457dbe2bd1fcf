import {movesOffered} from '../../../../test/movesOffered';
import {
  ATOMS,
  randomExpression,
} from '../../../../test/algebra/randomExpression';
import {createRandom} from '../../../course/random';
import {say} from '../../../i18n';
import {applyMove, describeMove, solve} from '../../solver';
import {parse} from '../../syntax/parse';
import {print} from '../../syntax/print';
import {areEquivalent} from '../../value';
import {MOVE_IDS} from '../ids';

const GOAL = {
  task: 'simplify',
  form: 'simplified',
  givens: [],
  moves: MOVE_IDS,
};
const SEEDS = 120;
const RANDOM_MOVES = 4;

function solvableLines(atoms) {
  return Array.from({length: SEEDS}, (_, seed) => createRandom(seed))
    .map(random => ({random, line: parse(randomExpression(random, atoms, 2))}))
    .filter(({line}) => solve(line, GOAL).kind === 'solved');
}

/** The lines that a climber passes through by tapping moves at random. */
function wander({line, random}) {
  const lines = [line];
  for (let count = 0; count < RANDOM_MOVES; count++) {
    const offers = movesOffered(lines.at(-1), GOAL);
    if (offers.length === 0) break;
    const step = applyMove(lines.at(-1), {...random.pick(offers)}, GOAL);
    if (step.kind === 'rewrite') lines.push(step.result);
  }
  return lines;
}

describe.each(Object.entries(ATOMS))('random %s', (_name, atoms) => {
  const walks = solvableLines(atoms).map(wander);

  it('are nearly all within reach', () => {
    expect(walks.length).toBeGreaterThan(SEEDS * 0.85);
  });

  it('are finished from wherever the moves lead, and every line keeps the value', () => {
    for (const lines of walks) {
      const solution = solve(lines.at(-1), GOAL);
      expect([lines.map(print), solution.kind]).toEqual([
        lines.map(print),
        'solved',
      ]);
      const unsound = [
        ...lines,
        ...solution.steps.flatMap(step => [step.work, step.result]),
      ]
        .filter(line => !print(line).includes('▢'))
        .filter(line => !areEquivalent(lines[0], line));
      expect(unsound.map(print)).toEqual([]);
    }
  });

  it('offer moves that differ, with every word filled in', () => {
    for (const line of walks.flat()) {
      const words = movesOffered(line, GOAL).map(move =>
        describeMove(line, move, GOAL),
      );
      const labels = words.map(({label, openLabel}) => say(openLabel ?? label));
      const hints = words.flatMap(({aim, advice, why}) =>
        [aim, advice, why].map(say),
      );
      expect(new Set(labels).size).toBe(labels.length);
      expect([...labels, ...hints].join()).not.toMatch(
        /\{\{|``|expressionMoves/,
      );
    }
  });
});
