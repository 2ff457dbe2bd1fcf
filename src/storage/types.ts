import type {Mode} from '../climb/work/types';
import type {Drawing, Stroke} from '../drawing/types';
import type {Entry} from '../typeset/entry/types';

export type Appearance = 'system' | 'light' | 'dark';

export interface Settings {
  soundOn: boolean;
  appearance: Appearance;
  reminderOn: boolean;
  /** `HH:mm`. */
  reminderTime: string;
  /** The reminder went off because the device refuses notifications. */
  isReminderBlocked: boolean;
}

export interface Entitlement {
  fullRouteUnlocked: boolean;
  source: 'purchase' | 'restore' | 'family';
  verifiedAt: number;
}

export interface Roster {
  ids: string[];
  /** Deleted climbers whose keys may not all be gone yet. */
  leaving: string[];
}

/** The problem that was on the screen. */
export interface Snapshot {
  climberId: string;
  mode: Mode;
  savedAt: number;
}

/** What the climber has entered but perhaps not yet checked. */
export interface Draft {
  answer?: Entry;
  choiceIndex?: number;
  drawing?: Drawing;
  ownLine?: Entry;
  /** To a move's question. */
  reply?: Entry;
}

export interface ProblemDraft {
  problemId: string;
  draft: Draft;
}

export interface Pad {
  problemId: string;
  strokes: Stroke[];
}

/** One for each mode, and for each test, since several can be unfinished. */
export type DeskSlot = Exclude<Mode, 'test'> | `test-${number}`;

/** What lies around each open problem. It is saved apart from the climb. */
export interface Desk {
  drafts: Partial<Record<DeskSlot, ProblemDraft>>;
  pads: Partial<Record<DeskSlot, Pad>>;
}
