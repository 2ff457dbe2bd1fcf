import {nameFault, newClimb} from '../climb/climber';
import type {Climber, DayLog} from '../climb/types';
import {
  loadClimb,
  loadEarlierDays,
  saveClimb,
  saveClimber,
} from '../storage/climbs';
import {loadDesk} from '../storage/desk';
import {saveDevice} from '../storage/device';
import type {Records} from '../storage/records';
import {clearSnapshot, withSummary} from './commit';
import type {StoreContext} from './types';

const NOBODY_OPEN = {climb: undefined, pause: undefined, drafts: {}, pads: {}};

/** All of the state that belongs to the open climber. */
export async function loadClimberState(records: Records, id: string) {
  const [climb, desk] = await Promise.all([
    loadClimb(records, id),
    loadDesk(records, id),
  ]);
  return {...NOBODY_OPEN, ...desk, climb};
}

function saveRoster({get, records}: StoreContext) {
  const {climbers, leavingIds} = get();
  const ids = climbers.map(({climber}) => climber.id);
  saveDevice(records, 'roster', {ids, leaving: leavingIds});
}

/** Tells the owner if a read fails, and gives nothing in that case. */
async function tryRead<Value>(context: StoreContext, reading: Promise<Value>) {
  try {
    const value = await reading;
    context.setNotice('unread', false);
    return value;
  } catch {
    context.setNotice('unread', true);
    return undefined;
  }
}

/** The roster names the climber as leaving until the last key is gone. */
export async function finishDeletion(context: StoreContext, id: string) {
  async function removeRecords() {
    await context.records.removeAllOf(id);
    context.set({
      leavingIds: context.get().leavingIds.filter(other => other !== id),
    });
    saveRoster(context);
  }
  await tryRead(context, removeRecords());
}

export function climberActions(context: StoreContext) {
  const {get, set, records} = context;
  let openings = 0;

  function summaryOf(id: string | undefined) {
    return get().climbers.find(({climber}) => climber.id === id);
  }

  function changeClimber(id: string | undefined, change: Partial<Climber>) {
    const summary = summaryOf(id);
    if (!summary) {
      return;
    }
    const {climb, climbers} = get();
    const climber = {...summary.climber, ...change};
    saveClimber(records, climber);
    set({
      climbers: withSummary(climbers, {...summary, climber}),
      climb: climb?.climber.id === climber.id ? {...climb, climber} : climb,
    });
  }

  return {
    /** Opens the new climber too. A name with a fault adds nobody. */
    addClimber(name: string) {
      if (nameFault(name)) {
        return;
      }
      const climb = newClimb(records.newId(), name);
      const {climber, standing} = climb;
      set({
        ...NOBODY_OPEN,
        climb,
        climbers: [...get().climbers, {climber, standing}],
      });
      saveClimb(records, climb);
      saveRoster(context);
      clearSnapshot(context);
    },

    /** False if the climb could not be read, or another was asked for since. */
    async openClimber(id: string): Promise<boolean> {
      const opening = ++openings;
      if (get().climb?.climber.id === id) {
        return true;
      }
      const opened = await tryRead(context, loadClimberState(records, id));
      const summary = summaryOf(id);
      if (!opened || !summary || opening !== openings) {
        return false;
      }
      set({...opened, climb: {...opened.climb, climber: summary.climber}});
      clearSnapshot(context);
      return true;
    },

    renameClimber(id: string, name: string) {
      if (!nameFault(name)) {
        changeClimber(id, {name: name.trim()});
      }
    },

    dismissTip: () =>
      changeClimber(get().climb?.climber.id, {hasSeenTip: true}),

    async deleteClimber(id: string) {
      const {climb, climbers, leavingIds} = get();
      if (climb?.climber.id === id) {
        set(NOBODY_OPEN);
        clearSnapshot(context);
      }
      set({
        climbers: climbers.filter(({climber}) => climber.id !== id),
        leavingIds: [...leavingIds, id],
      });
      saveRoster(context);
      await finishDeletion(context, id);
    },

    /** Every day on which the open climber has answered. */
    async readDays(): Promise<DayLog[]> {
      const {climb} = get();
      if (!climb) {
        return [];
      }
      const earlier = await tryRead(
        context,
        loadEarlierDays(records, climb.climber.id),
      );
      return (earlier ?? []).concat(climb.latestDay ?? []);
    },
  };
}
