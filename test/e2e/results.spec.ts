import {workedSolution} from '../../src/climb/work/solution';
import {speakSentence} from '../../src/typeset/sentence';
import {openProblem} from './support/answering';
import {button, openApp, shownText} from './support/app';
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
