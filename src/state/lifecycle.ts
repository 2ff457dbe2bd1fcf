import {problemIn} from '../climb/problems';
import {SNAPSHOT_LIFE_MS} from '../config/storage';
import {loadSummaries} from '../storage/climbs';
import {loadDevice, type Device} from '../storage/device';
import type {Snapshot} from '../storage/types';
import {finishDeletion, loadClimberState} from './climbers';
import {saveSnapshot} from './commit';
import {DEFAULT_SETTINGS} from './settings';
import type {AppState, StoreContext} from './types';

function freshSnapshot(
  {snapshot, roster}: Device,
  now: number,
): Snapshot | undefined {
  const isFresh =
    snapshot &&
    roster.ids.includes(snapshot.climberId) &&
    now - snapshot.savedAt < SNAPSHOT_LIFE_MS;
  return isFresh ? snapshot : undefined;
}

/** The problem of a fresh snapshot, else an only climber's Home, else the picker. */
async function loadFirstScreen(
  {records, services}: StoreContext,
  device: Device,
  isUnlocked: boolean,
): Promise<Partial<AppState>> {
  const {ids} = device.roster;
  const snapshot = freshSnapshot(device, services.clock.now());
  const id = snapshot?.climberId ?? (ids.length === 1 ? ids[0] : undefined);
  if (!id) {
    return {firstScreen: 'picker'};
  }
  const opened = await loadClimberState(records, id);
  return snapshot && problemIn(opened.climb, snapshot.mode, isUnlocked)
    ? {
        ...opened,
        firstScreen: 'practice',
        mode: snapshot.mode,
        isPracticing: true,
      }
    : {...opened, firstScreen: 'home'};
}

async function loadState(context: StoreContext): Promise<Partial<AppState>> {
  const device = await loadDevice(context.records);
  const isUnlocked = device.entitlement?.fullRouteUnlocked ?? false;
  const climbers = await loadSummaries(context.records, device.roster.ids);
  return {
    ...(await loadFirstScreen(context, device, isUnlocked)),
    status: 'ready',
    climbers,
    leavingIds: device.roster.leaving,
    isUnlocked,
    settings: device.settings ?? DEFAULT_SETTINGS,
  };
}

/** `chores` run after the launch and on each return to the foreground. */
export function lifecycleActions(
  context: StoreContext,
  chores: (() => Promise<void>)[],
) {
  const {get, set, records, services} = context;
  let launching: Promise<void> | undefined;

  /** Turns the date over, and tries again whatever is not saved. */
  function tick(): Promise<void> {
    const today = services.clock.today();
    if (today !== get().today) {
      set({today});
    }
    return records.flush();
  }

  async function enterForeground() {
    if (get().status !== 'ready') {
      return;
    }
    saveSnapshot(context);
    await Promise.all([
      tick(),
      ...chores.map(chore => chore()),
      ...get().leavingIds.map(id => finishDeletion(context, id)),
    ]);
  }

  async function load() {
    set({status: 'launching'});
    set(await loadState(context).catch(() => ({status: 'failed' as const})));
    launching = undefined;
    // Not awaited: a slow store must not hold up the launch.
    enterForeground();
  }

  async function launch() {
    if (get().status !== 'ready') {
      launching ??= load();
      await launching;
    }
  }

  return {launch, enterForeground, tick};
}
