import {test as base, expect, type BrowserContext} from '@playwright/test';

/** Collects console errors and warnings, and attempts to reach another machine. */
export function watchForFaults(context: BrowserContext) {
  const faults: string[] = [];
  context.on('console', message => {
    if (['error', 'warning'].includes(message.type())) {
      faults.push(`Console ${message.type()}: ${message.text()}`);
    }
  });
  context.on('weberror', thrown =>
    faults.push(`Uncaught: ${thrown.error().stack}`),
  );
  context.on('request', request => {
    if (/^https?:\/\/(?!localhost[:/])/.test(request.url())) {
      faults.push(`Outside request: ${request.url()}`);
    }
  });
  return faults;
}

/** A test that expects a fault takes it out of `faults`. Any other fails it. */
export const test = base.extend<{faults: string[]}>({
  faults: [
    async ({context}, run) => {
      const faults = watchForFaults(context);
      await run(faults);
      expect(faults).toEqual([]);
    },
    {auto: true},
  ],
});

export {expect};
