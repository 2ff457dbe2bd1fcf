import {v4 as uuid} from 'uuid';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {createRecords} from '../storage/records';
import {climberActions} from './climbers';
import {deskActions} from './desk';
import {lifecycleActions} from './lifecycle';
import {playActions} from './play';
import {DEFAULT_SETTINGS, settingsActions} from './settings';
import type {AppState, Notice, StoreContext, StoreServices} from './types';
import {unlockActions} from './unlock';

export type AppStore = ReturnType<typeof createAppStore>;

export type Actions = AppStore['actions'];

function createStoreContext(
  {getState: get, setState: set}: StoreApi<AppState>,
  services: StoreServices,
  newId: () => string,
): StoreContext {
  function setNotice(notice: Notice, isShown: boolean) {
    const {notices} = get();
    if (notices.includes(notice) !== isShown) {
      const others = notices.filter(other => other !== notice);
      set({notices: isShown ? [...others, notice] : others});
    }
  }

  function moment() {
    const {clock} = services;
    const {isUnlocked} = get();
    return {id: newId(), now: clock.now(), today: clock.today(), isUnlocked};
  }

  const records = createRecords(services.storage, {
    newId,
    onSavedChange: isSaved => setNotice('unsaved', !isSaved),
    onUnusable: reason => setNotice(reason, true),
  });
  return {get, set, services, records, moment, setNotice};
}

/** Ids seed the problems, so a test that hands in its own can be replayed. */
export function createAppStore(
  services: StoreServices,
  newId: () => string = uuid,
) {
  const store = createStore<AppState>(() => ({
    status: 'launching',
    firstScreen: 'picker',
    climbers: [],
    leavingIds: [],
    mode: 'practice',
    isPracticing: false,
    drafts: {},
    pads: {},
    today: services.clock.today(),
    isUnlocked: false,
    settings: DEFAULT_SETTINGS,
    notices: [],
  }));
  const context = createStoreContext(store, services, newId);
  const {checkEntitlement, ...unlock} = unlockActions(context);
  const {syncReminder, ...settings} = settingsActions(context);

  const actions = {
    ...lifecycleActions(context, [checkEntitlement, syncReminder]),
    ...climberActions(context),
    ...playActions(context),
    ...deskActions(context),
    ...unlock,
    ...settings,
    dismissNotice: (notice: Notice) => context.setNotice(notice, false),
  };
  return {...store, actions};
}
