import type {MistakeId} from '../algebra/mistakes/ids';
import type {Notation} from '../algebra/syntax/tree';
import type {Origin} from '../course/problem';
import type {Sentence} from '../i18n';
import type patchWords from '../i18n/locales/en/patches.json';
import type {Mode, Work} from './work/types';

/** A local calendar date, as `yyyy-MM-dd`. These sort as text. */
export type LocalDate = string;

export interface Climber {
  id: string;
  name: string;
  /** Home says once that topics can be picked and camps tested out of. */
  hasSeenTip: boolean;
}

export interface Standing {
  altitudeM: number;
  /** The legs whose camps are reached. Testing out can leave gaps. */
  camps: number[];
}

export interface Tally {
  answered: number;
  correct: number;
}

export interface Result {
  isCorrect: boolean;
  isHintFree: boolean;
}

/** The tally and the mistakes count every answer; the rest, only practice. */
export interface SkillProgress extends Tally {
  mistakes: Partial<Record<MistakeId, number>>;
  isMastered: boolean;
  /** Oldest first. */
  recent: Result[];
  missRun: number;
  lastSeenAt: number;
}

export type SkillPause =
  | {kind: 'mastered'; skillId: string; nextSkillId?: string}
  | {kind: 'lesson-offer'; skillId: string};

/** What Practice shows between two problems. */
export type Pause = SkillPause | {kind: 'test-offer'; legIndex: number};

export interface Guide {
  /** The skill being learned. It is named only here, so there is never a second. */
  skillId?: string;
  /** A mastered skill that the climber has picked to go over. */
  pickedSkillId?: string;
  /** The place in the mix of current and review problems. */
  turn: number;
  reviewsBeforeOffer: number;
  /** Comes before the next problem. */
  pause?: SkillPause;
}

export interface Streak {
  /** The latest dates with an answer, in the order lived, and the streak on each. */
  recent: {date: LocalDate; days: number}[];
}

export interface OpenProblem {
  id: string;
  /** The leg that must be open for the problem to be worked on. */
  legIndex: number;
  work: Work;
  /** What the right answer earned. 0 at the leg's cap. */
  gainM: number;
}

/** A test or a Weather Window. */
export interface ProblemSet {
  legIndex: number;
  /** When it was started. */
  date: LocalDate;
  origins: Origin[];
  /** The problems graded so far, as the climber left them. */
  results: Work[];
  gainM: number;
}

/** A test left unfinished when another was started. */
export interface ParkedTest {
  test: ProblemSet;
  open?: OpenProblem;
}

export type SetMode = 'test' | 'window';

export interface Certificate {
  date: LocalDate;
  score: number;
}

/** What the patches for good habits count. */
export interface Habits {
  hintFreeRun: number;
  corrections: number;
  drawings: number;
  windows: number;
  bestWindow: number;
}

export type PatchId = keyof typeof patchWords.names;

export interface EarnedPatch {
  date: LocalDate;
  isSeen: boolean;
}

export interface Miss {
  origin: Origin;
  date: LocalDate;
  title: Sentence;
  math?: Notation;
  mistake?: MistakeId;
}

export interface DayLog extends Tally {
  date: LocalDate;
  /** At the day's last answer. */
  altitudeM: number;
}

/** One climber's whole mountain. None of it grows with the answers given. */
export interface Climb {
  climber: Climber;
  standing: Standing;
  skills: Partial<Record<string, SkillProgress>>;
  guide: Guide;
  streak: Streak;
  /** The best score in each test, by its leg. */
  scores: Partial<Record<number, number>>;
  certificate?: Certificate;
  /** The latest problem of each mode, which waits there until it is done. */
  problems: Partial<Record<Mode, OpenProblem>>;
  test?: ProblemSet;
  parkedTests: ParkedTest[];
  window?: ProblemSet;
  /** The latest dates that have had their Weather Window. */
  windowDates: LocalDate[];
  habits: Habits;
  patches: Partial<Record<PatchId, EarnedPatch>>;
  /** Newest first. */
  misses: Miss[];
  /** The day of the latest answer. Earlier days are in storage alone. */
  latestDay?: DayLog;
}

/** All that the picker shows of a climber. */
export type ClimberSummary = Pick<Climb, 'climber' | 'standing'>;

/** What a rule may know of the world. */
export interface Moment {
  /** Different every time. It names a new problem and seeds its numbers. */
  id: string;
  now: number;
  today: LocalDate;
  isUnlocked: boolean;
}

export type Destination =
  | {
      screen:
        | 'practice'
        | 'test-result'
        | 'window-summary'
        | 'homework'
        | 'unlock'
        | 'home';
    }
  | {screen: 'lesson'; skillId: string};

/** What comes next, and the climb as that leaves it. */
export interface Served {
  climb: Climb;
  to: Destination;
  /** Shown in Practice in place of a problem. */
  pause?: Pause;
}
