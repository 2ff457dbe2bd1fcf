import {expect, type Page} from '@playwright/test';
import type {Notation} from '../../../src/algebra/syntax/tree';
import type {Problem} from '../../../src/course/problem';
import {climberKeys, DEVICE_KEYS} from '../../../src/storage/keys';
import {
  cellLabel,
  type Cell,
  type KeySet,
} from '../../../src/typeset/entry/pages';
import {speakMath} from '../../../src/typeset/speech';
import {keysFor} from '../../keysFor';
import {button} from './app';
import {drawAnswer} from './drawing';

export function answerField(page: Page) {
  return button(page, /^Your answer:/);
}

/** A line on the work card. */
export function workLine(page: Page, math: Notation) {
  return page
    .getByRole('group', {name: 'Lines of work'})
    .getByRole('math', {name: speakMath(math), exact: true});
}

async function storedRecord(page: Page, key: string) {
  const text = await page.evaluate(async name => {
    const outcomeOf = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    const database = await outcomeOf(indexedDB.open('upslope'));
    const [table = ''] = database.objectStoreNames;
    const record = database.transaction(table).objectStore(table).get(name);
    database.close();
    return outcomeOf(record);
  }, key);
  return text && JSON.parse(text).data;
}

/** The open problem or its draft, as the app has saved it. */
export async function savedOnDesk(page: Page, part: 'problem' | 'draft') {
  const seat = await storedRecord(page, DEVICE_KEYS.snapshot);
  return (
    seat && storedRecord(page, climberKeys(seat.climberId)[part](seat.mode))
  );
}

/** The problem that is waiting for an answer on the screen. */
export async function openProblem(page: Page): Promise<Problem> {
  await button(page, 'Check').waitFor();
  const savedWork = async () => (await savedOnDesk(page, 'problem'))?.work;
  await expect.poll(savedWork).toMatchObject({status: 'open'});
  return (await savedWork()).problem;
}

export function keypadKey(page: Page, cell: Cell) {
  return page
    .getByRole('group', {name: 'Math keypad'})
    .getByRole('button', {name: cellLabel(cell), exact: true});
}

export async function tapKeys(page: Page, math: Notation, keySet: KeySet) {
  for (const cell of keysFor(math, keySet)) {
    await keypadKey(page, cell).tap();
  }
}

export async function typeAnswer(page: Page, math: Notation, keySet: KeySet) {
  await answerField(page).tap();
  await tapKeys(page, math, keySet);
}

/** Gives any problem's right answer through the controls on the screen, and taps Check. */
export async function answer(page: Page, problem: Problem) {
  const {expected} = problem;
  if (expected.kind === 'typed') {
    await typeAnswer(page, expected.answer, problem);
  } else if (expected.kind === 'choice') {
    await page.getByRole('radio').nth(expected.rightIndex).tap();
  } else {
    await drawAnswer(page, expected);
  }
  await button(page, 'Check').tap();
}
