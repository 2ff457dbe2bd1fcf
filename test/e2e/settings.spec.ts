import type {Page} from '@playwright/test';
import type {Shortcuts} from '../../dev/shortcuts';
import {button, changeDevice, openApp, shownText} from './support/app';
import {expect, test} from './support/fixture';

const toggle = (page: Page, name: string) => page.getByRole('switch', {name});

async function openSettings(page: Page, shortcuts: Shortcuts = {}) {
  await openApp(page, {demo: 'Noor', purchase: 'none', ...shortcuts});
  await button(page, 'Settings').tap();
}

test('sound, the reminder and the appearance outlast a relaunch', async ({
  page,
}) => {
  await openSettings(page);
  await toggle(page, 'Sound').tap();
  await toggle(page, 'Daily reminder').tap();
  await button(page, 'Reminder time 4:30 PM').tap();
  await page.getByRole('textbox', {name: 'Reminder time'}).fill('00:05');
  await button(page, 'Save').tap();
  await button(page, /^Appearance/).tap();
  await page.getByRole('radio', {name: 'Dark'}).tap();
  await button(page, 'Done').tap();

  await page.reload();
  await button(page, 'Settings').tap();
  await expect(toggle(page, 'Sound')).not.toBeChecked();
  await expect(toggle(page, 'Daily reminder')).toBeChecked();
  await expect(button(page, 'Reminder time 12:05 AM')).toBeVisible();
  await expect(shownText(page, 'Sound')).toHaveCSS(
    'color',
    'rgb(244, 242, 255)',
  );
});

test.describe('on a 24-hour device', () => {
  test.use({locale: 'de-DE'});

  test('a refused reminder turns off and says so, until it is allowed', async ({
    page,
  }) => {
    await openSettings(page, {reminders: 'will-refuse'});
    await expect(button(page, 'Reminder time 16:30')).toBeVisible();
    const reminder = toggle(page, 'Daily reminder');
    const blocked = shownText(page, /^Notifications are blocked/);
    await reminder.tap();
    await expect(blocked).toBeVisible();
    await expect(reminder).not.toBeChecked();

    await button(page, 'Open device settings').tap();
    await expect(blocked).toBeHidden();
    await reminder.tap();
    await expect(reminder).toBeChecked();
  });
});

test('Settings restores a purchase, and leads to the licenses and the climbers', async ({
  page,
}) => {
  await openSettings(page);
  await changeDevice(page, {purchase: 'owned', store: 'unreachable'});
  await button(page, 'Restore purchase').tap();
  await expect(
    shownText(page, 'Store unreachable, try again later.'),
  ).toBeVisible();
  await changeDevice(page, {store: 'reachable'});
  await button(page, 'Restore purchase').tap();
  await expect(shownText(page, 'Purchase restored.')).toBeVisible();
  await expect(shownText(page, 'All twelve legs are open')).toBeVisible();

  await button(page, 'Credits').tap();
  await button(page, /^Fredoka/).tap();
  await expect(shownText(page, /The Fredoka Project Authors/)).toBeVisible();
  await button(page, 'Back').tap();
  await button(page, 'Manage climbers').tap();
  await expect(button(page, 'Add climber')).toBeVisible();
});

test('a move plays its sound', async ({page}) => {
  await page.addInitScript(() => {
    AudioBufferSourceNode.prototype.start = function () {
      document.body.dataset.playedSeconds = this.buffer.duration;
    };
  });
  await openApp(page, {example: 'equation'});
  await button(page, 'Subtract 3 from both sides').tap();
  await expect(page.locator('body')).toHaveAttribute(
    'data-played-seconds',
    /[1-9]/,
  );
});

test('motion stops as soon as the device asks for less', async ({page}) => {
  const looping = () =>
    page.evaluate(() =>
      document
        .getAnimations()
        .some(({effect}) => effect.getTiming().iterations === Infinity),
    );
  await openApp(page, {demo: 'Sam'});
  await button(page, 'Route map').tap();
  await expect.poll(looping).toBe(true);

  await page.emulateMedia({reducedMotion: 'reduce'});
  await expect.poll(looping).toBe(false);
});
