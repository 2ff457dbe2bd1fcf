import {t} from '.';

const date = new Date(2027, 8, 3, 23, 59);

test.each([
  ['logbook.number', {value: 0}, '0'],
  ['logbook.number', {value: 8849}, '8,849'],
  ['logbook.number', {value: 1_000_000}, '1,000,000'],
  ['logbook.day', {date}, 'Sep 3'],
  ['patches.date', {date}, 'Sep 3, 2027'],
  ['home.summitDate', {date}, 'September 3, 2027'],
])('%s writes %j as "%s"', (key, values, words) => {
  expect(t(key, values)).toBe(words);
});
