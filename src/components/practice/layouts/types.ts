import type {ReactNode} from 'react';
import type {OpenProblem} from '../../../climb/types';

/** The screen's parts, which each layout arranges. One that is not showing is `false`. */
export interface LayoutProps {
  open: OpenProblem;
  /** Puts the keypad away, where that gives the problem more room. */
  onMakeRoom?(): void;
  /** Without it, the work card reaches the top of the screen. */
  hasSky: boolean;
  hasKeypad: boolean;
  page: ReactNode;
  moves: ReactNode;
  board: ReactNode;
  help: ReactNode;
  ask: ReactNode;
  answer: ReactNode;
  note: ReactNode;
  keypad: ReactNode;
  actions: ReactNode;
  scratchpad: ReactNode;
}
