import type {Page} from '@playwright/test';
import {startWork} from '../../../src/climb/work/advance';
import {speakSentence} from '../../../src/typeset/sentence';
import {advisedMove, followRadio} from '../../followRadio';
import {answer, answerField, openProblem} from './answering';
import {addClimber, button, changeDevice, openApp, shownText} from './app';

/** Called at each screen or state, once it shows. */
type Look = (state: string) => Promise<void>;

const LONGEST_NAME = 'Maximiliana Wolfeschlegelstein';

/** Taps each button in turn, and looks at what it brings up. */
async function tapThrough(page: Page, look: Look, names: (string | RegExp)[]) {
  for (const name of names) {
    await button(page, name).first().tap();
    await look(`after ${name}`);
  }
}

async function climbers(page: Page, look: Look) {
  await look('a fresh install');
  await button(page, 'Add climber').tap();
  await tapThrough(page, look, ['Save']);
  await button(page, 'Back').tap();
  await addClimber(page, LONGEST_NAME);
  await look('a new climber’s Home');
  await tapThrough(page, look, ['Logbook']);
  await button(page, 'Continue climb').tap();
  await page.frameLocator('iframe').locator('.katex').first().waitFor();
  await look('a lesson');
  await button(page, 'Show first step').tap();
  await tapThrough(page, look, ['Why? Step 1']);

  await openApp(page, {climber: LONGEST_NAME});
  await changeDevice(page, {storage: 'failing-writes'});
  await button(page, 'Got it').tap();
  await tapThrough(page, look, [/switch climber$/, /^Rename or/, 'Delete']);
  await openApp(page, {storage: 'failing-reads'});
  await look('unread storage');
}

async function aroundHome(page: Page, look: Look) {
  await openApp(page, {demo: 'Mateo', purchase: 'none'});
  await look('Home at the last free camp');
  await tapThrough(page, look, ['Route map', /^Leg 3 /]);
  await button(page, 'Back').tap();
  await button(page, 'Back').tap();

  await tapThrough(page, look, ['Logbook', /^1 · Foundations/]);
  await button(page, 'Back').tap();
  await tapThrough(page, look, ['Patches']);

  await openApp(page, {demo: 'Amara', climber: 'Amara'});
  await tapThrough(page, look, [/switch climber$/]);
  await button(page, 'Rename or delete Amara').tap();
  await button(page, 'Rename').tap();
  await page.getByRole('textbox', {name: 'Name'}).fill(LONGEST_NAME);
  await button(page, 'Save').tap();
  await button(page, 'See your certificate').waitFor();
  await look('Home on the summit');
  await tapThrough(page, look, ['See your certificate']);
}

async function settingsAndStore(page: Page, look: Look) {
  await openApp(page, {
    demo: 'Noor',
    purchase: 'none',
    buy: 'error',
    reminders: 'will-refuse',
  });
  await tapThrough(page, look, ['Settings', /^Appearance/]);
  await button(page, 'Done').tap();
  await tapThrough(page, look, [
    /^Reminder time/,
    'Save',
    'Credits',
    /^Lucide/,
  ]);
  await button(page, 'Back').tap();

  await changeDevice(page, {store: 'unreachable'});
  await tapThrough(page, look, ['Unlock legs 4 to 12']);
  await changeDevice(page, {store: 'reachable'});
  await tapThrough(page, look, ['Try again', /^Buy once/]);
  await changeDevice(page, {buy: 'pending'});
  await button(page, /^Buy once/).tap();
  await look('a purchase that waits');
  await changeDevice(page, {approve: ''});
  await look('a purchase');
}

async function homework(page: Page, look: Look) {
  await openApp(page, {demo: 'Noor', purchase: 'none'});
  await tapThrough(page, look, [/Homework/]);
  await page.keyboard.type('x + y = 5, x - y = 1\n');
  await look('a locked topic');
  await page.keyboard.press('Backspace');
  await tapThrough(page, look, ['More symbols', /^abc/, /^ABC/, 'Back']);
  await button(page, 'Keep typing').tap();
  await button(page, 'Clear').tap();
  await page.keyboard.type('d = rt\n');
  await look('a choice of tasks');
}

