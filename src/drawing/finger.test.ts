import {passRate} from '../../test/drawing/finger';
import {SAMPLE_KEYS} from '../../test/drawing/keys';

describe.each(Object.entries(SAMPLE_KEYS))(
  'a finger that draws %s',
  (_kind, keys) => {
    test('passes at least 95% of the time when well aimed', () => {
      expect(passRate(keys, 'well', 100)).toBeGreaterThanOrEqual(0.95);
    });

    test('passes at most 5% of the time when one square off', () => {
      expect(passRate(keys, 'one-square-off', 30)).toBeLessThanOrEqual(0.05);
    });
  },
);
