import {saveDevice} from '../storage/device';
import type {Settings} from '../storage/types';
import type {StoreContext} from './types';

export const DEFAULT_SETTINGS: Settings = {
  soundOn: true,
  appearance: 'system',
  reminderOn: false,
  reminderTime: '16:30',
  isReminderBlocked: false,
};

export function settingsActions({get, set, records, services}: StoreContext) {
  const {reminders} = services;
  let lastSync = Promise.resolve();

  function change(changed: Partial<Settings>) {
    const settings = {...get().settings, ...changed};
    saveDevice(records, 'settings', settings);
    set({settings});
  }

  async function applyReminder() {
    const {reminderOn, reminderTime, isReminderBlocked} = get().settings;
    if (reminderOn) {
      if ((await reminders.schedule(reminderTime)) === 'granted') {
        return;
      }
      change({reminderOn: false, isReminderBlocked: true});
    } else if (isReminderBlocked) {
      const permission = await reminders.permissionState();
      change({isReminderBlocked: permission !== 'granted'});
    }
    await reminders.cancel();
  }

  /** One at a time, so that a slow `schedule` cannot outlive a later `cancel`. */
  function applyInTurn(onFailure: () => void): Promise<void> {
    lastSync = lastSync.then(applyReminder).catch(onFailure);
    return lastSync;
  }

  return {
    /** If this fails, the next return to the foreground tries again. */
    syncReminder: () => applyInTurn(() => {}),

    changeSettings(changed: Partial<Pick<Settings, 'soundOn' | 'appearance'>>) {
      change(changed);
    },

    setReminder(reminderOn: boolean, reminderTime: string): Promise<void> {
      const isReminderBlocked = !reminderOn && get().settings.isReminderBlocked;
      change({reminderOn, reminderTime, isReminderBlocked});
      // The switch must not promise a reminder that could not be set.
      return applyInTurn(() => change({reminderOn: false}));
    },
  };
}
