import type {ReactNode} from 'react';
import {useIsNearSight} from './sight';

interface NearSightProps {
  place: number;
  children: ReactNode;
}

/** Holds pictures only while they are near the screen. A decoded scene takes about 5 MB. */
export function NearSight({place, children}: NearSightProps) {
  return useIsNearSight(place) && children;
}
