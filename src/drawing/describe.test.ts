import {SAMPLE_KEYS, line} from '../../test/drawing/keys';
import {describeFigure, describeTargets} from './describe';
import {STANDARD_GRID as grid} from './grid';

const axis = {min: 0, max: 20, step: 10};

// prettier-ignore
test.each([
  [{kind: 'table', headings: 'top', rows: [['`x`', '`y`'], ['`1`', '`4`'], ['`2`', '`7`']]}, 'Row 2: `1`, `4`. Row 3: `2`, `7`.'],
  [{kind: 'table', headings: 'left', rows: [['`x`', '`1`', '`2`'], ['`y`', '`4`', '`7`']]}, 'Column 2: `1`, `4`. Column 3: `2`, `7`.'],
  [{kind: 'mapping', pairs: [[1, 4], [1, -5]]}, '`1` goes to `4`. `1` goes to `-5`.'],
  [{kind: 'graph', grid, plots: [line([0, 1], [5, 3])]}, 'A line through `(-5, -1)`, `(0, 1)`, `(5, 3)`.'],
  [{kind: 'number-line', axis, marks: [5]}, 'in steps of `10`. A point at `5`.'],
  [{kind: 'dot-plot', axis, sets: [{name: 'A', values: [0, 0, 10]}]}, 'A: Points at `0`, `0`, `10`.'],
  [{kind: 'box-plot', axis, sets: [{five: [2, 5, 8, 14, 20]}]}, 'first quartile `5`, median `8`, third quartile `14`'],
  [{kind: 'histogram', axis, counts: [3, 8], countTitle: 'Hikers'}, 'From `10` to `20`: `8`.'],
  [{kind: 'right-triangle', labels: {base: '`6`', height: '`8`', hypotenuse: '`c`'}}, 'base `6`, height `8` and hypotenuse `c`'],
])('figure %# gives its data', (figure, data) => {
  expect(describeFigure(figure)).toContain(data);
});

test('an answer is put into words', () => {
  expect(describeTargets(SAMPLE_KEYS.intervals[0])).toBe(
    'A ray going right from an open circle at `2`.',
  );
  expect(describeTargets(SAMPLE_KEYS.halfPlane[1])).toBe(
    'A dashed line through `(0, 3)`, `(1, 1)`, shaded below.',
  );
});
