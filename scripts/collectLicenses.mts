// Gathers the licenses of the fonts and icons for the Credits screen.
import {readFileSync, writeFileSync} from 'node:fs';
import {create, type Font} from 'fontkit';

/** Undoes a license file's hard wrapping and drops its ruled lines. */
function paragraphsOf(file: string): string[] {
  return readFileSync(file, 'utf8')
    .replace(/^-+\s*$/gm, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

const fredoka = paragraphsOf('assets/fonts/OFL.txt');
const [, ...openFontLicense] = fredoka;
// KaTeX's fonts have a license of their own, which only the font files name.
const mathFont = create(
  readFileSync('node_modules/katex/dist/fonts/KaTeX_Main-Regular.ttf'),
) as Font;

writeFileSync(
  'src/components/settings/licenses.generated.json',
  JSON.stringify({
    fredoka,
    katex: [
      ...paragraphsOf('node_modules/katex/LICENSE'),
      mathFont.copyright,
      ...openFontLicense,
    ],
    lucide: paragraphsOf('node_modules/lucide-react-native/LICENSE'),
  }),
);
