import fc from 'fast-check';
import {STANDARD_GRID} from '../grid';
import {frameGrid, textWidth} from './frame';
import {placeLabels} from './labels';

const SIDE = 280;
const FONT_SIZE = 12;
const frame = frameGrid(
  {width: SIDE, height: SIDE, fontSize: FONT_SIZE},
  STANDARD_GRID,
);
const halfWidth = ({text}) => textWidth(text, FONT_SIZE) / 2;
const collide = (a, b) =>
  Math.abs(a.at[0] - b.at[0]) < halfWidth(a) + halfWidth(b) &&
  Math.abs(a.at[1] - b.at[1]) < FONT_SIZE;

test('the pairs of any three points stay in the picture and apart', () => {
  const coordinate = fc.integer({min: -6, max: 6});
  const three = fc.uniqueArray(fc.tuple(coordinate, coordinate), {
    minLength: 3,
    maxLength: 3,
    selector: String,
  });
  fc.assert(
    fc.property(three, points => {
      const labels = placeLabels(frame, [
        {kind: 'dots', points, showsPairs: true},
      ]);
      expect(labels).toHaveLength(3);
      for (const label of labels) {
        const [x] = label.at;
        expect(Math.min(x, SIDE - x)).toBeGreaterThan(halfWidth(label));
        expect(labels.filter(other => collide(label, other))).toEqual([label]);
      }
    }),
    {seed: 1},
  );
});
