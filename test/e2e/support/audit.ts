import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const TARGETS =
  'button, input:not([tabindex="-1"]), [role=radio], [role=switch], [role=tab]';

async function violations(page: Page) {
  const results = await new AxeBuilder({page})
    // The only frame is a lesson's picture of its words, which are in the page.
    .options({iframes: false, resultTypes: ['violations']})
    .setLegacyMode()
    .withTags(WCAG_22_AA)
    .analyze();
  return results.violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
  );
}

function smallTargets(page: Page) {
  return page
    .locator(TARGETS)
    .filter({visible: true})
    .evaluateAll((targets: HTMLElement[]) =>
      targets
        .filter(
          target => Math.min(target.offsetWidth, target.offsetHeight) < 44,
        )
        .map(
          ({ariaLabel, innerText, offsetWidth, offsetHeight}) =>
            `${ariaLabel ?? innerText} is ${offsetWidth} × ${offsetHeight}`,
        ),
    );
}

/** Fails on what axe finds and on small targets, and lets the test go on. */
export async function audit(page: Page, state: string) {
  const found = [...(await violations(page)), ...(await smallTargets(page))];
  expect.soft(found, state).toEqual([]);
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
