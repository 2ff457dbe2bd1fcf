import {UNITS_PER_EM} from '../../src/typeset/layout/box';
import {workLine} from './support/answering';
import {button, openApp} from './support/app';
import {audit, forbidMotion} from './support/audit';
import {expect, test} from './support/fixture';
import {TOURS} from './support/tour';

const DEVICES = {
  'light, 390 wide': {},
  ...(process.env.LONG_RUN && {
    'dark, 320 wide': {
      colorScheme: 'dark',
      viewport: {width: 320, height: 640},
    },
  }),
};

for (const [deviceName, device] of Object.entries(DEVICES)) {
  test.describe(deviceName, () => {
    test.use({...device, reducedMotion: 'reduce'});

    for (const [name, tour] of Object.entries(TOURS)) {
      test(`${name}: meets WCAG, has large targets and keeps still`, async ({
        page,
      }) => {
        await forbidMotion(page);
        await tour(page, state => audit(page, state));
      });
    }
  });
}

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
