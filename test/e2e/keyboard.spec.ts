import type {Locator, Page} from '@playwright/test';
import {pressesFor} from '../drawing/presses';
import {answerField, openProblem, workLine} from './support/answering';
import {button, openApp, shownText} from './support/app';
import {expect, test} from './support/fixture';

const MOST_TAB_STOPS = 60;

test.use({hasTouch: false, reducedMotion: 'reduce'});

const hasFocus = (control: Locator) =>
  control.evaluate(element => element === document.activeElement);

/** Tabs toward a control until it has the focus, and presses a key on it. */
async function choose(control: Locator, key = 'Enter') {
  const {keyboard} = control.page();
  const isAhead = await control.evaluate(
    element =>
      document.activeElement.compareDocumentPosition(element) &
      Node.DOCUMENT_POSITION_FOLLOWING,
  );
  for (let stop = 0; !(await hasFocus(control)); stop++) {
    expect(stop).toBeLessThan(MOST_TAB_STOPS);
    await keyboard.press(isAhead ? 'Tab' : 'Shift+Tab');
  }
  await expect(control).toHaveCSS('outline-style', 'solid');
  await keyboard.press(key);
}

function expectToHear(page: Page, words: string | RegExp) {
  return expect(page.locator('#announcements').getByText(words)).toHaveCount(1);
}

test('from a fresh install to practice, the focus is never lost', async ({
  page,
}) => {
  await openApp(page);
  await choose(button(page, 'Add climber'));
  await expect(page.getByRole('textbox', {name: 'Name'})).toBeFocused();
  await page.keyboard.type('Sam\n');
  await expect(page.getByRole('heading', {name: '0 m'})).toBeFocused();

  await choose(button(page, 'Settings'));
  await expect(page.getByRole('heading', {name: 'Settings'})).toBeFocused();
  await choose(page.getByRole('switch', {name: 'Sound'}), 'Space');
  await expect(page.getByRole('switch', {name: 'Sound'})).not.toBeChecked();
  await choose(button(page, /^Appearance/));
  await choose(button(page, 'Done'));
  await expect(button(page, /^Appearance/)).toBeFocused();
  await choose(button(page, 'Back'));
  await expect(button(page, 'Settings')).toBeFocused();

  await choose(button(page, 'Continue climb'));
  await choose(button(page, 'Show first step'), 'Space');
  await choose(button(page, 'Back a step'));
  await choose(button(page, 'Skip'));
  const {expected} = await openProblem(page);
  await expect(answerField(page)).toHaveCSS('outline-style', 'solid');
  await page.keyboard.type(`${expected.answer}\n`);
  await expectToHear(page, /^Correct/);
});

test('moves, their questions, own lines and the scratchpad take keys', async ({
  page,
}) => {
  await openApp(page, {demo: 'Noor'});
  await choose(button(page, /Homework/));
  await button(page, 'Your problem: empty').waitFor();
  await page.keyboard.type('-2x + 3 < 11\n');

  await choose(button(page, 'Scratchpad'));
  await choose(button(page, 'Close scratchpad'));
  await choose(button(page, 'Write your own line'));
  await page.keyboard.type('-2x < 8\n');
  await expectToHear(page, /own line.* negative 2 x is less than 8/i);

  await choose(button(page, 'Divide both sides by negative 2'));
  await choose(button(page, 'Flip it'));
  await expect(workLine(page, '-2x < 8')).toBeVisible();
  await expectToHear(page, /^Divide both sides.* is greater than/);
  await page.keyboard.type('x > -4\n');
  await expectToHear(page, /^Correct/);
});

test('Space and the arrows pick among options', async ({page}) => {
  await openApp(page, {skill: 'identify-functions', tier: 'hard', seed: 1});
  const {expected} = await openProblem(page);
  const right = page.getByRole('radio').nth(expected.rightIndex);
  await choose(right, 'Space');
  await expect(right).toBeChecked();
  await page.keyboard.press('ArrowRight');
  await expect(right).not.toBeChecked();
  await page.keyboard.press('ArrowLeft');

  await choose(button(page, 'Scratchpad'));
  await choose(button(page, 'Close scratchpad'));
  await expect(page.getByRole('radio').first()).toHaveCSS(
    'outline-style',
    'solid',
  );
  await choose(button(page, 'Check'));
  await expectToHear(page, /^Correct/);
  await expect(button(page, 'Next')).toHaveCSS('outline-style', 'solid');
});

test('a test leads by keys to its result, a review and back', async ({
  page,
}) => {
  await openApp(page, {demo: 'Noor'});
  await choose(button(page, 'Route map'));
  await choose(button(page, /^Leg 1 /));
  await choose(button(page, /camp test/));
  for (let place = 1; place <= 10; place++) {
    await shownText(page, `${place} of 10`).waitFor();
    await (place === 1
      ? choose(button(page, 'Skip'))
      : button(page, 'Skip').press('Enter'));
  }
  await expect(
    page.getByRole('heading', {name: 'Not this time'}),
  ).toBeFocused();
  await expectToHear(page, '0 of 10. Not passed');

  const miss = button(page, /^Wrong /).first();
  await choose(miss);
  await choose(button(page, 'Back'));
  await expect(miss).toBeFocused();
});

const DRAWN_SKILLS = [
  'systems-of-inequalities',
  'number-line-points',
  'graph-inequalities',
  'plot-points',
  'systems-by-graphing',
  'line-of-fit',
  'graph-parabolas',
];

for (const skill of DRAWN_SKILLS.slice(
  0,
  process.env.LONG_RUN ? undefined : 1,
)) {
  test(`${skill} is answered without drawing`, async ({page}) => {
    await openApp(page, {skill, tier: 'easy', seed: 1});
    const {expected} = await openProblem(page);
    for (const press of pressesFor(expected).presses) {
      await choose(
        'tab' in press
          ? page.getByRole('tab').nth(press.tab)
          : button(page, press.button),
      );
    }
    await choose(button(page, 'Check'));
    await expectToHear(page, /^Correct/);
  });
}
