import {SAMPLE_KEYS} from '../drawing/keys';
import {button, openApp, shownText} from './support/app';
import {answerByControls} from './support/boardControls';
import {touchBoard, touchPixels} from './support/drawing';
import {expect, test} from './support/fixture';

/** The example's line, y = 2x − 3. */
const [KEY] = SAMPLE_KEYS.line;

const swipe = (page, ...path) => touchBoard(page, KEY.board, path);
const picture = (page, name) => page.getByRole('img', {name});

async function expectCheckToPass(page) {
  await button(page, 'Check').tap();
  await expect(shownText(page, 'Correct')).toBeVisible();
  await expect(picture(page, /The correct answer: A line/)).toBeVisible();
}

test.beforeEach(({page}) => openApp(page, {example: 'graph'}));

test('short and bent strokes cost nothing, and a quick swipe passes', async ({
  page,
}) => {
  await swipe(page, [0, 0], [1, 1]);
  await button(page, 'Check').tap();
  await expect(shownText(page, 'Draw a longer line.')).toBeVisible();

  await swipe(page, [-4, 4], [0, -2], [4, 4]);
  await button(page, 'Check').tap();
  await expect(shownText(page, 'Draw a straight line.')).toBeVisible();

  await swipe(page, [0, -3], [2, 1]);
  await expectCheckToPass(page);
});

test('a line is put right by dragging a handle', async ({page}) => {
  await expect(page.getByTestId('axis-numbers')).toBeVisible();
  await swipe(page, [0, -3], [5, 1]);
  await swipe(page, [5, 1], [2.2, 1.2]);
  await expectCheckToPass(page);
});

test('a line can be given by keyboard on a small phone', async ({page}) => {
  await page.setViewportSize({width: 360, height: 640});
  await expect(button(page, 'Move up')).toBeInViewport({ratio: 1});
  await answerByControls(page, KEY);
  await expectCheckToPass(page);
});

test('a part-erased scribble is kept, and only the line is graded', async ({
  page,
}) => {
  await swipe(page, [0, -3], [2, 1]);
  await button(page, 'Scratchpad').tap();
  const pad = picture(page, 'Scratchpad with 0 strokes');
  await pad.click({trial: true});
  const {x, y} = await pad.boundingBox();
  await touchPixels(page, [
    [x + 20, y + 60],
    [x + 220, y + 60],
  ]);
  await page.getByRole('radio', {name: 'Eraser'}).tap();
  await touchPixels(page, [
    [x + 120, y + 20],
    [x + 120, y + 100],
  ]);
  await button(page, 'Close scratchpad').tap();

  await expectCheckToPass(page);
  await button(page, 'Scratchpad').tap();
  await expect(picture(page, 'Scratchpad with 2 strokes')).toBeVisible();
});
