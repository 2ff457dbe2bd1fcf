import {createContext, useContext} from 'react';
import {LARGE_TEXT_SCALE} from '../config/typography';

export const TextScaleContext = createContext(1);

export function useTextScale(): number {
  return useContext(TextScaleContext);
}

export function useHasLargeText(): boolean {
  return useTextScale() >= LARGE_TEXT_SCALE;
}
