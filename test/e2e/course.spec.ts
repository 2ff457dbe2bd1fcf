import {TIERS} from '../../src/course/problem';
import {LEGS} from '../../src/course/route';
import {answer, openProblem} from './support/answering';
import {button, openApp, shownText} from './support/app';
import {expect, test} from './support/fixture';

test.use({viewport: {width: 360, height: 640}, reducedMotion: 'reduce'});

for (const leg of LEGS) {
  test(`every skill of leg ${leg.index} is answered on a small phone`, async ({
    page,
  }) => {
    for (const [index, skill] of leg.skills.entries()) {
      await test.step(skill.id, async () => {
        const tier = TIERS[(leg.index + index) % TIERS.length];
        await openApp(page, {skill: skill.id, tier, seed: index});
        await answer(page, await openProblem(page));
        await expect(shownText(page, 'Correct').first()).toBeVisible();
        await expect(button(page, 'Next')).toBeInViewport();
      });
    }
  });
}
