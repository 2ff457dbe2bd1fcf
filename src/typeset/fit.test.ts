import {TYPESET} from '../config/typeset';
import {fitMath, sharedAxis} from './fit';

const drawnWidth = ({outline, size}) => (outline.width * size) / 1000;
const signPlace = ({outline, size, shift}) =>
  shift + ((outline.relationX - outline.width / 2) * size) / 1000;

test('a line that fits keeps its size, times the font scale', () => {
  expect(fitMath('x = 4', 28, {width: 300, fontScale: 1.5}).size).toBe(42);
});

test('lines of different sizes share one place for their sign', () => {
  const lines = [
    {math: '6x + 9 = 2x + 3', size: 22},
    {math: '4x + 9 = 3', size: 22},
    {math: 'x = -3/2', size: 30},
  ];
  const room = {width: 330, fontScale: 1, axis: sharedAxis(lines)};
  const [first, ...others] = lines.map(({math, size}) =>
    signPlace(fitMath(math, size, room)),
  );
  others.forEach(place => expect(place).toBeCloseTo(first));
});

test.each([
  '-12x + 5/8 = -3(4x - 7)',
  '(2x + 3)(x^2 - 4x + 5) = 2x^3 - 8x^2 + 10x + 3x^2 - 12x + 15',
  '2x - 7 <= -13 or 5x + 12 > 47',
  '0.25x + 0.1y + 12 = 4.6x - 3; x + y = 25',
])('%s stays legible and inside any room', math => {
  const axis = sharedAxis([{math, size: 28}]);
  for (const width of [270, 330, 580]) {
    for (const fontScale of [1, 1.5]) {
      const fitted = fitMath(math, 28, {width, fontScale, axis});
      expect(fitted.size).toBeGreaterThanOrEqual(
        TYPESET.smallestSize * fontScale,
      );
      expect(drawnWidth(fitted) + 2 * Math.abs(fitted.shift)).toBeLessThan(
        width + 0.01,
      );
      expect(fitted.overflows).toBe(false);
    }
  }
});

test('a line that cannot break has to scroll', () => {
  const math = '(x^5 + 2x^4 + 3x^3 + 4x^2 + 5x + 6)/2';
  expect(fitMath(math, 28, {width: 200, fontScale: 1}).overflows).toBe(true);
});
