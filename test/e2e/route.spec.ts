import {button, changeDevice, openApp, shownText} from './support/app';
import {expect, test} from './support/fixture';

test('the route map opens at the current leg and shows tests and locks', async ({
  page,
}) => {
  await openApp(page, {demo: 'Sam', purchase: 'none'});
  await button(page, 'Route map').tap();

  const current = button(page, /^Leg 3 .*You are here.*2 of 8 skills mastered/);
  await expect(current).toBeInViewport({ratio: 1});
  await expect(button(page, /^Leg \d+ /)).toHaveCount(12);
  await expect(button(page, /^Leg \d+ .*Locked/)).toHaveCount(9);
  await expect(button(page, /Camp reached.*Test \d+\/10/)).toHaveCount(2);
  await expect(button(page, /^Final test/)).toBeDisabled();

  await current.tap();
  await expect(shownText(page, 'Mastered')).toHaveCount(2);
  await expect(shownText(page, 'Learning · 3 more to master')).toBeVisible();
  await button(page, /^Leg 3 camp test/).tap();
  await expect(button(page, 'Skip')).toBeVisible();
});

test('the route map holds only the scenes near the screen', async ({page}) => {
  const scene = (leg: string) => page.locator(`img[src*="scene-${leg}"]`);
  await openApp(page, {demo: 'Noor'});
  await button(page, 'Route map').tap();
  await expect(scene('01')).toHaveCount(1);

  await button(page, /^Leg 12 /).scrollIntoViewIfNeeded();
  await expect(scene('12')).toHaveCount(1);
  await expect(scene('01')).toHaveCount(0);
});

for (const climber of ['Noor', 'Priya', 'Kenji']) {
  test(`the route map keeps ${climber} in view when the phone is turned`, async ({
    page,
  }) => {
    await openApp(page, {demo: climber});
    await button(page, 'Route map').tap();
    const here = button(page, /You are here/);
    await expect(here).toBeInViewport({ratio: 1});

    await page.setViewportSize({width: 844, height: 390});
    await expect(here).toBeInViewport({ratio: 1});
    await page.setViewportSize({width: 390, height: 844});
    await expect(here).toBeInViewport({ratio: 1});
  });
}

test('after a refund, a leg that holds progress can only be looked at', async ({
  page,
}) => {
  await openApp(page, {demo: 'Priya'});
  await button(page, 'Route map').tap();
  await button(page, /^Leg 8 /).tap();
  await expect(button(page, /camp test/)).toBeEnabled();

  await changeDevice(page, {purchase: 'none'});
  await expect(page.getByRole('button', {disabled: false})).toHaveText([
    '',
    'Unlock legs 4 to 12',
  ]);
  await expect(shownText(page, 'Mastered')).toHaveCount(2);
});
