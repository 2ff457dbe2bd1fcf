/** Turns the glyphs that we draw ourselves into SVG paths and metrics. */
import {readFileSync, writeFileSync} from 'node:fs';
import {create, type Font, type Path} from 'fontkit';

const OUTPUT = 'src/typeset/layout/glyphs.generated.json';
const LOWERCASE = 'abcdefghijklmnopqrstuvwxyz';
/** KaTeX has no ≠. It lays this slash over an equals sign. */
const NEGATING_SLASH = '\ue020';
const STRETCHY = '()√';

const SVG_COMMANDS = {
  moveTo: 'm',
  lineTo: 'l',
  quadraticCurveTo: 'q',
  bezierCurveTo: 'c',
  closePath: 'z',
};

/** Relative commands, y down, so that placing a glyph takes only a leading move. */
function relativePath({commands}: Path): string {
  let pen = [0, 0];
  let contourStart = pen;
  let path = '';
  for (const {command, args} of commands) {
    const absolute = args.map((value, at) =>
      Math.round(at % 2 ? -value : value),
    );
    const offsets = absolute.map((value, at) => value - (pen[at % 2] ?? 0));
    path += SVG_COMMANDS[command] + offsets.join(' ');
    pen = command === 'closePath' ? contourStart : absolute.slice(-2);
    if (command === 'moveTo') {
      contourStart = pen;
    }
  }
  return path.replaceAll(' -', '-');
}

const mathFont = (name: string) =>
  `node_modules/katex/dist/fonts/KaTeX_${name}.ttf`;

function extract(file: string, characters: string) {
  const font = create(readFileSync(file)) as Font;
  const entries = [...characters].map(character => {
    const codePoint = character.charCodeAt(0);
    if (!font.hasGlyphForCodePoint(codePoint)) {
      throw new Error(`${file} has no "${character}".`);
    }
    const {advanceWidth, bbox, path} = font.glyphForCodePoint(codePoint);
    const glyph = {
      // A slanted letter may reach past its advance: TeX's italic correction.
      width: Math.round(Math.max(advanceWidth, bbox.maxX)),
      ascent: Math.round(Math.max(0, bbox.maxY)),
      descent: Math.round(Math.max(0, -bbox.minY)),
      path: relativePath(path),
    };
    return [character, glyph] as const;
  });
  return Object.fromEntries(entries);
}

const glyphs = {
  upright: extract(
    mathFont('Main-Regular'),
    `${LOWERCASE}0123456789 .,;:?/+−±×÷⋅=<>≤≥≈%()|${NEGATING_SLASH}`,
  ),
  italic: extract(
    mathFont('Math-Italic'),
    `${LOWERCASE}${LOWERCASE.toUpperCase()}π`,
  ),
  stretchy: ['Main', 'Size1', 'Size2', 'Size3', 'Size4'].map(size =>
    extract(mathFont(`${size}-Regular`), STRETCHY),
  ),
  axis: extract('assets/fonts/Fredoka-Medium.ttf', '0123456789.−'),
};

writeFileSync(OUTPUT, `${JSON.stringify(glyphs)}\n`);
