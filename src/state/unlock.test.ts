import {deviceWithSam} from '../../test/store/device';

let device;

beforeEach(async () => {
  device = await deviceWithSam();
});

async function isUnlockedOffline() {
  device.billing.change({isUnreachable: true});
  await device.relaunch();
  return device.state.isUnlocked;
}

test.each([
  ['purchased', true],
  ['cancelled', false],
  ['pending', false],
  ['error', false],
])(
  'after a purchase that ends as %s, unlocked is %s',
  async (outcome, isUnlocked) => {
    device.billing.change({outcomes: [outcome]});
    expect(await device.actions.buy()).toBe(outcome);
    expect(await isUnlockedOffline()).toBe(isUnlocked);
  },
);

test.each([
  ['owned', true],
  ['family-shared', true],
  ['none', false],
])(
  'after a restore that finds %s, unlocked is %s',
  async (ownership, isUnlocked) => {
    device.billing.change({ownership});
    expect(await device.actions.restore()).toBe(ownership);
    expect(await isUnlockedOffline()).toBe(isUnlocked);
  },
);

test('an unreachable store gives no price and sells nothing', async () => {
  expect(await device.actions.fetchPrice()).toBe('$9.99');
  device.billing.change({isUnreachable: true});
  expect(await device.actions.fetchPrice()).toBeUndefined();
  expect(await device.actions.buy()).toBe('unreachable');
  expect(await device.actions.restore()).toBe('unreachable');
});

test('an approval unlocks at once while the app is open', () => {
  device.actions.watchApprovals();
  device.billing.approve();
  expect(device.state.isUnlocked).toBe(true);
});

test('the launch finds an approval, and the foreground a refund', async () => {
  device.billing.approve();
  await device.relaunch();
  expect(device.state.isUnlocked).toBe(true);
  await device.refund();
  expect(await isUnlockedOffline()).toBe(false);
});

test('a store that never answers does not hold up the launch', async () => {
  device.billing.checkEntitlement = () => new Promise(() => {});
  await device.relaunch();
  expect(device.state.status).toBe('ready');
});

test('a slow check from before a purchase does not undo it', async () => {
  device.billing.change({delayMs: 5});
  const slowCheck = device.actions.enterForeground();
  device.billing.change({delayMs: 0});
  await device.actions.buy();
  await slowCheck;
  expect(device.state.isUnlocked).toBe(true);
});
