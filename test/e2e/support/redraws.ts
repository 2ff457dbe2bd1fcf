import {expect, type Locator, type Page} from '@playwright/test';
import {DOUBLE_TAP_MS} from '../../../src/config/practice';
import {answerField, keypadKey} from './answering';
import {button, openApp} from './app';

/** How many elements were rendered again, inside the parts that should be and outside. */
export interface Redraws {
  inside: number;
  outside: number;
}

/** React keeps the props of an element's latest render on the element. */
function propsByElement() {
  return new Map(
    [...document.querySelectorAll('#app *')].map(element => [
      element,
      Object.entries(element).find(([name]) =>
        name.startsWith('__reactProps'),
      )?.[1],
    ]),
  );
}

/** Also counts the renders that change nothing on the page. */
async function countRedraws(
  page: Page,
  allowed: Locator,
  action: () => Promise<unknown>,
): Promise<Redraws> {
  const before = await page.evaluateHandle(propsByElement);
  await action();
  const after = await page.evaluateHandle(propsByElement);
  return allowed.evaluateAll(
    (parts, props) => {
      const redrawn = [...props.after.keys()].filter(
        element => props.after.get(element) !== props.before.get(element),
      );
      const inside = redrawn.filter(element =>
        parts.some(part => part.contains(element)),
      );
      return {inside: inside.length, outside: redrawn.length - inside.length};
    },
    {before, after},
  );
}

/** Waits until the page's own timers and animations have run out. */
async function comeToRest(page: Page) {
  const pause = () =>
    page.evaluate(
      ms => new Promise(resolve => setTimeout(resolve, ms)),
      DOUBLE_TAP_MS,
    );
  await expect
    .poll(() => countRedraws(page, page.locator('#app'), pause))
    .toEqual({inside: 0, outside: 0});
}

/** The second key is counted, since the first also enables Check. */
export async function redrawsForKey(page: Page): Promise<Redraws> {
  const key = keypadKey(page, '4');
  const framedField = answerField(page).locator('..');
  await openApp(page, {example: 'equation'});
  await answerField(page).tap();
  await key.tap();
  await comeToRest(page);
  return countRedraws(page, framedField.or(key), async () => {
    await key.tap();
    await button(page, 'Your answer: 44').waitFor();
  });
}

export async function redrawsForPoint(page: Page): Promise<Redraws> {
  const pad = page.getByRole('img', {name: /^Scratchpad/});
  const liveStroke = pad.locator('svg').last().locator('..');
  const moveTo = async (x: number, y: number) => {
    const before = await liveStroke.innerHTML();
    await page.mouse.move(x, y, {steps: 3});
    await expect.poll(() => liveStroke.innerHTML()).not.toBe(before);
  };
  await openApp(page, {example: 'equation'});
  await button(page, 'Scratchpad').tap();
  await pad.hover();
  await page.mouse.down();
  await moveTo(150, 450);
  await comeToRest(page);
  return countRedraws(page, liveStroke, () => moveTo(200, 500));
}
