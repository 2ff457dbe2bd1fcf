import type {Page} from '@playwright/test';
import type {Shortcuts} from '../../dev/shortcuts';
import {button, changeDevice, openApp, shownText} from './support/app';
import {expect, test} from './support/fixture';

const UNREACHABLE = 'Store unreachable, try again later.';

const buyButton = (page: Page) => button(page, 'Buy once for $9.99');
const lockedLegs = (page: Page) => button(page, /^Leg \d+ .*Locked/);

async function openUnlock(page: Page, shortcuts: Shortcuts = {}) {
  await openApp(page, {demo: 'Mateo', purchase: 'none', ...shortcuts});
  await button(page, 'Unlock legs 4 to 12').tap();
}

async function expectOpenMap(page: Page) {
  await expect(button(page, /^Leg \d+ /)).toHaveCount(12);
  await expect(lockedLegs(page)).toHaveCount(0);
}

test('one purchase opens legs 4 to 12 for every climber, even offline', async ({
  page,
}) => {
  await openApp(page, {demo: 'Sam,Noor', climber: 'Sam', purchase: 'none'});
  await button(page, 'Route map').tap();
  await expect(lockedLegs(page)).toHaveCount(9);
  await button(page, /^Leg 4 /).tap();
  await expect(shownText(page, 'Shareable with your family')).toBeVisible();
  await buyButton(page).tap();
  await expect(shownText(page, 'Purchase complete. Thank you!')).toBeVisible();
  await expectOpenMap(page);

  await changeDevice(page, {store: 'unreachable'});
  await page.reload();
  await button(page, 'Sam, switch climber').tap();
  await button(page, /^Noor/).tap();
  await button(page, 'Route map').tap();
  await expectOpenMap(page);
  await button(page, /^Leg 12 /).tap();
  await expect(button(page, /camp test/)).toBeEnabled();
});

test('a purchase can fail, be cancelled, or wait and be approved later', async ({
  page,
}) => {
  await openUnlock(page, {buy: 'error'});
  await buyButton(page).waitFor();
  const untouched = await page.locator('#app').textContent();
  await buyButton(page).tap();
  await expect(
    shownText(page, /^The purchase didn’t go through/),
  ).toBeVisible();

  await changeDevice(page, {buy: 'cancelled'});
  await buyButton(page).tap();
  await expect(page.locator('#app')).toHaveText(untouched);

  await changeDevice(page, {buy: 'pending'});
  await buyButton(page).tap();
  await expect(shownText(page, 'Waiting for approval.')).toBeVisible();
  await changeDevice(page, {approve: ''});
  await expectOpenMap(page);
});

test('a store that is unreachable or slow says so, and can be tried again', async ({
  page,
}) => {
  await openUnlock(page);
  await buyButton(page).waitFor();
  await changeDevice(page, {store: 'unreachable'});
  await buyButton(page).tap();
  await expect(shownText(page, UNREACHABLE)).toBeVisible();

  await button(page, 'Close').tap();
  await button(page, 'Unlock legs 4 to 12').tap();
  await expect(shownText(page, UNREACHABLE)).toBeVisible();
  await expect(buyButton(page)).toBeHidden();

  await changeDevice(page, {store: 'slow'});
  await page.clock.pauseAt(Date.now() + 60_000);
  await button(page, 'Try again').tap();
  await page.clock.fastForward(3000);
  await expect(shownText(page, 'Still waiting for the store.')).toBeVisible();
  await expect(button(page, 'Getting the price…')).toBeDisabled();
  await page.clock.fastForward(3000);
  await expect(buyButton(page)).toBeEnabled();
});

test('Restore finds nothing, and then what the family shared', async ({
  page,
}) => {
  await openUnlock(page);
  await button(page, 'Restore purchase').tap();
  await expect(shownText(page, /^No purchase found/)).toBeVisible();

  // With the clock stopped, the app's own slow check cannot get there first.
  await page.clock.pauseAt(Date.now() + 60_000);
  await changeDevice(page, {purchase: 'family-shared', store: 'slow'});
  await button(page, 'Restore purchase').tap();
  await page.clock.fastForward(5000);
  await expect(shownText(page, /^Your family shared/)).toBeVisible();
  await button(page, 'See the Route map').tap();
  await page.clock.resume();
  await expectOpenMap(page);
});

test('a refund leaves a leg read-only, and buying again brings it all back', async ({
  page,
}) => {
  await openApp(page, {demo: 'Priya'});
  await changeDevice(page, {purchase: 'none'});
  await button(page, 'Route map').tap();
  await button(page, /^Leg 8 .*Locked/).tap();
  await expect(shownText(page, /^This leg is locked/)).toBeVisible();
  await button(page, 'Unlock legs 4 to 12').tap();
  await expect(shownText(page, /All your progress is kept/)).toBeVisible();

  await buyButton(page).tap();
  await expectOpenMap(page);
  await expect(
    button(page, /^Leg 8 .*You are here.*2 of 8 skills/),
  ).toBeVisible();
});
