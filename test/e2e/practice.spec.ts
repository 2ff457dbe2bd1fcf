import {EXAMPLE_EQUATION, EXAMPLE_LINE} from '../../dev/exampleProblems';
import {buildProblem} from '../../src/course/build';
import {t} from '../../src/i18n';
import {speakSentence} from '../../src/typeset/sentence';
import {
  answerField,
  savedOnDesk,
  tapKeys,
  typeAnswer,
  workLine,
} from './support/answering';
import {button, openApp, shownText} from './support/app';
import {touchBoard, touchPixels} from './support/drawing';
import {expect, test} from './support/fixture';

test.describe('2x + 3 = 11', () => {
  test.beforeEach(({page}) => openApp(page, {example: 'equation'}));

  test('a move writes its line below the problem, and can be undone', async ({
    page,
  }) => {
    await button(page, 'Subtract 3 from both sides').tap();
    const problem = await workLine(page, '2x + 3 = 11').boundingBox();
    const line = await workLine(page, '2x = 8').boundingBox();
    expect(line.y).toBeGreaterThan(problem.y);

    await button(page, 'Undo the last move').tap();
    await expect(workLine(page, '2x = 8')).toBeHidden();
  });

  test('a wrong answer stays, marked, and earns altitude once corrected', async ({
    page,
  }) => {
    await typeAnswer(page, '5', EXAMPLE_EQUATION);
    await button(page, 'Check').tap();
    await expect(answerField(page)).toHaveAccessibleName(
      'Your answer: 5. Not yet',
    );
    await expect(shownText(page, '0 m')).toBeVisible();

    await answerField(page).tap();
    await button(page, 'Delete').tap();
    await button(page, '4').tap();
    await button(page, 'Check').dblclick();
    await expect(shownText(page, '18 m')).toBeVisible();
    await expect(answerField(page)).toHaveAccessibleName(
      'Your answer: 4. Correct',
    );
  });

  test('three calls on the Radio give three hints and never the answer', async ({
    page,
  }) => {
    const bubble = page.getByRole('group', {name: 'Radio hint'});
    for (const level of [1, 2, 3]) {
      await button(page, 'Radio').tap();
      await expect(bubble).toContainText(`hint ${level} of 3`);
      expect(await bubble.ariaSnapshot()).not.toMatch(/\b4\b/);
    }
    await expect(bubble.getByRole('math')).toHaveAccessibleName('2 x equals 8');

    await button(page, 'Show me how').tap();
    await expect(workLine(page, 'x = 4')).toBeVisible();
    await expect(shownText(page, '0 m')).toBeVisible();
  });

  test('an own line joins the work if it follows, and stays marked if not', async ({
    page,
  }) => {
    await button(page, 'Write your own line').tap();
    await tapKeys(page, '2x = 9', EXAMPLE_EQUATION);
    await button(page, 'Check').tap();
    await expect(
      button(page, 'Your own line: 2 x equals 9. Not yet'),
    ).toBeVisible();

    await button(page, 'Delete').tap();
    await button(page, '8').tap();
    await button(page, 'Check').tap();
    await expect(workLine(page, '2x = 8')).toBeVisible();

    await button(page, 'Write your own line').tap();
    await page.keyboard.type('x=4\n');
    await expect(answerField(page)).toHaveAccessibleName(/x equals 4. Correct/);
    await expect(shownText(page, '7 more to master')).toBeVisible();
  });

  test('on a keyboard, an unfinished or unreduced answer costs nothing', async ({
    page,
  }) => {
    await page.keyboard.type('8/\n');
    await expect(answerField(page)).toHaveAccessibleName(/Fix it/);
    await page.keyboard.type('2\n');
    await expect(answerField(page)).toHaveAccessibleName(/2.*Fix it/);

    for (const key of ['Backspace', 'Backspace', 'Backspace', '4', 'Enter']) {
      await page.keyboard.press(key);
    }
    await expect(shownText(page, '7 more to master')).toBeVisible();
  });

  test('Why? leads to the lesson and back to the same work', async ({page}) => {
    await button(page, 'Subtract 3 from both sides').tap();
    await button(page, 'Why?').tap();
    await button(page, 'Open the lesson').tap();
    await expect(button(page, 'Radio')).toBeHidden();
    await button(page, 'Close').tap();
    await expect(workLine(page, '2x = 8')).toBeVisible();
  });

  test('steps, typing and scratch work outlast closing and a relaunch', async ({
    page,
  }) => {
    const pad = strokes =>
      page.getByRole('img', {name: `Scratchpad with ${strokes}`});
    await button(page, 'Subtract 3 from both sides').tap();
    await button(page, 'Scratchpad').tap();
    await expect(workLine(page, '2x = 8')).toBeInViewport();
    const {x, y} = await pad(0).boundingBox();
    await touchPixels(page, [
      [x + 30, y + 30],
      [x + 60, y + 90],
      [x + 120, y + 50],
    ]);
    await button(page, 'Close scratchpad').tap();
    await button(page, 'Scratchpad').tap();
    await expect(pad(1)).toBeVisible();
    await button(page, 'Close scratchpad').tap();
    await typeAnswer(page, '-7', EXAMPLE_EQUATION);
    await expect
      .poll(() => savedOnDesk(page, 'draft'))
      .toMatchObject({draft: {answer: {row: ['-', '7']}}});

    await page.reload();
    await expect(workLine(page, '2x = 8')).toBeVisible();
    await expect(answerField(page)).toHaveAccessibleName(
      'Your answer: negative 7',
    );
    await button(page, 'Scratchpad').tap();
    await expect(pad(1)).toBeVisible();
  });
});

test('a typical wrong answer has its mistake named', async ({page}) => {
  const skill = 'percent-problems';
  const problem = Array.from({length: 20}, (_, seed) =>
    buildProblem({skillId: skill, tier: 'medium', seed}),
  ).find(({mistakes}) => mistakes.length > 0);
  const [mistake] = problem.mistakes;
  await openApp(page, {skill, tier: 'medium', seed: problem.origin.seed});
  await typeAnswer(page, mistake.answer, problem);
  await button(page, 'Check').tap();

  const diagnosis = speakSentence(t(`mistakes.${mistake.id}`));
  await expect(page.locator('#app').getByText(diagnosis)).toBeVisible();
});

for (const {shape, through, verdict} of [
  {
    shape: 'through (0, −3) and (2, 1)',
    through: [
      [-1, -5],
      [0, -3],
      [2, 1],
      [4, 5],
    ],
    verdict: 'Correct',
  },
  {
    shape: 'flat',
    through: [
      [-4, 1],
      [0, 1],
      [2, 1],
      [4, 1],
    ],
    verdict: 'Not yet',
  },
]) {
  test(`y = 2x − 3 drawn ${shape} is marked "${verdict}"`, async ({page}) => {
    await openApp(page, {example: 'graph'});
    await touchBoard(page, EXAMPLE_LINE.expected.board, through);
    await button(page, 'Check').tap();
    await expect(shownText(page, verdict)).toBeVisible();
  });
}
