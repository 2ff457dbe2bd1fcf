import {passRate} from '../../test/drawing/finger';
import {rightResponse} from '../../test/responses';
import {advance, startWork} from '../climb/work/advance';
import {buildProblem} from './build';
import {TIERS} from './problem';
import {SKILLS} from './route';

const SEEDS = process.env.LONG_RUN ? 1000 : 90;

function problemsOf(skill, count) {
  return Array.from({length: count}, (_, seed) =>
    buildProblem({skillId: skill.id, tier: TIERS[seed % TIERS.length], seed}),
  );
}

test.each(SKILLS)('$id takes its own answer whatever the seed', skill => {
  const refused = problemsOf(skill, SEEDS).filter(problem => {
    const check = {type: 'check', response: rightResponse(problem)};
    return advance(startWork(problem, 'test'), check).status !== 'correct';
  });
  expect(refused.map(problem => problem.origin)).toEqual([]);
});

describe('a simulated finger', () => {
  const keys = SKILLS.filter(skill => skill.kind === 'graph')
    .flatMap(skill => problemsOf(skill, 120))
    .map(problem => problem.expected);
  const kindOf = key => key.targets.map(target => target.kind).join(', ');

  test.each([...new Set(keys.map(kindOf))])(
    'draws %s when well aimed, and fails when one square off',
    kind => {
      const ofKind = keys.filter(key => kindOf(key) === kind);
      expect(passRate(ofKind, 'well', 4)).toBeGreaterThanOrEqual(0.95);
      expect(passRate(ofKind, 'one-square-off', 4)).toBeLessThanOrEqual(0.05);
    },
  );
});
