import type {Page} from '@playwright/test';
import type {Grid, Point} from '../../../src/drawing/figure';
import {gridOf} from '../../../src/drawing/grid';
import type {DrawingKey} from '../../../src/drawing/types';
import {t} from '../../../src/i18n';
import {gesturesFor, pathOf} from '../../drawing/gestures';
import {button} from './app';

const EVENTS_BETWEEN_AIMS = 3;
/** Without a rest, Chromium sees a fling and swallows the next tap to stop it. */
const REST_MS = 100;

/** Puts a finger down on the first pixel, moves it through the rest and lifts it. */
export async function touchPixels(page: Page, pixels: Point[]) {
  const session = await page.context().newCDPSession(page);
  for (const [index, [x, y]] of pixels.entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{x, y}],
    });
  }
  if (pixels.length > 1) {
    await page.waitForTimeout(REST_MS);
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
}

/** One touch on the board, through points in the board's own units. */
export async function touchBoard(
  page: Page,
  board: DrawingKey['board'],
  path: Point[],
) {
  // A trial waits until the board has stopped moving and nothing covers it.
  await page.getByTestId('board').click({trial: true});
  const box = await page.getByTestId('board-axes').boundingBox();
  if (!box) {
    throw new Error('The board is not on the screen.');
  }
  const grid = gridOf(board);
  const share = ({min, max}: Grid['x'], value: number) =>
    (value - min) / (max - min || 1);
  await touchPixels(
    page,
    path.map(([x, y]) => [
      box.x + box.width * share(grid.x, x),
      box.y + box.height * (1 - share(grid.y, y)),
    ]),
  );
}

export const pressButton = (page: Page, name: string) =>
  button(page, name).press('Enter');

/** Gives a key's answer by real touches. It does not press Check. */
export async function drawAnswer(page: Page, key: DrawingKey) {
  for (const gesture of gesturesFor(key)) {
    await touchBoard(page, key.board, pathOf(gesture, EVENTS_BETWEEN_AIMS));
    if (gesture.isThenDashed) {
      await pressButton(page, t('drawing.controls.solidSpoken'));
    }
  }
}
