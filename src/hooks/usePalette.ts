import {createContext, useContext} from 'react';
import {DARK_PALETTE, LIGHT_PALETTE, type Palette} from '../config/palette';

export const IsDarkContext = createContext(false);

export function useIsDark(): boolean {
  return useContext(IsDarkContext);
}

export function usePalette(): Palette {
  return useIsDark() ? DARK_PALETTE : LIGHT_PALETTE;
}
