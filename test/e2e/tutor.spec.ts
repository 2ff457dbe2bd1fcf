import {say} from '../../src/i18n';
import {speakSentence} from '../../src/typeset/sentence';
import {answerField} from './support/answering';
import {openApp} from './support/app';
import {expect, test} from './support/fixture';

const SAID = [
  ['7', say({key: 'mistakes.wrong-inverse'})],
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
