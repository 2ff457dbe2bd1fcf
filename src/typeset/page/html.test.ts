import {texOf} from '../tex';
import {PAGE_HTML} from './document';
import {lineHtml, sentenceHtml} from './html';

const ROOM = {width: 330, fontScale: 1};

test.each([
  ['(x + 1)/2 <= 3', '\\frac{x+1}{2}\\le 3'],
  ['(2/3)^2', '{\\left(\\frac{2}{3}\\right)}^{2}'],
  ['2 1/2', '2\\tfrac{1}{2}'],
  ['cbrt(a_1)', '\\sqrt[3]{a_{1}}'],
  ['25% * 12000', '25\\%\\cdot 12{,}000'],
])('writes %s as TeX', (math, tex) => {
  expect(texOf(math)).toBe(tex);
});

test.each([
  'x = (-b ± sqrt(b^2 - 4ac))/(2a)',
  '|x/2 - 1| ≠ ▢ or |x| ≈ πr^2',
  'a_(n-1)^2 × f{4} ÷ 3',
  'x + y = 3; x - y = 1',
  'all real numbers',
])('KaTeX takes %s', math => {
  expect(lineHtml(math, 25, ROOM)).toContain('class="katex"');
});

test('text stays text', () => {
  const html = sentenceHtml('<b>Tom</b> & `x < 3`<i>');
  expect(html).not.toMatch(/<b>|<i>| & /);
  expect(html).toContain('&#60;b&#62;Tom');
});

test('the page names nothing outside itself', () => {
  expect(PAGE_HTML).toContain("default-src 'none'");
  expect(PAGE_HTML).not.toMatch(/url\((?!data:)|https?:|\b(src|href)="/);
});
