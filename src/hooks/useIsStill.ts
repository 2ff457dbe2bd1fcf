import {createContext, useContext} from 'react';

export const IsStillContext = createContext(false);

/** Whether the person has asked their device for reduced motion. */
export function useIsStill(): boolean {
  return useContext(IsStillContext);
}
