import {useDeferredValue, type ReactNode} from 'react';

interface OutOfSightProps {
  /** Whether the part has come into sight, and so cannot wait. */
  isNeeded?: boolean;
  children: ReactNode;
}

/** For a large part that is unseen at first. It is built after its screen has shown. */
export function OutOfSight({isNeeded, children}: OutOfSightProps) {
  const hasScreenShown = useDeferredValue(true, false);
  return (isNeeded || hasScreenShown) && children;
}
