import {test as base, expect, type BrowserContext} from '@playwright/test';

/** Collects console errors and warnings, and blocks and collects outside requests. */
export async function watchForFaults(context: BrowserContext) {
  const faults: string[] = [];
  context.on('console', message => {
    if (['error', 'warning'].includes(message.type())) {
      faults.push(`Console ${message.type()}: ${message.text()}`);
    }
  });
  context.on('weberror', thrown =>
    faults.push(`Uncaught: ${thrown.error().stack}`),
  );
  await context.route(/^https?:\/\/(?!localhost[:/])/, route => {
    faults.push(`Outside request: ${route.request().url()}`);
    return route.abort();
  });
  return faults;
}

/** A test that expects a fault takes it out of `faults`. Any other fails it. */
export const test = base.extend<{faults: string[]}>({
  faults: [
    async ({context}, run) => {
      const faults = await watchForFaults(context);
      await run(faults);
      expect(faults).toEqual([]);
    },
    {auto: true},
  ],
});

export {expect};
