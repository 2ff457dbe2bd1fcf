import {rememberRecent} from './rememberRecent';

test('a result is worked out once, until too many are kept', () => {
  const compute = jest.fn(text => text.toUpperCase());
  const shout = rememberRecent(3, compute);

  expect([...'abab'].map(shout).join('')).toBe('ABAB');
  expect(compute).toHaveBeenCalledTimes(2);

  expect([...'cda'].map(shout).join('')).toBe('CDA');
  expect(compute).toHaveBeenCalledTimes(5);
});
