import {passRate} from '../../test/drawing/finger';
import {rightResponse} from '../../test/responses';
import {MOVE_IDS} from '../algebra/moves/ids';
import {advance, startWork} from '../climb/work/advance';
import mistakes from '../i18n/locales/en/mistakes.json';
import {buildProblem} from './build';
import {TIERS} from './problem';
import {LEGS, SKILLS} from './route';

const SEEDS = process.env.LONG_RUN ? 1000 : 90;

function problemsOf(skill, count) {
  return Array.from({length: count}, (_, seed) =>
    buildProblem({skillId: skill.id, tier: TIERS[seed % TIERS.length], seed}),
  );
}

test('twelve legs rise without a gap from sea level to 8,849 m', () => {
  const ends = LEGS.map(leg => leg.endAltitudeM);
  expect([...LEGS.map(leg => leg.startAltitudeM), 8849]).toEqual([0, ...ends]);
  expect(LEGS).toHaveLength(12);
  expect(new Set(SKILLS.map(skill => skill.id)).size).toBe(SKILLS.length);
});

test('skills name only moves and mistakes that exist', () => {
  const moves = SKILLS.flatMap(skill => skill.allowedMoves);
  const slips = SKILLS.flatMap(skill => skill.mistakes);
  expect(moves.filter(id => !MOVE_IDS.includes(id))).toEqual([]);
  expect(slips.filter(id => !(id in mistakes))).toEqual([]);
});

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
