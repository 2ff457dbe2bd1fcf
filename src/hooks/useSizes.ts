import {createContext, useContext} from 'react';
import {BREAKPOINTS, BUTTON_HEIGHT, SPACE} from '../config/spacing';

/** A small phone, any other upright screen, a phone on its side, a tablet on its side. */
export type SizeClass = 'compact' | 'regular' | 'landscape' | 'wide';

export interface Sizes {
  width: number;
  height: number;
  sizeClass: SizeClass;
  hasTwoColumns: boolean;
  /** Whether height or width is short, so that gaps and buttons shrink. */
  isTight: boolean;
  gutter: number;
  buttonHeight: number;
}

function classify(width: number, height: number): SizeClass {
  if (width > height && height < BREAKPOINTS.landscapeHeight) {
    return 'landscape';
  }
  if (width > height && width >= BREAKPOINTS.wideWidth) {
    return 'wide';
  }
  const isSmall =
    width < BREAKPOINTS.compactWidth || height < BREAKPOINTS.compactHeight;
  return isSmall ? 'compact' : 'regular';
}

export function sizesFor(width: number, height: number): Sizes {
  const sizeClass = classify(width, height);
  const isTight = sizeClass === 'compact' || sizeClass === 'landscape';
  return {
    width,
    height,
    sizeClass,
    hasTwoColumns: sizeClass === 'landscape' || sizeClass === 'wide',
    isTight,
    gutter: isTight ? SPACE.compactGutter : SPACE.gutter,
    buttonHeight: isTight ? BUTTON_HEIGHT.compact : BUTTON_HEIGHT.regular,
  };
}

export const SizesContext = createContext(sizesFor(0, 0));

export function useSizes(): Sizes {
  return useContext(SizesContext);
}
