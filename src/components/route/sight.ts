import {createContext, useContext} from 'react';
import {useStore} from 'zustand/react';
import {createStore} from 'zustand/vanilla';

/** The places on the route at the bottom and at the top of the screen. */
export interface Sight {
  lowest: number;
  highest: number;
}

/** In stretches, so that a scene has loaded by the time it scrolls in. */
const LEAD = 2;

/** A store, so that scrolling renders only the stretches that it brings near. */
export const createSight = (first: Sight) => createStore(() => first);

export const SightContext = createContext(
  createSight({lowest: -Infinity, highest: Infinity}),
);

export function useIsNearSight(place: number): boolean {
  return useStore(
    useContext(SightContext),
    ({lowest, highest}) => place > lowest - LEAD && place < highest + LEAD,
  );
}
