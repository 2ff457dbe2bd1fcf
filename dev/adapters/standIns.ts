import {createScriptedBilling} from '../../test/standIns/billing';
import {createRecordingReminders} from '../../test/standIns/reminders';
import {conditions} from '../conditions';

const saved = conditions.getState();

export const billing = createScriptedBilling(saved.billing, script =>
  conditions.setState({billing: script}),
);

const recorder = createRecordingReminders(saved.reminders, record =>
  conditions.setState({reminders: record}),
);

export const reminders = {
  ...recorder,
  async openSettings() {
    await recorder.openSettings();
    // Comes straight back to the app.
    window.changeDevice('');
  },
};
