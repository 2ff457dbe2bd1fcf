const NO_INSETS = {top: 0, right: 0, bottom: 0, left: 0};

function device(width: number, height: number, insets = {}) {
  return {viewport: {width, height}, insets: {...NO_INSETS, ...insets}};
}

/** Windows, with the insets of their status bars, notches and home bars. */
export const DEVICES = {
  'smallest phone': device(320, 568, {top: 20}),
  'small phone': device(360, 640, {top: 24}),
  phone: device(390, 844, {top: 47, bottom: 34}),
  'small phone on its side': device(640, 360),
  'phone on its side': device(844, 390, {left: 47, right: 47, bottom: 21}),
  tablet: device(820, 1180, {top: 24, bottom: 20}),
  'tablet on its side': device(1180, 820, {top: 24, bottom: 20}),
  'small window': device(960, 600),
  'large window': device(1440, 900),
};

export type Device = ReturnType<typeof device>;
