import {enclose, sideBySide, type Box} from './box';
import glyphs from './glyphs.generated.json';

type Glyph = Required<Pick<Box, 'width' | 'ascent' | 'descent' | 'path'>>;
type Face = 'upright' | 'italic' | 'axis';

const FACES: Record<Face, Record<string, Glyph>> = glyphs;
const NEGATING_SLASH = '\ue020';

/** Math uses few glyphs at few scales, so each is scaled only once. */
const scaledGlyphs = new Map<Glyph, Map<number, Glyph>>();

function resize(glyph: Glyph, scale: number): Glyph {
  return {
    width: glyph.width * scale,
    ascent: glyph.ascent * scale,
    descent: glyph.descent * scale,
    path: glyph.path.replace(/\d+/g, length =>
      String(Math.round(Number(length) * scale * 10) / 10),
    ),
  };
}

function scaled(glyph: Glyph, scale: number): Glyph {
  if (scale === 1) {
    return glyph;
  }
  const byScale = scaledGlyphs.get(glyph) ?? new Map<number, Glyph>();
  const result = byScale.get(scale) ?? resize(glyph, scale);
  scaledGlyphs.set(glyph, byScale.set(scale, result));
  return result;
}

function characterBox(character: string, face: Face, scale: number): Box {
  if (character === '≠') {
    const layers = ['=', NEGATING_SLASH].map(layer =>
      characterBox(layer, face, scale),
    );
    return enclose(layers.map(box => ({box, x: 0, y: 0})));
  }
  return scaled(FACES[face][character] ?? glyphs.upright['?'], scale);
}

export function textBox(text: string, face: Face, scale: number): Box {
  return sideBySide(
    [...text].map(character => characterBox(character, face, scale)),
  );
}

/** The smallest cut of a bracket or radical sign that is tall enough. */
export function stretchyBox(
  character: '(' | ')' | '√',
  height: number,
  scale: number,
): Box {
  const heightOf = (glyph: Glyph) => glyph.ascent + glyph.descent;
  const cut = glyphs.stretchy
    .map(size => size[character])
    .reduce((chosen, larger) =>
      heightOf(chosen) * scale >= height ? chosen : larger,
    );
  return scaled(cut, Math.max(scale, height / heightOf(cut)));
}

/** A rounded frame: an outer contour, and an inner one wound the other way. */
const BLANK: Glyph = {
  width: 760,
  ascent: 690,
  descent: 40,
  path:
    'm190-690h380q130 0 130 130v470q0 130-130 130h-380q-130 0-130-130v-470q0-130 130-130z' +
    'm0 50q-80 0-80 80v470q0 80 80 80h380q80 0 80-80v-470q0-80-80-80z',
};

export function blankBox(scale: number): Box {
  return scaled(BLANK, scale);
}
