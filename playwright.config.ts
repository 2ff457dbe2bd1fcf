import {defineConfig} from '@playwright/test';
import {launchOptions} from './test/e2e/support/chromium';

const port = Number(process.env.E2E_PORT ?? 4173);

// React gives its warnings only on the dev server.
const server = process.env.DEV_SERVER
  ? 'npm run dev'
  : 'npm run preview:build -- --logLevel error && npm run preview:serve';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // One more than two cores, since a test often waits for a frame or a timer.
  workers: 3,
  reporter: 'list',
  // Generous, because a slow machine must not fail a test.
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: {width: 390, height: 844},
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions,
  },
  webServer: {
    command: `${server} -- --port ${port} --strictPort`,
    port,
    timeout: 180_000,
    // Lets Vite release its lock, which would refuse a run right after this one.
    gracefulShutdown: {signal: 'SIGINT', timeout: 5000},
  },
});
