import {workedSolution} from '../../src/climb/work/solution';
import {legAt, skillById} from '../../src/course/route';
import {speakSentence} from '../../src/typeset/sentence';
import {answer, openProblem} from './support/answering';
import {button, openApp, shownText} from './support/app';
import {expect, test} from './support/fixture';

test('a passed test arrives at camp, and its miss can be gone over and practiced', async ({
  page,
}) => {
  await openApp(page, {demo: 'Noor'});
  await button(page, 'Route map').tap();
  await button(page, /^Leg 1 /).tap();
  await button(page, /camp test/).tap();

  const missed = await openProblem(page);
  await button(page, 'Skip').tap();
  for (let place = 1; place < 10; place++) {
    await answer(page, await openProblem(page));
    await button(page, 'Next').tap();
  }

  await expect(page.getByRole('heading', {name: 'Camp reached'})).toBeVisible();
  await expect(shownText(page, legAt(1).campFact)).toBeVisible();
  await expect(button(page, 'On to Lukla')).toBeVisible();
  await expect(button(page, /^Right /)).toHaveCount(9);

  await button(page, /^Wrong /).tap();
  for (const {label} of workedSolution(missed)) {
    await expect(shownText(page, speakSentence(label)).first()).toBeVisible();
  }
  await button(page, 'Practice this skill').tap();
  await button(page, 'Radio').waitFor();
  await expect(
    shownText(page, skillById(missed.origin.skillId).title),
  ).toBeVisible();
});
