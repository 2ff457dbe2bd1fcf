import {fireEvent, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {writeOpenProblem} from '../../dev/demo/openProblem';
import {EXAMPLE_EQUATION} from '../../dev/exampleProblems';
import {FINAL_TEST} from '../../src/climb/sets/tests';
import {LEGS} from '../../src/course/route';
import {deviceWithSam, TestDevice} from '../store/device';
import {buttons, launch, pressBack, tap} from './phone';

jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

// Ids seed the problems, and a problem decides whether Back first closes a keypad.
let mockIdCount = 0;
jest.mock('uuid', () => ({v4: () => `phone-${mockIdCount++}`}));

const HOME = /switch climber$/;

beforeEach(() => {
  mockIdCount = 0;
  jest.useFakeTimers({doNotFake: ['setImmediate', 'nextTick']});
  jest.spyOn(console, 'error');
  jest.spyOn(console, 'warn');
  Dimensions.set({window: {width: 390, height: 844, scale: 3, fontScale: 1}});
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});

/** Back takes the first button out of view, and brings the second into it. */
async function expectBack(from, to) {
  expect(buttons(from)).not.toHaveLength(0);
  await pressBack();
  expect(buttons(from)).toHaveLength(0);
  expect(buttons(to)).not.toHaveLength(0);
}

async function launchOnEquation() {
  const device = new TestDevice();
  await writeOpenProblem(device.storage, device.clock, EXAMPLE_EQUATION);
  return launch(device);
}

test('Back retraces the way to each screen, and leaves the app from Home', async () => {
  const phone = await launch(new TestDevice());
  await tap('Add climber');
  await expectBack('Save', 'Add climber');
  await tap('Add climber');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Sam');
  await tap('Save', 'Continue climb');
  await expectBack('Show first step', HOME);

  await tap('Route map', /^Leg 1 ·/, /camp test/);
  await expectBack('Skip', /camp test/);
  await expectBack(/camp test/, /^Leg 1 ·/);
  await expectBack(/^Leg 1 ·/, HOME);

  for (const link of ['Logbook', 'Patches', /Homework/]) {
    await tap(link);
    await expectBack('Back', HOME);
  }

  await tap('Settings', /^Appearance/);
  await expectBack('Done', 'Credits');
  await tap('Unlock legs 4 to 12');
  await expectBack(/^Buy once/, 'Credits');
  await tap('Credits');
  await expectBack(/^Fredoka/, 'Credits');
  await tap('Manage climbers', 'Rename or delete Sam', 'Delete');
  await expectBack('Delete for good', 'Rename or delete Sam');
  await expectBack('Add climber', 'Credits');
  await expectBack('Credits', HOME);

  expect(phone.hasLeftApp).toBe(false);
  await pressBack();
  expect(phone.hasLeftApp).toBe(true);
});

test('Back closes what lies over a problem before it leaves the problem', async () => {
  await launchOnEquation();
  for (const [opener, closer] of [
    ['Radio', 'Put the Radio away'],
    ['Why?', 'Open the lesson'],
    ['Scratchpad', 'Close scratchpad'],
    ['Write your own line', 'Cancel'],
  ]) {
    await tap(opener);
    await expectBack(closer, opener);
  }
  await tap(/^Your answer/);
  await expectBack('7', 'Write your own line');
  await expectBack('Check', HOME);
});

test('Back asks before it drops typed homework', async () => {
  await launch(await deviceWithSam());
  await tap(/Homework/, '7');
  await pressBack();
  await expectBack('Keep typing', 'Your problem: 7');
});

test('Back from a result never leads into the finished work', async () => {
  const device = await deviceWithSam({isUnlocked: true});
  device.passTests(...LEGS.map(leg => leg.index), FINAL_TEST);
  device.actions.startWindow();
  device.play('++++-');
  device.actions.startTest(1);
  device.play('+'.repeat(9));
  await launch(device);

  await tap('Skip', /^Wrong/);
  await expectBack('Practice this skill', /^Wrong/);
  await expectBack(/^Wrong/, HOME);
  await tap(/^Weather Window/);
  await expectBack(/^Wrong/, HOME);
  await tap('See your certificate');
  await expectBack('Save image', HOME);
});

test('the display stays on only while a problem is in front', async () => {
  const phone = await launchOnEquation();
  expect(phone.isAwake).toBe(true);
  await tap('Why?', 'Open the lesson');
  expect(phone.isAwake).toBe(false);
  await pressBack();
  expect(phone.isAwake).toBe(true);
  await tap('Close');
  expect(phone.isAwake).toBe(false);
});

test('a screen reader hears each line, hint and verdict once', async () => {
  const phone = await launchOnEquation();
  await tap('Subtract 3 from both sides', 'Undo the last move', 'Radio');
  await tap(/^Your answer/, '5', 'Check');
  await tap(/^Your answer/, 'Delete', '4', 'Check');
  expect(phone.heard).toEqual([
    'Solve for x. 2 x plus 3 equals 11.',
    'Subtract 3 from both sides. 2 x equals 8.',
    'Move undone. 2 x plus 3 equals 11.',
    expect.stringMatching(/\bx\b/),
    expect.stringMatching(/^Not yet\./),
    expect.stringMatching(/^Correct\./),
  ]);
});
