import {
  answer,
  answerField,
  openProblem,
  tapKeys,
  workLine,
} from './support/answering';
import {button, openApp, shownText} from './support/app';
import {expect, test} from './support/fixture';

async function openHomework(page, purchase) {
  await openApp(page, {demo: 'Noor', purchase});
  await button(page, /Homework/).tap();
  await button(page, 'Your problem: empty').waitFor();
}

test('a typed problem is worked with moves, and earns no altitude', async ({
  page,
}) => {
  await openHomework(page, 'none');
  await tapKeys(page, '3x - 5 = 16', {letters: ['x'], extraKeys: []});
  await button(page, 'Work on it').tap();
  await button(page, 'Add 5 to both sides').tap();
  await expect(workLine(page, '3x = 21')).toBeVisible();

  await answer(page, await openProblem(page));
  await expect(answerField(page)).toHaveAccessibleName(
    'Your answer: x equals 7. Correct',
  );
  await button(page, 'Next').tap();
  await button(page, 'Back').tap();
  await expect(shownText(page, /^0\s?m$/).first()).toBeVisible();
});

test('a locked topic names its leg, and what was typed is not dropped unasked', async ({
  page,
}) => {
  await openHomework(page, 'none');
  await page.keyboard.type('x + y = 5, x - y = 1\n');
  await expect(shownText(page, /taught in leg 7/)).toBeVisible();
  await expect(button(page, 'See the unlock')).toBeVisible();

  await button(page, 'Back').tap();
  await button(page, 'Keep typing').tap();
  await expect(button(page, /^Your problem: x plus y/)).toBeVisible();
});

test('a formula asks which letter to solve for', async ({page}) => {
  await openHomework(page, 'owned');
  await tapKeys(page, 'd = rt', {letters: ['x'], extraKeys: []});
  await button(page, 'Work on it').tap();
  await button(page, 'Solve for t').tap();

  await answer(page, await openProblem(page));
  await expect(answerField(page)).toHaveAccessibleName(/Correct/);
});
