import {responsesAfter} from '../../../../test/course/slips';
import {rightResponse} from '../../../../test/responses';
import {buildProblem} from '../../../course/build';
import {TIERS} from '../../../course/problem';
import {SKILLS} from '../../../course/route';
import catalogue from '../../../i18n/locales/en/mistakes.json';
import {nameMistake} from '../diagnosis';

const MOST_SEEDS = 30;

function isDiagnosed(problem, id) {
  for (const response of responsesAfter(problem, id)) {
    if (nameMistake(problem, response) === id) return true;
  }
  return false;
}

test('every mistake in the catalogue belongs to a skill', () => {
  const listed = new Set(SKILLS.flatMap(skill => skill.mistakes));
  expect(Object.keys(catalogue).filter(id => !listed.has(id))).toEqual([]);
});

test.each(SKILLS)(
  '$id names each of its mistakes, and none in a right answer',
  skill => {
    let unseen = skill.mistakes;
    for (let seed = 0; seed < MOST_SEEDS && unseen.length > 0; seed++) {
      for (const tier of TIERS) {
        const problem = buildProblem({skillId: skill.id, tier, seed});
        expect(nameMistake(problem, rightResponse(problem))).toBeUndefined();
        unseen = unseen.filter(id => !isDiagnosed(problem, id));
      }
    }
    expect(unseen).toEqual([]);
  },
);
