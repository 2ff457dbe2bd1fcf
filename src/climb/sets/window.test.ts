import {deviceWithSam} from '../../../test/store/device';
import {buildProblem} from '../../course/build';
import {promptOf} from '../../course/prompt';
import {SKILLS, legAt, skillById} from '../../course/route';
import {isLookAhead, skillState} from '../practice/skills';
import {streakOn} from '../history/streak';
import {windowOrigins, windowStatus} from './window';

let device;

beforeEach(async () => {
  device = await deviceWithSam();
});

const status = () => windowStatus(device.climb, device.clock.today(), false);

test('two devices at one leg on one date get the same five', async () => {
  const other = await deviceWithSam({isUnlocked: true});
  other.clock.setZone('Asia/Kathmandu');
  other.master(SKILLS[3]);
  const [mine, theirs] = [device, other].map(each => {
    each.passTests(1);
    each.actions.startWindow();
    each.play('+++++');
    return each.climb.window.results.map(work => work.problem);
  });
  expect(mine).toHaveLength(5);
  expect(mine).toEqual(theirs);
});

test('a date and a leg give the same skills, tiers and seeds in every release', () => {
  const pinned = (date, leg) =>
    windowOrigins(date, leg).map(origin => Object.values(origin).join(' '));
  expect(pinned('2027-03-01', 1)).toEqual([
    'order-of-operations easy 1997559848',
    'powers-and-roots easy 1769308381',
    'number-line-points easy 1364044411',
    'multiply-divide-integers easy 1123927230',
    'add-subtract-integers easy 2101552899',
  ]);
  expect(pinned('2027-12-31', 2)).toEqual([
    'mean-and-median medium 2064433151',
    'fraction-operations easy 1209623546',
    'add-subtract-integers medium 1110792328',
    'plot-points easy 453158843',
    'interpret-expressions easy 2127076632',
  ]);
  expect(pinned('2028-02-29', 12)).toEqual([
    'factor-simple-trinomials medium 739351480',
    'multiply-by-monomial easy 1496243609',
    'graph-inequalities easy 40122648',
    'exact-quadratic-roots easy 1376435108',
    'rational-or-irrational easy 909406729',
  ]);
});

test.each([
  ['2027-03-01', 1],
  ['2027-12-31', 2],
  ['2028-02-29', 12],
])('the problems of %s at leg %i are pinned', (date, leg) => {
  const problems = windowOrigins(date, leg).map(buildProblem);
  expect(problems.map(promptOf)).toMatchSnapshot();
});

test('a year of windows: three from below, two easy ones from the leg, no prompt twice', () => {
  for (let day = 0; day < 365; day++) {
    const leg = (day % 12) + 1;
    const origins = windowOrigins(device.clock.today(), leg);
    const legOf = origin => skillById(origin.skillId).legIndex;
    const own = origins.filter(origin => legOf(origin) === leg);
    expect(own.map(({tier}) => tier)).toEqual(
      Array(leg === 1 ? 5 : 2).fill('easy'),
    );
    expect(Math.max(...origins.map(legOf))).toBe(leg);
    expect(new Set(origins.map(buildProblem).map(promptOf)).size).toBe(5);
    device.clock.advanceHours(24);
  }
});

test('a finished window shows its summary until midnight, and changes no skill', () => {
  const states = () => SKILLS.map(({id}) => skillState(device.climb, id));
  const before = states();
  expect(status()).toBe('ready');
  device.actions.startWindow();
  expect(status()).toBe('started');
  expect(device.play('++-++')).toEqual({screen: 'window-summary'});
  expect(device.actions.startWindow()).toEqual({screen: 'window-summary'});
  expect(device.climb.window.gainM).toBe(72);
  expect(states()).toEqual(before);
  device.clock.setTime('2027-03-02T00:00Z');
  expect(status()).toBe('ready');
});

test('its leg is fixed when it is first opened', () => {
  device.actions.startWindow();
  const {window} = device.climb;
  device.passTests(1);
  device.actions.startWindow();
  expect(device.climb.window).toBe(window);
});

test('a set that is open at midnight can be finished, and both days count', async () => {
  device.clock.setTime('2027-03-01T23:58Z');
  device.actions.startWindow();
  device.play('++');
  device.clock.setTime('2027-03-02T00:02Z');
  await device.relaunch();
  expect(device.play('+++')).toEqual({screen: 'window-summary'});
  expect(device.climb.window).toMatchObject({
    date: '2027-03-01',
    origins: windowOrigins('2027-03-01', 1),
  });
  expect(streakOn(device.climb.streak, '2027-03-02')).toBe(2);
  expect(status()).toBe('ready');
});

test('a date that comes again has no second window', () => {
  for (const hours of [0, 24]) {
    device.clock.advanceHours(hours);
    device.actions.startWindow();
    device.play('+++++');
  }
  for (const hours of [-24, 24]) {
    device.clock.advanceHours(hours);
    expect(device.actions.startWindow()).toEqual({screen: 'window-summary'});
  }
});

test('a skill is a look ahead until it is practiced or tested out of', () => {
  const skills = [SKILLS[0], SKILLS[1], legAt(2).skills[0]];
  device.drill(SKILLS[0].id, '+');
  device.passTests(2);
  expect(skills.map(({id}) => isLookAhead(device.climb, id))).toEqual([
    false,
    true,
    false,
  ]);
});
