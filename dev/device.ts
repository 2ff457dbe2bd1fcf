import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {parseISO} from 'date-fns/parseISO';
import {storage} from '../native/storage';
import {billing, reminders} from './adapters/standIns';
import {conditions} from './conditions';
import type {Shortcuts} from './shortcuts';

const SLOW_STORE_MS = 4000;

function scriptStore({purchase, buy, store, approve}: Shortcuts) {
  if (purchase) {
    billing.change({ownership: purchase});
  }
  if (buy) {
    billing.change({outcomes: [buy]});
  }
  if (store) {
    billing.change({
      isUnreachable: store === 'unreachable',
      delayMs: store === 'slow' ? SLOW_STORE_MS : 0,
    });
  }
  if (approve !== undefined) {
    billing.approve();
  }
}

function scriptReminders({reminders: answer}: Shortcuts) {
  if (answer === 'granted' || answer === 'blocked') {
    reminders.change({permission: answer});
  } else if (answer) {
    reminders.change({
      permission: 'not-asked',
      willGrant: answer === 'will-allow',
    });
  }
}

export function changeConditions(shortcuts: Shortcuts) {
  const {date, textScale, storage: health} = shortcuts;
  scriptStore(shortcuts);
  scriptReminders(shortcuts);
  if (date) {
    conditions.setState({
      daysAhead: differenceInCalendarDays(parseISO(date), Date.now()),
    });
  }
  if (textScale) {
    conditions.setState({textScale});
  }
  if (health) {
    conditions.setState({storage: health});
  }
}

async function resetDevice() {
  const normal = conditions.getInitialState();
  billing.change(normal.billing);
  reminders.change(normal.reminders);
  conditions.setState(normal);
  await storage.removeMany(await storage.getAllKeys());
}

/** Sets the device up before the app launches on it. */
export async function prepareDevice(shortcuts: Shortcuts) {
  const {reset, demo, climber, skill, example} = shortcuts;
  if (reset !== undefined) {
    await resetDevice();
  }
  // Some demo climbers stand above camp 3.
  changeConditions(
    demo === undefined ? shortcuts : {purchase: 'owned', ...shortcuts},
  );
  if ((demo ?? climber ?? skill ?? example) !== undefined) {
    const {seedStorage} = await import('./seed');
    await seedStorage(shortcuts);
  }
}
