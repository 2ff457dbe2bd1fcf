import {addClimber, button, openApp, shownText} from './support/app';
import {expect, test} from './support/fixture';

const altitude = page => page.getByRole('heading', {name: /^[\d,]+ m$/});

test('a fresh install offers only Add climber, and a new climber starts at sea level', async ({
  page,
}) => {
  await openApp(page);
  await expect(page.getByRole('button')).toHaveText(['Add climber']);

  await addClimber(page, 'Sam');
  await expect(altitude(page)).toHaveText('0 m');
  await expect(shownText(page, 'Leg 1 · Foundations')).toBeVisible();
  await expect(page.getByRole('heading', {name: 'Kathmandu'})).toBeVisible();
  await expect(shownText(page, '8 skills and 64 problems to go')).toBeVisible();

  await button(page, 'Got it').tap();
  await page.reload();
  await expect(button(page, 'Sam, switch climber')).toBeVisible();
  await expect(button(page, 'Got it')).toBeHidden();
});

test('a bad name is explained and kept, and a good one is plain text', async ({
  page,
}) => {
  await openApp(page);
  await addClimber(page, 'Sam');
  await button(page, 'Sam, switch climber').tap();
  await button(page, 'Rename or delete Sam').tap();
  await button(page, 'Rename').tap();
  const field = page.getByRole('textbox', {name: 'Name'});
  await expect(field).toHaveValue('Sam');

  await field.fill('   ');
  await button(page, 'Save').tap();
  await expect(shownText(page, 'Type a name first.')).toBeVisible();

  await field.fill('山'.repeat(31));
  await field.press('Enter');
  await expect(shownText(page, /Use up to 30 characters/)).toBeVisible();
  await expect(field).toHaveValue('山'.repeat(31));

  const name = '<b>`x^2` {{name}} $t(a) $& 山';
  await field.fill(` ${name} `);
  await field.press('Enter');
  await expect(button(page, `${name}, switch climber`)).toBeVisible();
});

test('deleting one climber leaves the other’s altitude and patches', async ({
  page,
}) => {
  async function readAltitudeAndPatches() {
    const meters = await altitude(page).innerText();
    await button(page, 'Patches').tap();
    await page.getByRole('heading', {name: 'Patches'}).waitFor();
    const patches = await page.getByRole('main').ariaSnapshot();
    await button(page, 'Back').tap();
    return {meters, patches};
  }

  await openApp(page, {demo: 'Sam,Mateo', climber: 'Mateo'});
  const before = await readAltitudeAndPatches();
  expect(before.meters).toBe('3,440 m');

  await button(page, 'Mateo, switch climber').tap();
  await button(page, /^Sam/).hover();
  await page.mouse.down();
  await button(page, 'Delete').waitFor();
  await page.mouse.up();
  await button(page, 'Delete').tap();
  await button(page, 'Keep climber').tap();
  await expect(button(page, /^Sam/)).toBeVisible();

  await button(page, 'Rename or delete Sam').tap();
  await button(page, 'Delete').tap();
  await button(page, 'Delete for good').tap();
  await expect(button(page, /^Sam/)).toBeHidden();

  await page.reload();
  expect(await readAltitudeAndPatches()).toEqual(before);
});

test('deleting the open climber leaves no way back to their Home', async ({
  page,
}) => {
  await openApp(page, {demo: 'Noor'});
  await button(page, 'Noor, switch climber').tap();
  await button(page, 'Rename or delete Noor').tap();
  await button(page, 'Delete').tap();
  await button(page, 'Delete for good').tap();
  await expect(page.getByRole('button')).toHaveText(['Add climber']);
});
