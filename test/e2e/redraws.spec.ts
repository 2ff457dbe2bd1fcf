import {expect, test} from './support/fixture';
import {redrawsForKey, redrawsForPoint} from './support/redraws';

test('a key press redraws only the key and the answer field', async ({
  page,
}) => {
  const {inside, outside} = await redrawsForKey(page);
  expect(inside).toBeGreaterThan(0);
  expect(outside).toBe(0);
});

test('a point of a stroke redraws only the live stroke', async ({page}) => {
  const {inside, outside} = await redrawsForPoint(page);
  expect(inside).toBeGreaterThan(0);
  expect(outside).toBe(0);
});
