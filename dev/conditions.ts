import {persist} from 'zustand/middleware';
import {createStore} from 'zustand/vanilla';
import {createScriptedBilling} from '../test/standIns/billing';
import {createRecordingReminders} from '../test/standIns/reminders';

const NORMAL = {
  billing: createScriptedBilling().script,
  reminders: createRecordingReminders().record,
  daysAhead: 0,
  textScale: 1,
  storage: 'working',
};

/** What the pretend device is like. It outlives a reload, as a device would. */
export const conditions = createStore(
  persist(() => NORMAL, {name: 'upslope-dev-conditions'}),
);
