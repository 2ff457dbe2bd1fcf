/** Fractions, scripts, radicals and brackets, after Appendix G of The TeXbook. */
import {
  AXIS_HEIGHT,
  RULE_THICKNESS,
  enclose,
  lowered,
  padded,
  rule,
  sideBySide,
  space,
  type Box,
} from './box';
import {stretchyBox, textBox} from './glyphs';

export interface Style {
  scale: number;
  /** In a sentence, an exponent or another fraction, a fraction is set small and tight. */
  isCompact: boolean;
  /** An exponent or a subscript has no space around its signs. */
  isScript?: boolean;
}

/** Parts are larger than TeX's compact ones, which are too small for a phone. */
const FRACTION = {
  roomy: {partScale: 0.88, gap: 110, topRise: 270, bottomDrop: 810},
  compact: {partScale: 0.76, gap: 60, topRise: 150, bottomDrop: 650},
};
const FRACTION_OVERHANG = 70;
const FRACTION_MARGIN = 80;
const SCRIPT = {
  scale: 0.7,
  rise: 400,
  sink: 170,
  dropFromTop: 300,
  clearance: 130,
  margin: 25,
};
const SMALLEST_SCALE = 0.55;
const ROOT = {
  gap: 110,
  barThickness: 40,
  overlap: 20,
  overhang: 60,
  indexInset: 230,
};
/** How much shorter than its contents a bracket may be. */
const BRACKET_SHORTFALL = 300;
const BAR_MARGIN = 115;
const CARET = {width: 90, ascent: 690, descent: 0};
const SLOT = {width: 620, margin: 70};

function shrunk(style: Style, by: number): Style {
  const scale = Math.max(SMALLEST_SCALE, style.scale * by);
  return {...style, scale, isCompact: true};
}

function fractionMeasures({isCompact}: Style) {
  return isCompact ? FRACTION.compact : FRACTION.roomy;
}

export function fractionPartStyle(style: Style): Style {
  return shrunk(style, fractionMeasures(style).partScale);
}

export function scriptStyle(style: Style): Style {
  return {...shrunk(style, SCRIPT.scale), isScript: true};
}

export function fractionBox(top: Box, bottom: Box, style: Style): Box {
  const {scale} = style;
  const {gap, topRise, bottomDrop} = fractionMeasures(style);
  const axis = -AXIS_HEIGHT * scale;
  const thickness = RULE_THICKNESS * scale;
  const clearance = gap * scale + thickness / 2;
  const width =
    Math.max(top.width, bottom.width) + 2 * FRACTION_OVERHANG * scale;
  const centered = (box: Box, y: number) => ({
    box,
    x: (width - box.width) / 2,
    y,
  });
  const stack = enclose([
    centered(top, axis - Math.max(topRise * scale, clearance + top.descent)),
    centered(rule(width, thickness), axis + thickness / 2),
    centered(
      bottom,
      axis + Math.max(bottomDrop * scale, clearance + bottom.ascent),
    ),
  ]);
  return padded(stack, FRACTION_MARGIN * scale);
}

export function exponentBox(
  inner: Box,
  base: Box | undefined,
  {scale}: Style,
): Box {
  const rise = Math.max(
    SCRIPT.rise * scale,
    (base?.ascent ?? 0) - SCRIPT.dropFromTop * scale,
    inner.descent + SCRIPT.clearance * scale,
  );
  return padded(lowered(inner, -rise), SCRIPT.margin * scale);
}

export function subscriptBox(inner: Box, {scale}: Style): Box {
  return sideBySide([
    lowered(inner, SCRIPT.sink * scale),
    space(2 * SCRIPT.margin * scale),
  ]);
}

export function rootBox(inner: Box, index: 2 | 3, {scale}: Style): Box {
  const thickness = ROOT.barThickness * scale;
  const leastTop =
    Math.max(inner.ascent, CARET.ascent * scale) + ROOT.gap * scale + thickness;
  const needed = leastTop + inner.descent;
  const sign = stretchyBox('√', needed, scale);
  const height = sign.ascent + sign.descent;
  const top = -leastTop - (height - needed) / 2;
  const barWidth = inner.width + (ROOT.overlap + ROOT.overhang) * scale;
  const parts = [
    {box: sign, x: 0, y: top + sign.ascent},
    {
      box: rule(barWidth, thickness),
      x: sign.width - ROOT.overlap * scale,
      y: top + thickness,
    },
    {box: inner, x: sign.width, y: 0},
  ];
  if (index !== 2) {
    const box = textBox(String(index), 'upright', SMALLEST_SCALE * scale);
    parts.push({box, x: ROOT.indexInset * scale, y: top + 0.4 * height});
  }
  return enclose(parts);
}

function bracketHeight(inner: Box, scale: number): number {
  const axis = AXIS_HEIGHT * scale;
  const reach = Math.max(inner.ascent - axis, inner.descent + axis);
  return 2 * reach - BRACKET_SHORTFALL * scale;
}

export function parenthesesBox(inner: Box, {scale}: Style): Box {
  const height = bracketHeight(inner, scale);
  return sideBySide([
    stretchyBox('(', height, scale),
    inner,
    stretchyBox(')', height, scale),
  ]);
}

export function barsBox(inner: Box, {scale}: Style): Box {
  const {ascent, descent} = stretchyBox(
    '(',
    bracketHeight(inner, scale),
    scale,
  );
  const stroke = lowered(
    rule(RULE_THICKNESS * scale, ascent + descent),
    descent,
  );
  const bar = padded(stroke, BAR_MARGIN * scale);
  return sideBySide([bar, inner, bar]);
}

export function caretBox({scale}: Style): Box {
  return {
    width: CARET.width,
    ascent: CARET.ascent * scale,
    descent: CARET.descent,
    tag: 'caret',
  };
}

/** An empty active slot is as wide as a blank, so that nothing jumps when the caret leaves. */
export function activeSlotBox(inner: Box, {scale}: Style): Box {
  const spare = Math.max(0, SLOT.width * scale - inner.width);
  return {...padded(inner, spare / 2 + SLOT.margin * scale), tag: 'active'};
}
