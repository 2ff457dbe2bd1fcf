import {clustersOf, joinShortWords} from './clusters';
import {
  outlineAxisNumbers,
  outlineEntry,
  outlineMath,
  outlineOperation,
} from './outline';

const fraction = (top, bottom) => ({kind: 'fraction', slots: [top, bottom]});
const atEnd = row => ({row, caret: {within: [], offset: row.length}});
const widthOf = math => outlineMath(math).width;
const inkOf = row => outlineEntry(atEnd(row), {}).path;

test('a minus has space around it only between terms', () => {
  const minus = widthOf('-3') - widthOf('3');
  expect(minus).toBe(778);
  expect(widthOf('3 - 3')).toBe(2 * widthOf('3') + minus + 2 * 222);
});

test('a fraction stacks and an exponent rises', () => {
  const flat = outlineMath('2');
  expect(outlineMath('1/2').ascent).toBeGreaterThan(flat.ascent);
  expect(outlineMath('1/2').descent).toBeGreaterThan(flat.descent);
  expect(outlineMath('2^2').ascent).toBeGreaterThan(flat.ascent);
  expect(outlineMath('2^2').descent).toBe(flat.descent);
});

test('brackets grow around a fraction, but not around a square', () => {
  const bracketsOf = inner => widthOf(`(${inner})`) - widthOf(inner);
  expect(bracketsOf('x^2 + 1')).toBeCloseTo(bracketsOf('x + 1'));
  expect(bracketsOf('x/2 + 1')).toBeGreaterThan(bracketsOf('x + 1'));
});

test('a radical clears whatever is under it', () => {
  for (const inner of ['x^2', '1/2', '(1/2)/(x^2/3)']) {
    expect(outlineMath(`sqrt(${inner})`).ascent).toBeGreaterThan(
      outlineMath(inner).ascent,
    );
  }
});

test('a system aligns on its longest left side, and a chain on nothing', () => {
  const system = outlineMath('x = 12345; 3x + 2y = 5');
  expect(system.relationX).toBe(outlineMath('3x + 2y = 5').relationX);
  expect(system.width).toBeGreaterThan(widthOf('3x + 2y = 5'));
  expect(outlineMath('1 < x < 4').relationX).toBeUndefined();
});

test('an operation brackets a negative operand', () => {
  expect(outlineOperation({sign: '÷', math: '-3'})).toEqual(
    outlineOperation({sign: '÷', math: '(-3)'}),
  );
});

describe('an entry', () => {
  test('looks exactly like the line that it will become', () => {
    const squared = {kind: 'exponent', slots: [['2']]};
    const row = ['-', '(', fraction(['x'], ['1', '2']), '+', '1', ')', squared];
    expect(inkOf(row)).toBe(outlineMath('-(x/12 + 1)^2').path);
    expect(inkOf(['2', fraction(['1'], ['2'])])).toBe(
      outlineMath('2 1/2').path,
    );
  });

  test('shows a blank in an empty slot', () => {
    expect(inkOf([fraction(['3'], [])])).toBe(outlineMath('3/▢').path);
  });

  test('tints the slot that holds the caret, and only a slot', () => {
    const row = [fraction(['3'], ['2'])];
    const inBottom = {within: [{atom: 0, slot: 1}], offset: 1};
    const {caret, active} = outlineEntry(
      {row, caret: inBottom},
      {hasCaret: true},
    );
    expect(active.y + active.height).toBeGreaterThan(0);
    expect(caret.x).toBeGreaterThan(active.x);
    expect(caret.x + caret.width).toBeLessThan(active.x + active.width);
    expect(outlineEntry(atEnd(row), {hasCaret: true}).active).toBeUndefined();
  });
});

test('punctuation stays with the math in a sentence', () => {
  const shapes = clustersOf('It costs $`5`, so (`x`).').map(cluster =>
    cluster.map(part => (typeof part === 'string' ? part : '#')).join(''),
  );
  expect(shapes).toEqual(['It', 'costs', '$#,', 'so', '(#).']);
});

test('short words join, but never across math', () => {
  const joined = joinShortWords(clustersOf('Add `3` to both of the sides'));
  const texts = joined.map(([part]) => (typeof part === 'string' ? part : '#'));
  expect(texts).toEqual(['Add', '#', 'to both of', 'the sides']);
});

test('an axis has its own glyph for each sign in a number, and centers the number', () => {
  const outlineOf = text => outlineAxisNumbers([{text, x: 10, y: 0}]);
  const signs = [...'0123456789.−?'];
  const shapes = new Set(signs.map(sign => outlineOf(sign).path));
  expect(shapes.size).toBe(signs.length);

  const {path, width: rightEnd} = outlineOf('−12.5');
  const leftEnd = parseInt(path.slice(1));
  expect((leftEnd + rightEnd) / 2).toBeCloseTo(10_000, -1);
});
