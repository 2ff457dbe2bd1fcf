import {EXAMPLE_EQUATION} from '../../../dev/exampleProblems';
import {buildProblem} from '../../course/build';
import {startWork} from './advance';
import {offersFor} from './offers';

const firstOffers = problem => offersFor(startWork(problem, 'practice'));

it('names the equation that a chip acts on, in a system only', () => {
  const system = buildProblem({
    skillId: 'systems-by-elimination',
    tier: 'hard',
    seed: 1,
  });
  const partOf = words =>
    firstOffers(system).find(({label}) => label.includes(words)).part;

  expect(partOf('Multiply the first equation')).toBe('equation 1');
  expect(partOf('Multiply the second equation')).toBe('equation 2');
  expect(firstOffers(EXAMPLE_EQUATION).filter(({part}) => part)).toEqual([]);
});
