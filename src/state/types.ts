import type {
  Climb,
  ClimberSummary,
  LocalDate,
  Moment,
  Pause,
} from '../climb/types';
import type {Mode} from '../climb/work/types';
import type {Services} from '../services';
import type {Records} from '../storage/records';
import type {Desk, Settings} from '../storage/types';

/** What the owner is told about the storage. Its words are `storage.<notice>`. */
export type Notice = 'unsaved' | 'unread' | 'damaged' | 'newer';

export interface AppState extends Desk {
  /** After `failed`, nothing has been changed and `launch` can be tried again. */
  status: 'launching' | 'ready' | 'failed';
  firstScreen: 'picker' | 'home' | 'practice';
  climbers: ClimberSummary[];
  /** Deleted climbers whose records are still being removed. */
  leavingIds: string[];
  /** The open climber's. */
  climb?: Climb;
  /** Whose problem the Practice screen shows. */
  mode: Mode;
  /** From the serving of a problem until the climber leaves for Home. */
  isPracticing: boolean;
  /** Shown in Practice in place of the problem. */
  pause?: Pause;
  today: LocalDate;
  isUnlocked: boolean;
  settings: Settings;
  notices: Notice[];
}

export type StoreServices = Pick<
  Services,
  'storage' | 'billing' | 'reminders' | 'clock'
>;

/** What every group of actions works with. */
export interface StoreContext {
  get(): AppState;
  set(change: Partial<AppState>): void;
  services: StoreServices;
  records: Records;
  moment(): Moment;
  setNotice(notice: Notice, isShown: boolean): void;
}
