import {buildProblem} from '../../course/build';
import {TIERS} from '../../course/problem';
import {SKILLS} from '../../course/route';
import {problem} from './problem';

test.each(TIERS)('every skill’s %s problems can be read back', tier => {
  const origins = SKILLS.flatMap(({id}) =>
    [1, 2, 3].map(seed => ({skillId: id, tier, seed})),
  );
  const refused = origins.filter(origin => {
    const stored = JSON.stringify(buildProblem(origin));
    return !problem.safeParse(JSON.parse(stored)).success;
  });
  expect(refused).toEqual([]);
});
