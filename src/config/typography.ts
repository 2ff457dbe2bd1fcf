/** PostScript names, which are also the files' names in assets/fonts. */
export const FACES = {
  regular: 'Fredoka-Regular',
  medium: 'Fredoka-Medium',
  bold: 'Fredoka-SemiBold',
};

export type Weight = keyof typeof FACES;

export const TYPE_SCALE = {
  altitude: {size: 56, weight: 'bold', leading: 1.08},
  title: {size: 30, weight: 'bold', leading: 1.16},
  heading: {size: 22, weight: 'bold', leading: 1.2},
  button: {size: 19, weight: 'bold', leading: 1.2},
  key: {size: 23, weight: 'medium', leading: 1.2},
  row: {size: 17, weight: 'medium', leading: 1.24},
  tool: {size: 12, weight: 'medium', leading: 1.24},
  body: {size: 16, weight: 'regular', leading: 1.28},
  caption: {size: 14, weight: 'regular', leading: 1.28},
  overline: {size: 12, weight: 'bold', leading: 1.28},
} satisfies Record<string, {size: number; weight: Weight; leading: number}>;

export type TextVariant = keyof typeof TYPE_SCALE;

export const MAX_TEXT_SCALE = 2;

/** From this text scale up, what sat side by side is stacked. */
export const LARGE_TEXT_SCALE = 1.4;

const LARGEST_FULLY_SCALED_SIZE = TYPE_SCALE.body.size;

/** As on both phone systems, type that is already large grows less. */
export function scaledSize(size: number, textScale: number): number {
  const share = Math.min(1, LARGEST_FULLY_SCALED_SIZE / size) ** 2;
  return size * (1 + (textScale - 1) * share);
}
