import {explainMiss} from '../../src/climb/work/diagnosis';
import {t} from '../../src/i18n';
import {speakSentence} from '../../src/typeset/sentence';
import {wrongResponse} from '../responses';
import {answerField, openProblem} from './support/answering';
import {button, openApp, shownText} from './support/app';
import {expect, test} from './support/fixture';

const SAID = [
  ['7', t('mistakes.wrong-inverse')],
  ['9', 'That makes the left side `21`, not `11`.'],
  ['4', 'It checks out: `2(4) + 3 = 11`.'],
];

test('the tutor names a mistake, shows what an answer does, and checks a right one', async ({
  page,
}) => {
  await openApp(page, {example: 'equation'});
  for (const [typed, sentence] of SAID) {
    await answerField(page).tap();
    await page.keyboard.press('Backspace');
    await page.keyboard.type(`${typed}\n`);
    await expect(page.getByText(speakSentence(sentence)).first()).toBeVisible();
  }
});

test('in a camp test, the tutor speaks only in the review', async ({page}) => {
  await openApp(page, {demo: 'Noor'});
  await button(page, 'Route map').tap();
  await button(page, /^Leg 1 /).tap();
  await button(page, /camp test/).tap();

  let miss;
  for (let index = 0; index < 10; index++) {
    await shownText(page, `${index + 1} of 10`).waitFor();
    if (miss || !(await answerField(page).isVisible())) {
      await button(page, 'Skip').tap();
      continue;
    }
    const problem = await openProblem(page);
    const response = wrongResponse(problem);
    const sentence = shownText(
      page,
      speakSentence(explainMiss(problem, response)),
    );
    miss = {index, sentence};
    await page.keyboard.type(`${response.text}\n`);
    await button(page, 'Next').waitFor();
    await expect(sentence).toBeHidden();
    await button(page, 'Next').tap();
  }

  await button(page, /^Wrong /)
    .nth(miss.index)
    .tap();
  await expect(miss.sentence).toBeVisible();
});
