import {generatorFor} from './generators';
import {completeSketch} from './complete';
import type {Origin, Problem} from './problem';
import {createRandom} from './random';
import {skillById} from './route';
import {isFair} from './fairness';

const MOST_DRAWS = 1000;

/** The same origin gives the same problem on every device. */
export function buildProblem(origin: Origin): Problem {
  const skill = skillById(origin.skillId);
  const draw = generatorFor(skill.id)[origin.tier];
  const random = createRandom(origin.seed);
  for (let draws = 0; draws < MOST_DRAWS; draws++) {
    const sketch = draw(random);
    const problem = sketch && completeSketch(sketch, skill);
    if (problem && isFair(problem)) return {origin, ...problem};
  }
  throw new Error(`No fair ${origin.tier} problem for "${skill.id}".`);
}
