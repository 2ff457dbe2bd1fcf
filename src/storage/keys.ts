import type {Climb, LocalDate} from '../climb/types';
import type {Mode} from '../climb/work/types';
import type {DeskSlot} from './types';

const DEVICE = 'device';

export const DEVICE_KEYS = {
  roster: `${DEVICE}/roster`,
  settings: `${DEVICE}/settings`,
  entitlement: `${DEVICE}/entitlement`,
  snapshot: `${DEVICE}/snapshot`,
};

/** Each starts with the climber's id, which is how deletion finds them all. */
export function climberKeys(id: string) {
  return {
    part: (name: keyof Climb) => `${id}/${name}`,
    skill: (skillId: string) => `${id}/skill/${skillId}`,
    problem: (mode: Mode) => `${id}/problem/${mode}`,
    draft: (slot: DeskSlot) => `${id}/draft/${slot}`,
    pad: (slot: DeskSlot) => `${id}/pad/${slot}`,
    stroke: (problemId: string, index: number) =>
      `${id}/stroke/${problemId}/${index}`,
    /** A date can be lived twice, so it needs more to make it a key. */
    day: (date: LocalDate, uniqueId: string) => `${id}/day/${date}/${uniqueId}`,
    isDay: (key: string) => key.startsWith(`${id}/day/`) && !key.includes('#'),
  };
}

export function climberIdIn(key: string): string | undefined {
  const [owner] = key.split('/');
  return owner === DEVICE ? undefined : owner;
}

/** Where a damaged record is kept, untouched. */
export function asideKey(key: string, uniqueId: string): string {
  return `${key}#aside-${uniqueId}`;
}

/** Where a record goes when its own key holds a newer format. */
export function olderFormatKey(key: string, format: number): string {
  return `${key}#format-${format}`;
}
