import type {ReactNode} from 'react';
import {useIsSettled} from '../../hooks/useIsSettled';

/** Holds back the signs of an overflow, since steps fold and figures shrink a moment after one. */
export function IfLasting({children}: {children: ReactNode}) {
  return useIsSettled('cut') && children;
}
