import {createContext, useContext} from 'react';
import type {Controls} from './createControls';

export const ControlsContext = createContext<Controls | null>(null);

export function useControls(): Controls {
  const controls = useContext(ControlsContext);
  if (!controls) {
    throw new Error('The controls exist only inside the Practice screen.');
  }
  return controls;
}
