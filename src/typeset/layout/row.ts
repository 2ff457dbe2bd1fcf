import {castRoles, spaceBefore, wordText, type CastMark} from '../marks/signs';
import type {Mark} from '../marks/types';
import {sideBySide, space, type Box} from './box';
import {blankBox, textBox} from './glyphs';
import {
  activeSlotBox,
  barsBox,
  caretBox,
  exponentBox,
  fractionBox,
  fractionPartStyle,
  parenthesesBox,
  rootBox,
  scriptStyle,
  subscriptBox,
  type Style,
} from './shapes';

/** A mark that has been measured, and the space to its left. */
export interface Piece extends CastMark {
  box: Box;
  gap: number;
}

function markBox(mark: Mark, style: Style, previous: Box | undefined): Box {
  switch (mark.kind) {
    case 'number':
    case 'sign':
      return textBox(mark.text, 'upright', style.scale);
    case 'letter':
      return textBox(mark.text, 'italic', style.scale);
    case 'word':
      return textBox(wordText(mark.word), 'upright', style.scale);
    case 'blank':
      return blankBox(style.scale);
    case 'fraction': {
      const own = mark.isMixedPart ? {...style, isCompact: true} : style;
      const partStyle = fractionPartStyle(own);
      return fractionBox(
        rowBox(mark.top, partStyle),
        rowBox(mark.bottom, partStyle),
        own,
      );
    }
    case 'exponent':
      return exponentBox(
        rowBox(mark.inner, scriptStyle(style)),
        previous,
        style,
      );
    case 'subscript':
      return subscriptBox(rowBox(mark.inner, scriptStyle(style)), style);
    case 'root':
      return rootBox(rowBox(mark.inner, style), mark.index, style);
    case 'fence': {
      const fenceBox = mark.fence === 'abs' ? barsBox : parenthesesBox;
      return fenceBox(rowBox(mark.inner, style), style);
    }
    case 'caret':
      return caretBox(style);
    case 'active':
      return activeSlotBox(rowBox(mark.inner, style), style);
  }
}

export function measure(marks: readonly Mark[], style: Style): Piece[] {
  let previous: Box | undefined;
  return castRoles(marks).map((cast, index) => {
    const box = markBox(cast.mark, style, previous);
    const gap = style.isScript ? 0 : spaceBefore(cast) * style.scale;
    if (cast.mark.kind === 'caret') {
      // Between two marks the caret leaves the space to the second.
      return {...cast, box, gap: index === marks.length - 1 ? gap : 0};
    }
    previous = box;
    return {...cast, box, gap};
  });
}

export function joinPieces(pieces: readonly Piece[]): Box {
  return sideBySide(
    pieces.flatMap(({box, gap}, index) =>
      index > 0 && gap > 0 ? [space(gap), box] : [box],
    ),
  );
}

export function rowBox(marks: readonly Mark[], style: Style): Box {
  return joinPieces(measure(marks, style));
}

/** The middle of a row's relation sign, where it has exactly one. */
export function relationX(pieces: readonly Piece[]): number | undefined {
  const [sign, another] = pieces.filter(piece => piece.role === 'relation');
  if (!sign || another) {
    return undefined;
  }
  const throughSign = joinPieces(pieces.slice(0, pieces.indexOf(sign) + 1));
  return throughSign.width - sign.box.width / 2;
}
