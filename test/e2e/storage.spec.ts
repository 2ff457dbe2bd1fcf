import {expect, test} from '@playwright/test';
import notices from '../../src/i18n/locales/en/storage.json';
import {answer, openProblem} from './support/answering';
import {button, changeDevice, openApp, shownText} from './support/app';

test('an answer that fails to save says so, and is saved once it can be', async ({
  page,
}) => {
  await openApp(page, {example: 'equation'});
  const problem = await openProblem(page);
  await changeDevice(page, {storage: 'failing-writes'});
  await answer(page, problem);
  await expect(shownText(page, notices.unsaved)).toBeVisible();

  await changeDevice(page, {storage: 'working'});
  await expect(shownText(page, notices.unsaved)).toBeHidden();
  await page.reload();
  await expect(button(page, 'Next')).toBeVisible();
});

test('a launch that cannot read is not a fresh install', async ({page}) => {
  await openApp(page, {demo: 'Noor'});
  await openApp(page, {storage: 'failing-reads'});
  await expect(shownText(page, notices.unread)).toBeVisible();
  await expect(button(page, 'Add climber')).toBeHidden();

  await changeDevice(page, {storage: 'working'});
  await button(page, 'Try again').tap();
  await expect(button(page, 'Continue climb')).toBeVisible();
});
