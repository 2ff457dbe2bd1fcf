import type {Box, Extent} from './box';

export interface Area {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Math ready to draw: all its ink as one SVG path, in thousandths of an em. */
export interface Outline extends Extent {
  path: string;
  /** The middle of the relation sign, on which lines align. */
  relationX?: number;
  caret?: Area;
  active?: Area;
}

export function trace(whole: Box): Outline {
  const {width, ascent, descent} = whole;
  const outline: Outline = {width, ascent, descent, path: ''};

  function visit(box: Box, x: number, y: number): void {
    if (box.path) {
      outline.path += `M${Math.round(x)} ${Math.round(y)}${box.path}`;
    }
    if (box.tag) {
      const height = box.ascent + box.descent;
      outline[box.tag] = {x, y: y - box.ascent, width: box.width, height};
    }
    box.parts?.forEach(part => visit(part.box, x + part.x, y + part.y));
  }

  visit(whole, 0, 0);
  return outline;
}
