/** Bundles KaTeX's stylesheet with the fonts that lessons use, so that their page needs no files. */
import {readFileSync, writeFileSync} from 'node:fs';
import {FACES} from '../src/config/typography';

const OUTPUT = 'src/typeset/page/styles.generated.json';
const KATEX = 'node_modules/katex/dist';
// A third of the size of the app's own font files.
const FREDOKA = 'node_modules/@fontsource/fredoka/files/fredoka-latin';
const KATEX_FONTS = [
  'Main-Regular',
  'Math-Italic',
  'Size1-Regular',
  'Size2-Regular',
  'Size3-Regular',
  'Size4-Regular',
];

function fontFace(family: string, file: string, style = 'normal'): string {
  const type = file.split('.').at(-1);
  const source = `url(data:font/${type};base64,${readFileSync(file, 'base64')})`;
  return `@font-face{font-family:${family};font-style:${style};src:${source}}`;
}

const mathFaces = KATEX_FONTS.map(name => {
  const [family, cut] = name.split('-');
  const style = cut === 'Italic' ? 'italic' : 'normal';
  return fontFace(
    `KaTeX_${family}`,
    `${KATEX}/fonts/KaTeX_${name}.woff2`,
    style,
  );
});
const textFaces = [
  fontFace(FACES.regular, `${FREDOKA}-400-normal.woff2`),
  fontFace(FACES.medium, `${FREDOKA}-500-normal.woff2`),
];
const katexRules = readFileSync(`${KATEX}/katex.min.css`, 'utf8').replace(
  /@font-face\{[^}]*\}/g,
  '',
);

const css = [...mathFaces, ...textFaces, katexRules].join('');
writeFileSync(OUTPUT, `${JSON.stringify({css})}\n`);
