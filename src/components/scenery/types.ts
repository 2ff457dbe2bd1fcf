import type {ReactNode} from 'react';

export interface FrameProps {
  legIndex: number;
  topBar?: ReactNode;
  /** Stands on the sky, under the top bar. */
  hero?: ReactNode;
  /** The least scenery to leave in view above the cards, on an upright screen. */
  sceneHeight?: number;
  /** When false, the children get all the spare height and nothing scrolls. */
  scrolls?: boolean;
  /** So little would leave half of a tablet empty, so the scenery keeps the whole width. */
  isSparse?: boolean;
  dock?: ReactNode;
  children: ReactNode;
}
