import type {ReactNode} from 'react';

/** Typeset by the page. The app speaks it, and may lay a control over it. */
interface TypesetBlock {
  id: string;
  html: string;
  spoken: string;
  control?: ReactNode;
}

/** Drawn by the app, in a gap that the page leaves for it. */
interface DrawnBlock {
  id: string;
  view: ReactNode;
}

export type Block = TypesetBlock | DrawnBlock;

/** The blocks to bring into view, by their ids. The first wins where not all fit. */
export interface Spotlight {
  first: string;
  last: string;
}

/** Where the lesson leads: into practice, back to an open problem, or to the purchase. */
export type LessonExit = 'practice' | 'return' | 'unlock';
