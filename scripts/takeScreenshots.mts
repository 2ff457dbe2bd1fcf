// Plays the browser preview and saves the README's pictures.
import {mkdir} from 'node:fs/promises';
import {chromium, type Page} from '@playwright/test';
import sharp from 'sharp';
import {build, preview} from 'vite';
import {EXAMPLE_EQUATION, EXAMPLE_LINE} from '../dev/exampleProblems';
import {answer, typeAnswer} from '../test/e2e/support/answering';
import {button, openApp} from '../test/e2e/support/app';
import {launchOptions} from '../test/e2e/support/chromium';

const OUTPUT = 'docs/screenshots';
const VITE = {configFile: 'dev/vite.config.mts', logLevel: 'error'} as const;
const PHONE = {width: 390, height: 844};
const ANY_FREE_PORT = 0;
/** Long enough for scenery to load and for the altitude to count up. */
const SETTLING_MS = 2000;
/** Scrolls the lesson past its idea. */
const TO_THE_EXAMPLE = 100;

async function home(page: Page) {
  await openApp(page, {demo: 'Sam'});
}

async function practice(page: Page) {
  await openApp(page, {demo: 'Sam', example: 'equation'});
  await button(page, 'Subtract 3 from both sides').tap();
}

async function tutor(page: Page) {
  await openApp(page, {demo: 'Sam', example: 'equation'});
  await typeAnswer(page, '7', EXAMPLE_EQUATION);
  await button(page, 'Check').tap();
  await button(page, 'Radio').tap();
  await button(page, 'Radio').tap();
}

async function graph(page: Page) {
  await openApp(page, {demo: 'Priya', example: 'graph'});
  await answer(page, EXAMPLE_LINE);
}

async function lesson(page: Page) {
  await openApp(page, {demo: 'Priya'});
  await button(page, 'Route map').tap();
  await button(page, /^Leg 7/).tap();
  await button(page, /^Elimination/).tap();
  await button(page, 'Show first step').tap();
  await button(page, 'Show next step').tap();
  await button(page, /^Why/).first().click();
  await page.mouse.wheel(0, TO_THE_EXAMPLE);
}

const SCENES = {home, practice, tutor, graph, lesson};

await mkdir(OUTPUT, {recursive: true});
await build(VITE);
const server = await preview({...VITE, preview: {port: ANY_FREE_PORT}});
const browser = await chromium.launch(launchOptions);
try {
  for (const [name, play] of Object.entries(SCENES)) {
    const page = await browser.newPage({
      baseURL: server.resolvedUrls?.local[0],
      viewport: PHONE,
      deviceScaleFactor: 2,
      hasTouch: true,
      locale: 'en-US',
      reducedMotion: 'reduce',
    });
    await play(page);
    await page.waitForTimeout(SETTLING_MS);
    await sharp(await page.screenshot())
      .png({palette: true, effort: 10})
      .toFile(`${OUTPUT}/${name}.png`);
    await page.close();
  }
} finally {
  await browser.close();
  await server.close();
}
