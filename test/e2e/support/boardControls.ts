import type {Page} from '@playwright/test';
import type {DrawingKey} from '../../../src/drawing/types';
import {pressesFor} from '../../drawing/presses';
import {pressButton} from './drawing';

/** Gives a key's answer with the keyboard and the board's buttons alone. */
export async function answerByControls(page: Page, key: DrawingKey) {
  for (const press of pressesFor(key).presses) {
    if ('tab' in press) {
      await page.getByRole('tab').nth(press.tab).press('Enter');
    } else {
      await pressButton(page, press.button);
    }
  }
}
