import {diagnose} from '../../../dev/workbench/diagnose';
import {solve} from '../../../dev/workbench/solve';
import {readCase, WRONG_ANSWERS} from '../../../test/algebra/wrongAnswers';

const CASES = Object.values(WRONG_ANSWERS).flat().map(readCase);

test.each(Object.entries(WRONG_ANSWERS))('%s is named', (id, texts) => {
  const named = texts.map(text => [text, diagnose(readCase(text))]);
  expect(named).toEqual(texts.map(text => [text, id]));
});

test('a right answer has no mistake', () => {
  const solved = CASES.filter(solve).map(each => ({
    ...each,
    typed: solve(each).answer,
  }));
  expect(solved.length).toBeGreaterThan(100);
  expect(solved.filter(diagnose)).toEqual([]);
});

test.each(['731', '(83, -61)', '5 +'])('%s is not guessed at', typed => {
  expect(CASES.filter(each => diagnose({...each, typed}))).toEqual([]);
});
