import {deviceWithSam} from '../../../test/store/device';
import {SKILLS} from '../../course/route';
import {extendStreak, streakOn} from './streak';

function readings(dates) {
  let streak = {recent: []};
  return dates.split(' ').map(monthAndDay => {
    const date = `2028-${monthAndDay}`;
    streak = extendStreak(streak, date);
    return streakOn(streak, date);
  });
}

test.each([
  ['grows once a day', '02-28 02-28 02-29 03-01', [1, 1, 2, 3]],
  ['starts over after a missed day', '03-01 03-02 03-04', [1, 2, 1]],
  ['goes on after a flight west', '03-01 03-02 03-01 03-03', [1, 2, 2, 3]],
  ['survives a clock set back', '06-01 06-02 03-01 03-02', [1, 2, 2, 3]],
  ['survives a clock that ran ahead', '03-01 03-02 09-09 03-03', [1, 2, 1, 3]],
  [
    'is not frozen by dates from a wrong clock',
    '03-04 03-05 03-01 03-02 03-03 03-04',
    [1, 2, 2, 3, 4, 5],
  ],
])('the streak %s', (_, dates, expected) => {
  expect(readings(dates)).toEqual(expected);
});

test('it shows through the next day, and as 0 after a missed one', () => {
  const streak = ['2027-12-30', '2027-12-31'].reduce(extendStreak, {
    recent: [],
  });
  expect(streakOn(streak, '2028-01-01')).toBe(2);
  expect(streakOn(streak, '2028-01-02')).toBe(0);
});

test('a day is a local date, across daylight saving and time zones', async () => {
  const device = await deviceWithSam();
  const streaks = [
    ['America/New_York', '2027-03-13T23:30-05:00'],
    ['America/New_York', '2027-03-14T23:30-04:00'],
    ['America/New_York', '2027-03-15T00:10-04:00'],
    ['America/Los_Angeles', '2027-03-15T00:20-04:00'],
    ['America/Los_Angeles', '2027-03-15T09:00-07:00'],
  ].map(([zone, time]) => {
    device.clock.setZone(zone);
    device.clock.setTime(time);
    device.drill(SKILLS[0].id, '-');
    return streakOn(device.climb.streak, device.state.today);
  });
  expect(streaks).toEqual([1, 2, 3, 3, 3]);
});
