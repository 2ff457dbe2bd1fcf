import {UNITS_PER_EM} from '../../src/typeset/layout/box';
import {workLine} from './support/answering';
import {button, openApp} from './support/app';
import {audit, auditContrast, findFaults, forbidMotion} from './support/audit';
import {DEVICES} from './support/devices';
import {expect, test} from './support/fixture';
import {TOURS} from './support/tour';

const EVERY_SETTING = Object.keys(DEVICES).flatMap(device => [
  [device, 1, 'light'],
  [device, 2, 'dark'],
]);

/** A quick run takes each tour once. Other tests pass the celebrations, and audit them there. */
const QUICK_SETTINGS = {
  climbers: [['small phone', 2, 'dark']],
  aroundHome: [['phone', 1, 'light']],
  settingsAndStore: [['small window', 1, 'dark']],
  homework: [['smallest phone', 1, 'light']],
  oneProblem: [['smallest phone', 2, 'light']],
  longWork: [['tablet on its side', 1, 'dark']],
  kindsOfProblem: [['small phone', 1, 'light']],
  pausesAndResults: [['phone on its side', 1, 'light']],
  celebrations: [],
};

const OTHER_SCHEME = {light: 'dark', dark: 'light'};

for (const [name, tour] of Object.entries(TOURS)) {
  const settings = process.env.LONG_RUN ? EVERY_SETTING : QUICK_SETTINGS[name];
  for (const [device, textScale, firstScheme] of settings) {
    const {viewport, insets} = DEVICES[device];
    const setting = `${device}, text at ${100 * textScale}%`;

    test.describe(setting, () => {
      test.use({viewport, colorScheme: firstScheme, reducedMotion: 'reduce'});

      test(`${name}: fits, meets WCAG and keeps still`, async ({
        page,
        context,
      }) => {
        test.slow();
        const session = await context.newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
        await forbidMotion(page);
        await openApp(page, {textScale});

        let colorScheme = firstScheme;
        function takePicture(state: string) {
          const file = `${name} ${state}`.replace(/\W+/g, '-');
          return page.screenshot({
            path: `out/screens/${setting}, ${colorScheme}/${file}.jpg`,
          });
        }

        await tour(page, async state => {
          await audit(page, state);
          if (process.env.LONG_RUN) {
            await takePicture(state);
            colorScheme = OTHER_SCHEME[colorScheme];
            await page.emulateMedia({colorScheme});
            await auditContrast(page, state);
            await takePicture(state);
          }
        });
      });
    });
  }
}

test('the audit sees what is cut off, covered or too small', async ({page}) => {
  await page.setContent(`
    <div id="app" style="font: 20px monospace">
      <p style="width: 50px; overflow: hidden">truncated</p>
      <p style="width: 50px; overflow-wrap: anywhere">unbreakable</p>
      <p style="height: 0; margin: 0">under</p>
      <p style="margin: 0">over</p>
      <button style="width: 44px; height: 40px">Go</button>
      <div style="height: 50px; overflow: auto">
        <button style="height: 90px">Close</button>
      </div>
    </div>`);
  expect(await findFaults(page)).toEqual(
    expect.arrayContaining([
      'word "truncated" is cut off, or leaves its place',
      'word "unbreakable" is broken across lines',
      'word "over" overlaps word "under"',
      'control "Go" is a target of only 40',
      'control "Close" can scroll away',
      expect.stringMatching(/^document-title/),
    ]),
  );
});

test.describe('dark, 320 wide, at the largest text', () => {
  test.use({colorScheme: 'dark', viewport: {width: 320, height: 640}});

  test('every sign and bar of a long equation is large, bright and in reach', async ({
    page,
  }) => {
    await openApp(page, {demo: 'Noor', textScale: 2});
    await button(page, /Homework/).tap();
    await button(page, 'Your problem: empty').waitFor();
    await page.keyboard.type('-12x + 5/8 = -3(4x - 7)\n');

    const line = workLine(page, '-12x + 5/8 = -3(4x - 7)');
    await line.scrollIntoViewIfNeeded();
    const ink = line.locator('path');
    await expect(ink).toBeInViewport({ratio: 1});
    await expect(ink).toHaveCSS('fill', 'rgb(244, 242, 255)');
    const pixelsPerUnit = await ink.evaluate(path => path.getScreenCTM().a);
    expect(pixelsPerUnit * UNITS_PER_EM).toBeGreaterThanOrEqual(24);
    await audit(page, 'a long equation');
  });
});
