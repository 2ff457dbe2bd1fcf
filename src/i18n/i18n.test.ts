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

test('a word keeps its plural right when it is asked for again', () => {
  const said = [1, 2, 1].map(count => t('home.skills', {count}));
  expect(said.join(', ')).toMatch(/^1\sskill, 2\sskills, 1\sskill$/);
});

test.each(['{{name}}', '$t(common.back)', '$&', '<b>'])(
  'the name %s stays as it is',
  name => {
    expect(t('home.switchClimber', {name})).toBe(`${name}, switch climber`);
  },
);
