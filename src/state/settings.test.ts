import {deviceWithSam, settle} from '../../test/store/device';

let device;

beforeEach(async () => {
  device = await deviceWithSam();
});

test('settings are kept, and the reminder is set again at launch and in the foreground', async () => {
  expect(device.reminders.record.permission).toBe('not-asked');
  device.actions.changeSettings({soundOn: false, appearance: 'dark'});
  await device.actions.setReminder(true, '07:05');
  await device.relaunch();
  await device.actions.enterForeground();
  expect(device.state.settings).toMatchObject({
    soundOn: false,
    appearance: 'dark',
    reminderOn: true,
  });
  expect(device.reminders.record.times).toEqual(['07:05', '07:05', '07:05']);
});

test('a refusal turns the switch off and says so, until notifications are allowed', async () => {
  device.reminders.change({willGrant: false});
  await device.actions.setReminder(true, '16:30');
  await device.actions.enterForeground();
  expect(device.state.settings).toMatchObject({
    reminderOn: false,
    isReminderBlocked: true,
  });
  device.reminders.change({permission: 'granted'});
  await device.actions.enterForeground();
  expect(device.state.settings).toMatchObject({
    reminderOn: false,
    isReminderBlocked: false,
  });
});

test('permission taken away later is noticed in the foreground', async () => {
  await device.actions.setReminder(true, '16:30');
  device.reminders.change({permission: 'blocked'});
  await device.actions.enterForeground();
  expect(device.state.settings).toMatchObject({
    reminderOn: false,
    isReminderBlocked: true,
  });
  expect(device.reminders.record.isScheduled).toBe(false);
});

test('switching off during a slow schedule leaves no reminder', async () => {
  const {schedule} = device.reminders;
  device.reminders.schedule = time =>
    settle()
      .then(settle)
      .then(() => schedule(time));
  const switchingOn = device.actions.setReminder(true, '16:30');
  await settle();
  await Promise.all([switchingOn, device.actions.setReminder(false, '16:30')]);
  expect(device.reminders.record).toMatchObject({
    times: ['16:30'],
    isScheduled: false,
  });
});

test('a failure to schedule undoes the switch, but not a reminder set earlier', async () => {
  await device.actions.setReminder(true, '16:30');
  device.reminders.schedule = () => Promise.reject(new Error('No alarm'));
  await device.actions.enterForeground();
  expect(device.state.settings.reminderOn).toBe(true);
  await device.actions.setReminder(true, '17:00');
  expect(device.state.settings.reminderOn).toBe(false);
});
