import notifee, {
  AlarmType,
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import {addDays} from 'date-fns/addDays';
import {Linking} from 'react-native';
import {LIGHT_PALETTE} from '../src/config/palette';
import {t} from '../src/i18n';
import {dateAtTime} from '../src/i18n/timeOfDay';
import type {PermissionState, Reminders} from '../src/services/reminders';

/** Names the one notification, and its channel on Android. */
const REMINDER_ID = 'daily-reminder';

/** Notifee refuses a moment that has passed by the time it looks. */
const LEAD_MS = 1000;

function nextOccurrence(time: string): number {
  const earliest = Date.now() + LEAD_MS;
  const today = dateAtTime(time, earliest).getTime();
  return today > earliest
    ? today
    : dateAtTime(time, addDays(earliest, 1)).getTime();
}

async function permissionState(): Promise<PermissionState> {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'not-asked';
  }
  const isBlocked =
    authorizationStatus === AuthorizationStatus.DENIED ||
    (await notifee.isChannelBlocked(REMINDER_ID));
  return isBlocked ? 'blocked' : 'granted';
}

async function obtainPermission(): Promise<PermissionState> {
  // Asking can pause an Android app, whose return would schedule and ask again.
  if ((await permissionState()) === 'granted') {
    return 'granted';
  }
  // Android reads as blocked until it has been asked.
  await notifee.requestPermission();
  return permissionState();
}

async function repeatDaily(time: string) {
  await notifee.createChannel({
    id: REMINDER_ID,
    name: t('settings.reminder'),
  });
  await notifee.createTriggerNotification(
    {
      id: REMINDER_ID,
      title: t('settings.notification.title'),
      body: t('settings.notification.body'),
      android: {
        channelId: REMINDER_ID,
        smallIcon: 'ic_notification',
        color: LIGHT_PALETTE.primary,
        pressAction: {id: 'default'},
      },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: nextOccurrence(time),
      repeatFrequency: RepeatFrequency.DAILY,
      // An exact alarm needs a permission that is meant for alarm clocks.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  );
}

const cancel = () => notifee.cancelTriggerNotification(REMINDER_ID);

export const reminders: Reminders = {
  async schedule(time) {
    const permission = await obtainPermission();
    if (permission === 'granted') {
      await cancel();
      await repeatDaily(time);
    }
    return permission;
  },
  cancel,
  permissionState,
  openSettings: () => Linking.openSettings(),
};

/** Notifee needs a handler, though a tap on the reminder only opens the app. */
export function acceptBackgroundEvents() {
  notifee.onBackgroundEvent(() => Promise.resolve());
}
