import type {Browser, Page} from '@playwright/test';
import {answer, openProblem} from './support/answering';
import {button, openApp, shownText} from './support/app';
import {audit} from './support/audit';
import {expect, test, watchForFaults} from './support/fixture';

const PLACES = [1, 2, 3, 4, 5];

const CLIMBER_ON_LEG_2 = 'Maximiliana Wolfeschlegelstein';

const windowCard = (page: Page) => button(page, /^Weather Window/);

/** Answers today's five, and returns each problem with what the screen said. */
async function playWindow(page: Page) {
  const seen = [];
  await windowCard(page).tap();
  for (const place of PLACES) {
    await shownText(page, `${place} of 5`).waitFor();
    const problem = await openProblem(page);
    const math = await page
      .getByRole('math')
      .evaluateAll(lines => lines.map(line => line.ariaLabel));
    seen.push({problem, math});
    await answer(page, problem);
    await button(page, 'Next').tap();
  }
  return seen;
}

async function windowOn(browser: Browser, {time, ...device}) {
  const context = await browser.newContext(device);
  const faults = watchForFaults(context);
  const page = await context.newPage();
  await page.clock.setSystemTime(time);
  await openApp(page, {demo: CLIMBER_ON_LEG_2});
  const seen = await playWindow(page);
  await context.close();
  expect(faults).toEqual([]);
  return seen;
}

test('two devices on the same leg and date get the same five problems', async ({
  browser,
}) => {
  // Both are March 10 on the spot, though they are 42 hours apart.
  const [auckland, honolulu] = await Promise.all([
    windowOn(browser, {
      timezoneId: 'Pacific/Auckland',
      locale: 'de-DE',
      time: '2027-03-10T02:00+13:00',
    }),
    windowOn(browser, {
      timezoneId: 'Pacific/Honolulu',
      locale: 'ar-EG',
      time: '2027-03-10T21:00-10:00',
    }),
  ]);
  expect(auckland).toHaveLength(5);
  expect(honolulu).toEqual(auckland);
});

test.describe('in Kathmandu', () => {
  test.use({timezoneId: 'Asia/Kathmandu', reducedMotion: 'reduce'});

  test('a finished window shows its summary until local midnight', async ({
    page,
  }) => {
    await page.clock.setSystemTime('2027-03-10T23:00+05:45');
    await openApp(page, {demo: 'Noor'});
    const [first] = await playWindow(page);
    await expect(shownText(page, 'Today’s five, done')).toBeVisible();
    await expect(button(page, /^Right /)).toHaveCount(5);
    await audit(page, 'a finished window');

    await button(page, 'Close').tap();
    await expect(windowCard(page)).toContainText('done, 5 right');
    await windowCard(page).tap();
    await expect(
      shownText(page, 'The next window opens at midnight'),
    ).toBeVisible();
    await button(page, 'Close').tap();

    await page.clock.setSystemTime('2027-03-10T23:59:59+05:45');
    await expect(windowCard(page)).toContainText('not done yet');
    await windowCard(page).tap();
    await shownText(page, '1 of 5').waitFor();
    expect(await openProblem(page)).not.toEqual(first.problem);
  });
});
