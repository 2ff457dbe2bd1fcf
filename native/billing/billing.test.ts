import {Platform} from 'react-native';
import {billing} from '.';
import {resetShop, shop} from '../../test/standIns/iapLibrary';
import {PRODUCT_ID} from './product';

jest.mock('react-native', () => ({Platform: {OS: 'android'}}));
jest.mock('react-native-iap', () => require('../../test/standIns/iapLibrary'));
jest.useFakeTimers();

const paid = {productId: PRODUCT_ID, purchaseState: 'purchased'};
const pending = {...paid, purchaseState: 'pending'};
const revoked = {...paid, revocationDateIOS: 1_800_000_000_000};
const shared = {...paid, ownershipTypeIOS: 'family_shared'};
const onApproved = jest.fn();

/** Buys, while `onSheet` plays the store's part. */
async function outcomeWhen(onSheet) {
  shop.onSheet = onSheet;
  const outcome = billing.buy().catch(() => 'unreachable');
  await jest.runAllTimersAsync();
  return outcome;
}

beforeEach(() => {
  resetShop();
  billing.onApproved(onApproved.mockClear());
});

describe.each(['ios', 'android'])('on %s', os => {
  beforeEach(() => {
    Platform.OS = os;
  });

  test('the price is the store’s own, or there is none', async () => {
    await expect(billing.getPrice()).resolves.toBe('9,99 €');
    shop.isOnline = false;
    await expect(billing.getPrice()).rejects.toThrow();
  });

  test('a dropped connection is made again, and a refused one rejects', async () => {
    shop.held = [paid];
    await billing.getPrice();
    shop.isConnected = false;
    await expect(billing.checkEntitlement()).resolves.toBe(true);
    shop.accepts = false;
    await expect(billing.checkEntitlement()).rejects.toThrow();
  });

  test('a purchase is reported and acknowledged, not consumed', async () => {
    const outcome = await outcomeWhen(() => {
      setTimeout(() => shop.purchases.send(paid), 50);
    });
    expect(outcome).toBe('purchased');
    expect(shop.finished).toEqual([{purchase: paid, isConsumable: false}]);
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['pending', 'pending'],
    ['network-error', 'unreachable'],
    ['service-disconnected', 'unreachable'],
    ['purchase-error', 'error'],
    ['already-owned', 'error'],
  ])('the error %s, with nothing held, means %s', async (code, outcome) => {
    expect(await outcomeWhen(() => shop.errors.send({code}))).toBe(outcome);
    expect(onApproved).not.toHaveBeenCalled();
  });

  test('buying what is owned succeeds, with an error or with no event', async () => {
    shop.held = [paid];
    const complain = () => shop.errors.send({code: 'already-owned'});
    expect(await outcomeWhen(complain)).toBe('purchased');
    expect(await outcomeWhen(() => {})).toBe('purchased');
  });

  test('a pending purchase opens nothing until it is approved', async () => {
    expect(await outcomeWhen(() => shop.purchases.send(pending))).toBe(
      'pending',
    );
    shop.purchases.send({...paid, productId: 'other'});
    shop.purchases.send(revoked);
    expect(onApproved).not.toHaveBeenCalled();
    expect(shop.finished).toEqual([]);

    shop.purchases.send(paid);
    expect(onApproved).toHaveBeenCalledTimes(1);
  });

  test('an offline owner stays one, and is acknowledged at a later check', async () => {
    Object.assign(shop, {held: [paid], isOnline: false});
    await expect(billing.checkEntitlement()).resolves.toBe(true);
    shop.isOnline = true;
    await billing.checkEntitlement();
    expect(shop.finished).toHaveLength(1);
  });

  test('an empty answer offline locks nobody out', async () => {
    shop.isOnline = false;
    await expect(billing.checkEntitlement()).rejects.toThrow();
  });

  test.each([
    ['none', [pending]],
    ['owned', [paid]],
  ])('restore finds %s', async (ownership, held) => {
    shop.held = held;
    await expect(billing.restore()).resolves.toBe(ownership);
  });
});

describe('the App Store', () => {
  beforeEach(() => {
    Platform.OS = 'ios';
  });

  test('locks only on a refund that no purchase follows', async () => {
    await expect(billing.checkEntitlement()).rejects.toThrow();
    shop.history = [revoked];
    await expect(billing.checkEntitlement()).resolves.toBe(false);
    shop.history = [revoked, paid];
    await expect(billing.checkEntitlement()).resolves.toBe(true);
  });

  test('restores a family’s purchase, unless its sign-in is closed or fails', async () => {
    shop.held = [shared];
    await expect(billing.restore()).resolves.toBe('family-shared');
    shop.syncError = 'user-cancelled';
    await expect(billing.restore()).resolves.toBe('cancelled');
    shop.syncError = 'network-error';
    await expect(billing.restore()).rejects.toThrow();
  });

  test('a price error, before or during a purchase, does not decide it', async () => {
    shop.errors.send({code: 'query-product'});
    expect(await outcomeWhen(() => {})).toBe('error');

    const outcome = await outcomeWhen(async () => {
      shop.errors.send({code: 'query-product'});
      await new Promise(resolve => setTimeout(resolve, 60_000));
      shop.purchases.send(paid);
    });
    expect(outcome).toBe('purchased');
  });
});

test('Play shares with no family, and locks when it is online and lists nothing', async () => {
  Platform.OS = 'android';
  expect(billing.sharesWithFamily).toBe(false);
  await expect(billing.checkEntitlement()).resolves.toBe(false);
});
