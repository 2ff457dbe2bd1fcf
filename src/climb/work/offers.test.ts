import {EXAMPLE_EQUATION} from '../../../dev/exampleProblems';
import {workOn} from '../../../test/working';
import {buildProblem} from '../../course/build';
import {exercise} from '../../course/kit';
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

it('offers no slip in the equation that is waiting its turn', () => {
  const start = '18x = 45; y = -2x + 2';
  const system = exercise({
    task: 'solve',
    form: 'lowest-terms',
    start,
    answer: '(5/2, -3)',
  });
  const offers = offersFor(workOn(system, {skill: 'systems-by-substitution'}));
  expect(offers.map(({part}) => part)).toEqual(Array(4).fill('equation 1'));
});
