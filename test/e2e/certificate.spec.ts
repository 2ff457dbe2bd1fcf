import sharp from 'sharp';
import {button, openApp, shownText} from './support/app';
import {expect, test} from './support/fixture';

const WIDEST_NAME = '山田'.repeat(15);

const certificate = page =>
  page.getByRole('img', {name: /^Summit certificate/});

test('an unearned patch says how to earn it and how far along it is', async ({
  page,
}) => {
  await openApp(page, {demo: 'Sam'});
  await button(page, 'Patches').tap();
  const patch = name => page.getByRole('img', {name});
  await expect(patch(/^First camp\..*Earned/)).toBeVisible();
  await expect(
    patch('Month on foot. Practice 30 days in a row. 12 of 30'),
  ).toBeVisible();
  await expect(shownText(page, 'Pass the final test to earn it')).toBeVisible();
  await expect(button(page, /^Summit certificate/)).toBeHidden();
});

test('the certificate fits the present name and saves as a picture', async ({
  page,
}) => {
  await openApp(page, {demo: 'Amara', date: '2027-05-29'});
  await button(page, /switch climber$/).tap();
  await button(page, 'Rename or delete Amara').tap();
  await button(page, 'Rename').tap();
  await page.getByRole('textbox', {name: 'Name'}).fill(WIDEST_NAME);
  await button(page, 'Save').tap();
  await button(page, 'See your certificate').tap();
  await expect(certificate(page)).toHaveAccessibleName(
    new RegExp(`${WIDEST_NAME} climbed .* Summited May 29, 2027`),
  );

  const download = page.waitForEvent('download');
  await button(page, 'Save image').tap();
  const file = await download;
  expect(file.suggestedFilename()).toBe('upslope-summit-certificate.png');

  const frame = await certificate(page).boundingBox();
  const name = await certificate(page)
    .getByText(WIDEST_NAME)
    .last()
    .evaluate(label => {
      const ink = document.createRange();
      ink.selectNodeContents(label);
      return ink.getBoundingClientRect();
    });
  expect(name.left).toBeGreaterThan(frame.x);
  expect(name.right).toBeLessThan(frame.x + frame.width);
  expect(name.height).toBeLessThan(frame.height / 8);

  // The saved picture is the one on the screen, at three times the size.
  const saved = sharp(await file.path());
  expect(await saved.metadata()).toMatchObject({
    format: 'png',
    width: 3 * frame.width,
  });
  const blurred = image =>
    image.removeAlpha().resize(12, 20, {fit: 'fill'}).raw().toBuffer();
  const ours = await blurred(saved);
  const shown = await blurred(sharp(await certificate(page).screenshot()));
  const difference = ours.reduce(
    (sum, value, at) => sum + Math.abs(value - shown[at]),
    0,
  );
  expect(difference / ours.length).toBeLessThan(4);
});
