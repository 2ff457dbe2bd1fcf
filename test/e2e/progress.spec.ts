import {LEGS} from '../../src/course/route';
import {answer, openProblem} from './support/answering';
import {button, openApp, shownText} from './support/app';
import {audit} from './support/audit';
import {expect, test} from './support/fixture';

const [firstLeg] = LEGS;
const [firstSkill, secondSkill] = firstLeg.skills;

test.use({reducedMotion: 'reduce'});

async function answerRight(page, count) {
  for (let done = 0; done < count; done++) {
    await answer(page, await openProblem(page));
    await button(page, 'Next').tap();
  }
}

async function miss(page, count) {
  for (let done = 0; done < count; done++) {
    await openProblem(page);
    await page.keyboard.type('987\n');
    await button(page, 'Show me how').tap();
    await button(page, 'Next').tap();
  }
}

test('eight right of ten master a skill, and the next one becomes new', async ({
  page,
}) => {
  await openApp(page, {skill: firstSkill.id});
  await miss(page, 2);
  await answerRight(page, 8);

  await expect(page.getByRole('listitem')).toHaveText([
    `${firstSkill.title}Mastered`,
    `${secondSkill.title}New`,
  ]);
  await audit(page, 'a mastered skill');
});

test('three misses in a row bring an offer of the lesson', async ({page}) => {
  await openApp(page, {skill: firstSkill.id});
  await miss(page, 3);
  await expect(button(page, 'See the lesson')).toBeVisible();

  await button(page, 'Keep practicing').tap();
  await expect(button(page, 'Check')).toBeVisible();
});

/** The app's own files come from the disk, as they do on a phone. */
async function turnNetworkOff(context) {
  await context.route(/^http:\/\/localhost/, route => {
    const {pathname} = new URL(route.request().url());
    const file = pathname === '/' ? '/index.html' : pathname;
    return route.fulfill({path: `out/preview${file}`});
  });
  await context.setOffline(true);
}

test('a camp test passed offline is saved, and the camp shows as reached', async ({
  page,
  context,
}) => {
  await turnNetworkOff(context);
  await openApp(page, {demo: 'Noor'});
  expect(await page.evaluate(() => navigator.onLine)).toBe(false);
  await button(page, 'Route map').tap();
  await button(page, new RegExp(firstLeg.title)).tap();
  await button(page, /camp test/).tap();
  await expect(shownText(page, '1 of 10')).toBeVisible();
  await expect(button(page, 'Radio')).toBeHidden();

  await button(page, 'Skip').tap();
  await expect(shownText(page, '2 of 10')).toBeVisible();
  await button(page, 'Skip').tap();
  await expect(shownText(page, '3 of 10')).toBeVisible();
  await answerRight(page, 8);
  await expect(shownText(page, 'Camp reached')).toBeVisible();
  await audit(page, 'a camp reached');

  await openApp(page, {climber: 'Noor'});
  await button(page, 'Route map').tap();
  await expect(
    page.getByRole('img', {name: '1 of 12 camps reached', exact: true}),
  ).toBeVisible();
});
