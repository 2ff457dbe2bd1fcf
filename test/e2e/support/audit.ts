import {expect, type Page} from '@playwright/test';
import {layoutFaults} from './layoutFaults';
import {survey, type Box} from './survey';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Figures shrink and steps fold over a few frames. */
function stillness(page: Page) {
  return page.evaluate(async () => {
    let quietFrames = 0;
    const observer = new MutationObserver(() => (quietFrames = 0));
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
    });
    await document.fonts.ready;
    while (quietFrames++ < 4) {
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  });
}

async function violations(page: Page, runOnly = WCAG_22_AA) {
  if (await page.evaluate(() => !window.axe)) {
    await page.addScriptTag({path: require.resolve('axe-core/axe.min.js')});
  }
  return page.evaluate(async rules => {
    const results = await window.axe.run({
      runOnly: rules,
      // The only frame is a lesson's picture of its words, which are in the page.
      iframes: false,
      preload: false,
      resultTypes: ['violations'],
    });
    return results.violations.flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
  }, runOnly);
}

function safeArea(page: Page): Promise<Box> {
  return page.evaluate(() => {
    const probe = document.documentElement.appendChild(
      document.createElement('div'),
    );
    probe.style.position = 'fixed';
    for (const edge of ['top', 'right', 'bottom', 'left']) {
      probe.style[edge] = `env(safe-area-inset-${edge})`;
    }
    const box = probe.getBoundingClientRect();
    probe.remove();
    return box;
  });
}

export async function findFaults(page: Page) {
  await stillness(page);
  // As text, the pieces leave the page five times faster.
  const surveyed = await page.evaluateHandle(survey);
  const text = await surveyed.evaluate(pieces => JSON.stringify(pieces));
  return [
    ...layoutFaults(JSON.parse(text), await safeArea(page)),
    ...(await violations(page)),
  ];
}

/** Fails on faults of layout and on what axe finds, and lets the test go on. */
export async function audit(page: Page, state: string) {
  // The first look may catch something that is still fading in.
  const isSuspect = (await findFaults(page)).length > 0;
  expect.soft(isSuspect ? await findFaults(page) : [], state).toEqual([]);
}

/** All that the other color scheme can change. */
export async function auditContrast(page: Page, state: string) {
  await stillness(page);
  expect.soft(await violations(page, ['color-contrast']), state).toEqual([]);
}

/** Makes a console error of any animation that is more than one short fade. */
export function forbidMotion(page: Page) {
  return page.addInitScript(() => {
    function inspect({target}) {
      for (const {effect} of target.getAnimations()) {
        const {activeDuration} = effect.getComputedTiming();
        const moves = effect.getKeyframes().some(frame => frame.transform);
        if (moves || activeDuration > 120) {
          console.error(`${activeDuration} ms of motion: ${target.outerHTML}`);
        }
      }
    }
    addEventListener('animationstart', inspect);
    addEventListener('transitionstart', inspect);
  });
}
