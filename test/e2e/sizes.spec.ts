import {answerField} from './support/answering';
import {button, openApp} from './support/app';
import {expect, test} from './support/fixture';

const HISTOGRAM = {skill: 'data-spread', tier: 'easy', seed: 2} as const;
const WHOLE = {ratio: 0.98};

const histogram = page => page.getByRole('img', {name: /histogram/i});
const keypad = page => page.getByRole('group', {name: 'Math keypad'});

test('a figure shrinks to fit above the keypad, or offers to put it away', async ({
  page,
}) => {
  await openApp(page, HISTOGRAM);
  await expect(keypad(page)).toBeInViewport(WHOLE);
  await expect(histogram(page)).toBeInViewport(WHOLE);

  for (const [width, height] of [
    [360, 640],
    [640, 360],
  ]) {
    await page.setViewportSize({width, height});
    await expect(keypad(page)).toBeInViewport(WHOLE);
    await expect(histogram(page)).toBeInViewport(WHOLE);
  }

  await page.setViewportSize({width: 320, height: 568});
  await button(page, 'See it all').tap();
  await expect(keypad(page)).toBeHidden();
  await expect(histogram(page)).toBeInViewport(WHOLE);
});

test('Check and the answer field stay in view at every size', async ({
  page,
}) => {
  await openApp(page, {...HISTOGRAM, textScale: 2});
  for (const [width, height] of [
    [320, 568],
    [640, 360],
    [820, 1180],
    [1180, 820],
  ]) {
    await page.setViewportSize({width, height});
    await expect(button(page, 'Check')).toBeInViewport(WHOLE);
    await expect(answerField(page)).toBeInViewport(WHOLE);
  }
});

test('a missed choice keeps the right one in view under its solution', async ({
  page,
}) => {
  await page.setViewportSize({width: 360, height: 640});
  await openApp(page, {skill: 'interpret-expressions', tier: 'hard', seed: 1});
  await page.getByRole('radio', {name: 'The number of friends'}).tap();
  await button(page, 'Check').tap();
  await expect(
    page.getByRole('radio', {name: /^The right answer/}),
  ).toBeInViewport(WHOLE);
});

test('in large text, a reply to homework takes turns with the keypad', async ({
  page,
}) => {
  await openApp(page, {demo: 'Noor', textScale: 2});
  await button(page, /Homework/).tap();
  await keypad(page).waitFor();
  await page.keyboard.type('d = rt\n');
  await expect(button(page, 'Solve for t')).toBeInViewport(WHOLE);
  await expect(keypad(page)).toBeHidden();

  await button(page, /^Your problem/).tap();
  await expect(keypad(page)).toBeInViewport(WHOLE);
});

test('a long answer scrolls to keep its caret in view', async ({page}) => {
  const digits = '12345678901234567890123456';
  const caret = answerField(page).locator('rect').first();
  await page.setViewportSize({width: 320, height: 568});
  await openApp(page, HISTOGRAM);
  await page.keyboard.type(digits);
  for (let moves = 0; moves <= digits.length; moves++) {
    await expect(caret).toBeInViewport({ratio: 0.5});
    await page.keyboard.press('ArrowLeft');
  }
});

test('a long hint is shown from its top, wherever the last one was scrolled to', async ({
  page,
}) => {
  await page.setViewportSize({width: 640, height: 220});
  await openApp(page, {example: 'equation', textScale: 2});
  await button(page, 'Radio').tap();
  const hint = page.locator('[tabindex="0"]:not(button)').last();
  const scrolled = () => hint.evaluate(element => element.scrollTop);
  await hint.hover();
  await page.mouse.wheel(0, 200);
  await expect.poll(scrolled).toBeGreaterThan(0);

  await button(page, 'Radio').tap();
  await expect.poll(scrolled).toBe(0);
});
