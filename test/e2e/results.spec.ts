import {workedSolution} from '../../src/climb/work/solution';
import {t} from '../../src/i18n';
import {speakSentence} from '../../src/typeset/sentence';
import {openProblem} from './support/answering';
import {
  addClimber,
  button,
  changeDevice,
  openApp,
  shownText,
} from './support/app';
import {expect, test} from './support/fixture';

test('a test’s result lists every miss, works it out and leads to its skill', async ({
  page,
}) => {
  await openApp(page, {demo: 'Noor'});
  await button(page, 'Route map').tap();
  await button(page, /^Leg 1 /).tap();
  await button(page, /camp test/).tap();

  const missed = await openProblem(page);
  for (let place = 1; place <= 10; place++) {
    await shownText(page, `${place} of 10`).waitFor();
    await button(page, 'Skip').tap();
  }

  await expect(shownText(page, 'Not passed')).toBeVisible();
  await expect(button(page, 'Retake')).toBeVisible();
  await expect(button(page, /^Wrong /)).toHaveCount(10);

  await button(page, /^Wrong /)
    .first()
    .tap();
  await expect(button(page, 'Next miss')).toBeVisible();
  for (const {label} of workedSolution(missed)) {
    await expect(shownText(page, speakSentence(label)).first()).toBeVisible();
  }
  await button(page, 'Practice this skill').tap();
  await button(page, 'Radio').waitFor();
  await expect
    .poll(async () => (await openProblem(page)).origin.skillId)
    .toBe(missed.origin.skillId);
});

test('a patch earned by a test’s last answer waits until the result is left', async ({
  page,
}) => {
  const toast = page.getByTestId('toast');
  await openApp(page, {date: '2027-03-01'});
  await addClimber(page, 'Sam');
  await button(page, 'Route map').tap();
  await button(page, /^Leg 1 /).tap();
  await button(page, /camp test/).tap();

  // The third day makes a streak.
  const days = [1, 1, 1, 1, 1, 1, 1, 1, 2, 3];
  for (const [index, day] of days.entries()) {
    await shownText(page, `${index + 1} of 10`).waitFor();
    await changeDevice(page, {date: `2027-03-0${day}`});
    await button(page, 'Skip').tap();
  }
  await expect(shownText(page, 'Not passed')).toBeVisible();
  await expect(toast).toBeHidden();

  await button(page, 'Retake').tap();
  await expect(toast).toContainText(t('patches.names.streak-3'));
});
