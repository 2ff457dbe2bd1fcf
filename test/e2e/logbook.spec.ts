import {button, openApp, shownText} from './support/app';
import {expect, test} from './support/fixture';

test('the Logbook says what to do before the first answer', async ({page}) => {
  await openApp(page, {demo: 'Noor'});
  await button(page, 'Logbook').tap();
  await expect(shownText(page, 'Nothing logged yet')).toBeVisible();
  await expect(button(page, 'Continue climb')).toBeVisible();
});

test('the Logbook charts the climb and leads back to what was missed', async ({
  page,
}) => {
  await openApp(page, {demo: 'Mateo', date: '2027-03-01'});
  await button(page, 'Logbook').tap();
  await expect(
    page.getByRole('img', {
      name: /from sea level on Jan \d+ to 3,440 meters on Mar 1/,
    }),
  ).toBeVisible();
  await expect(page.getByRole('main')).toContainText('30days practiced');

  const practiceButtons = button(page, /^Practice: /);
  const findings = await practiceButtons.count();
  expect(findings).toBeGreaterThanOrEqual(3);
  await button(page, /^1 · Foundations/).tap();
  await expect(practiceButtons).toHaveCount(findings + 8);

  await button(page, /^Try again with new numbers/)
    .first()
    .tap();
  await expect(button(page, 'Radio')).toBeVisible();
});