async function oneProblem(page: Page, look: Look) {
  await openApp(page, {example: 'equation'});
  await look('an equation');
  await tapThrough(page, look, [/^Subtract 3/, 'Write your own line']);
  await button(page, 'Cancel').tap();
  await tapThrough(page, look, ['Radio', 'Why?', 'Scratchpad']);
  await button(page, 'Close scratchpad').tap();
  await answerField(page).tap();
  await page.keyboard.type('5\n');
  await look('a wrong answer');
  await button(page, 'Radio').tap();
  await look('a wrong answer and a hint');
  await page.keyboard.press('Backspace');
  await page.keyboard.type('4\n');
  await look('a right answer');
}

async function longWork(page: Page, look: Look) {
  await openApp(page, {skill: 'quadratic-models', tier: 'medium', seed: 8});
  await look('the longest story');
  await tapThrough(page, look, [/^Write the area/]);

  await openApp(page, {skill: 'average-rate-of-change', tier: 'hard'});
  const work = startWork(await openProblem(page), 'practice');
  for (const move of followRadio(work).flatMap(
    each => advisedMove(each) ?? [],
  )) {
    await button(page, speakSentence(move.offer.label)).first().press('Enter');
  }
  await look('the longest work');
  await tapThrough(page, look, [/^Your answer/]);
}

/** Between them, every kind of figure, option and board. */
const PROBLEMS = [
  ['read-graphs', 'hard'],
  ['two-way-tables', 'hard'],
  ['compare-functions', 'medium'],
  ['data-spread', 'hard'],
  ['data-spread', 'easy'],
  ['data-spread', 'medium'],
  ['pythagoras-and-distance', 'easy'],
  ['identify-functions', 'easy'],
  ['graph-from-table', 'easy'],
  ['graph-inequalities', 'easy'],
];
const ANSWERED_PROBLEMS = [
  ['identify-functions', 'hard'],
  ['systems-of-inequalities', 'easy'],
];

async function kindsOfProblem(page: Page, look: Look) {
  for (const [skill, tier] of PROBLEMS) {
    await openApp(page, {skill, tier, seed: 1});
    await look(`${skill}, ${tier}`);
  }
  for (const [skill, tier] of ANSWERED_PROBLEMS) {
    await openApp(page, {skill, tier, seed: 1});
    await look(skill);
    await answer(page, await openProblem(page));
    await look(`${skill}, answered`);
  }
  await openApp(page, {skill: 'one-step-inequalities', tier: 'hard', seed: 3});
  await tapThrough(page, look, [/^Multiply both sides by negative 3 over 2/]);
}

async function pausesAndResults(page: Page, look: Look) {
  await openApp(page, {skill: 'add-subtract-integers'});
  for (const miss of [1, 2, 3]) {
    await openProblem(page);
    await page.keyboard.type('987\n');
    await button(page, 'Show me how').tap();
    if (miss === 1) {
      await look('a worked solution');
    }
    await button(page, 'Next').tap();
  }
  await button(page, 'See the lesson').waitFor();
  await look('a pause');

  await button(page, 'Close').tap();
  await button(page, 'Route map').tap();
  await button(page, /^Leg 1 /).tap();
  await tapThrough(page, look, [/camp test/]);
  for (let place = 1; place <= 10; place++) {
    await shownText(page, `${place} of 10`).waitFor();
    await button(page, 'Skip').press('Enter');
  }
  await look('a test’s result');
  await tapThrough(page, look, [/^Wrong /]);

  await openApp(page, {demo: 'Kenji', climber: 'Kenji'});
  await button(page, 'Continue climb').tap();
  await button(page, 'Keep practicing').waitFor();
  await look('the offer of a test');
}

async function celebrations(page: Page, look: Look) {
  async function answerUntil(text: string | RegExp) {
    const end = shownText(page, text).first();
    do {
      await answer(page, await openProblem(page));
      await button(page, 'Next').press('Enter');
      await button(page, 'Check').or(end).waitFor();
    } while (!(await end.isVisible()));
    await look(String(text));
  }

  await openApp(page, {skill: 'add-subtract-integers'});
  await answerUntil('Mastered');
  await button(page, 'Close').tap();
  await button(page, /^Weather Window/).tap();
  await answerUntil('Today’s five, done');
  await button(page, 'Close').tap();
  await button(page, 'Route map').tap();
  await button(page, /^Leg 1 /).tap();
  await button(page, /camp test/).tap();
  await answerUntil('Camp reached');
}

/** Each starts on a fresh install. Together they pass every screen. */
export const TOURS = {
  climbers,
  aroundHome,
  settingsAndStore,
  homework,
  oneProblem,
  longWork,
  kindsOfProblem,
  pausesAndResults,
  celebrations,
};
