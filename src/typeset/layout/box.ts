/** Layout measures in the fonts' own units. The baseline is y = 0, and y grows downward. */
export const UNITS_PER_EM = 1000;
/** The height of a minus sign, on which fractions and brackets center. */
export const AXIS_HEIGHT = 250;
export const RULE_THICKNESS = 44;

export interface Extent {
  width: number;
  ascent: number;
  descent: number;
}

export interface Box extends Extent {
  /** Relative SVG commands, starting from the box's origin. */
  path?: string;
  parts?: Placed[];
  /** Asks the outline to report where this box ends up. */
  tag?: 'caret' | 'active';
}

export interface Placed {
  box: Box;
  x: number;
  y: number;
}

export function space(width: number): Box {
  return {width, ascent: 0, descent: 0};
}

/** The smallest box around some parts. */
export function enclose(parts: Placed[]): Box {
  const around = {width: 0, ascent: 0, descent: 0, parts};
  for (const {box, x, y} of parts) {
    around.width = Math.max(around.width, x + box.width);
    around.ascent = Math.max(around.ascent, box.ascent - y);
    around.descent = Math.max(around.descent, box.descent + y);
  }
  return around;
}

export function sideBySide(boxes: readonly Box[]): Box {
  let end = 0;
  const parts = boxes.map(box => {
    const x = end;
    end += box.width;
    return {box, x, y: 0};
  });
  return enclose(parts);
}

export function lowered(box: Box, by: number): Box {
  return enclose([{box, x: 0, y: by}]);
}

export function padded(box: Box, by: number): Box {
  return sideBySide([space(by), box, space(by)]);
}

/** A filled rectangle on the baseline. It winds as glyphs do, so overlaps stay solid. */
export function rule(width: number, height: number): Box {
  const [across, up] = [Math.round(width), Math.round(height)];
  return {width, ascent: height, descent: 0, path: `v${-up}h${across}v${up}z`};
}
