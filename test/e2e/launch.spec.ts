import {
  addClimber,
  button,
  changeDevice,
  openApp,
  shownText,
} from './support/app';
import {audit} from './support/audit';
import {expect, test} from './support/fixture';

test('a failed write is shown and made good, and a failed read offers a retry', async ({
  page,
}) => {
  await openApp(page, {storage: 'failing-writes'});
  await addClimber(page, 'Sam');
  await expect(shownText(page, /isn’t saved yet/)).toBeVisible();
  await changeDevice(page, {storage: 'working'});
  await expect(shownText(page, /isn’t saved yet/)).toBeHidden();

  await openApp(page, {storage: 'failing-reads'});
  await expect(page.getByRole('button')).toHaveText(['Try again']);
  await changeDevice(page, {storage: 'working'});
  await button(page, 'Try again').tap();
  await expect(button(page, 'Sam, switch climber')).toBeVisible();
});

test('a screen that throws offers a way Home and is not restored', async ({
  page,
  faults,
}) => {
  await page.addInitScript(() => {
    navigator.wakeLock.request = () => {
      throw new Error('Broken on purpose');
    };
  });
  await openApp(page, {example: 'equation'});
  await expect(button(page, 'Go Home')).toBeVisible();
  await audit(page, 'a crashed screen');
  await page.reload();
  await expect(button(page, 'Continue climb')).toBeVisible();

  await button(page, /^Weather Window/).tap();
  await button(page, 'Go Home').tap();
  await expect(button(page, 'Continue climb')).toBeVisible();

  for (const fault of faults.splice(0)) {
    expect(fault).toContain('Broken on purpose');
  }
});

test('Home follows the date while the app is open', async ({page}) => {
  await openApp(page, {demo: 'Sam', date: '2027-03-01'});
  await expect(shownText(page, '12-day streak')).toBeVisible();
  await changeDevice(page, {date: '2027-03-03'});
  await expect(shownText(page, '0-day streak')).toBeVisible();
});
