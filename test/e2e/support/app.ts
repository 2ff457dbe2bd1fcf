import type {Page} from '@playwright/test';
import type {Shortcuts} from '../../../dev/shortcuts';

function queryOf(shortcuts: Shortcuts) {
  const pairs = Object.entries(shortcuts).map(([name, value]) => [
    name,
    String(value),
  ]);
  return new URLSearchParams(pairs).toString();
}

/** With no shortcuts, this is a fresh install. `page.reload()` relaunches. */
export async function openApp(page: Page, shortcuts: Shortcuts = {}) {
  await page.goto(`/?${queryOf(shortcuts)}`);
  await page.getByRole('button').first().waitFor();
}

/** Changes the store, date, text size or storage, and brings the app to the foreground. */
export async function changeDevice(page: Page, shortcuts: Shortcuts) {
  await page.evaluate(query => window.changeDevice(query), queryOf(shortcuts));
}

export function button(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true});
}

/** Text on the screen in view. Screens lower in the stack stay in the page. */
export function shownText(page: Page, text: string | RegExp) {
  return page
    .locator('#app, [role=dialog]')
    .getByText(text, {exact: true})
    .filter({visible: true});
}

/** From the picker to the new climber's Home. */
export async function addClimber(page: Page, name: string) {
  await button(page, 'Add climber').tap();
  await page.getByRole('textbox', {name: 'Name'}).fill(name);
  await button(page, 'Save').tap();
  await button(page, 'Continue climb').waitFor();
}
