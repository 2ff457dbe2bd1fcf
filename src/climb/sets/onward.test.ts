import {newClimb} from '../climber';
import {onwardFrom} from './onward';
import {FINAL_TEST, testRules} from './tests';

const campsUpTo = last => Array.from({length: last}, (_, index) => index + 1);

function onwardAfter({legIndex, camps, misses = 0, isUnlocked = true}) {
  const results = Array.from(
    {length: testRules(legIndex).total},
    (_, place) => ({grade: {isCorrect: place >= misses}}),
  );
  const climb = {...newClimb('id', 'Sam'), standing: {altitudeM: 0, camps}};
  const {kind, camp} = onwardFrom(
    {legIndex, results, origins: results},
    climb,
    isUnlocked,
  );
  return [kind, camp?.index];
}

test.each([
  [{legIndex: 1, camps: [1]}, ['camp', 2]],
  [{legIndex: 1, camps: [], misses: 3}, ['climb', undefined]],
  [{legIndex: 3, camps: [3]}, ['climb', undefined]],
  [{legIndex: 3, camps: campsUpTo(3), isUnlocked: false}, ['locked-camp', 4]],
  [{legIndex: 12, camps: campsUpTo(12)}, ['final-test', undefined]],
  [{legIndex: FINAL_TEST, camps: campsUpTo(12)}, ['certificate', undefined]],
])('after %j the way on is %j', (result, onward) => {
  expect(onwardAfter(result)).toEqual(onward);
});
