import type {PermissionState, Reminders} from '../../src/services/reminders';

export interface ReminderRecord {
  permission: PermissionState;
  /** What the owner says when the device first asks. */
  willGrant: boolean;
  /** Every time that was scheduled, in order. */
  times: string[];
  /** Whether the last of them still stands. */
  isScheduled: boolean;
}

export interface RecordingReminders extends Reminders {
  readonly record: ReminderRecord;
  change(changed: Partial<ReminderRecord>): void;
}

const FRESH_RECORD: ReminderRecord = {
  permission: 'not-asked',
  willGrant: true,
  times: [],
  isScheduled: false,
};

export function createRecordingReminders(
  start?: Partial<ReminderRecord>,
  onChange?: (record: ReminderRecord) => void,
): RecordingReminders {
  const record = {...FRESH_RECORD, ...start};

  function change(changed: Partial<ReminderRecord>) {
    Object.assign(record, changed);
    onChange?.({...record});
  }

  return {
    record,
    change,
    async schedule(time) {
      if (record.permission === 'not-asked') {
        change({permission: record.willGrant ? 'granted' : 'blocked'});
      }
      if (record.permission === 'granted') {
        change({times: [...record.times, time], isScheduled: true});
      }
      return record.permission;
    },
    cancel: async () => change({isScheduled: false}),
    permissionState: async () => record.permission,
    // The owner who goes to the settings allows notifications there.
    openSettings: async () => change({permission: 'granted'}),
  };
}
