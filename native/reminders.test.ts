import {
  AuthorizationStatus,
  phone,
  RepeatFrequency,
  resetPhone,
} from '../test/standIns/notifeeLibrary';
import {reminders} from './reminders';

jest.mock('@notifee/react-native', () =>
  require('../test/standIns/notifeeLibrary'),
);
jest.mock('react-native', () => ({}));
jest.useFakeTimers({now: new Date(2027, 2, 13, 16, 30)});

const dailyFrom = date => [
  {timestamp: date.getTime(), repeatFrequency: RepeatFrequency.DAILY},
];

describe.each(['ios', 'android'])('on %s', os => {
  beforeEach(() => {
    resetPhone(os);
  });

  test.each([
    ['16:31', new Date(2027, 2, 13, 16, 31)],
    ['16:30', new Date(2027, 2, 14, 16, 30)],
    ['00:00', new Date(2027, 2, 14, 0, 0)],
  ])(
    'at 16:30, a reminder for %s starts at its next turn',
    async (time, first) => {
      await expect(reminders.schedule(time)).resolves.toBe('granted');
      expect([...phone.triggers.values()]).toMatchObject(dailyFrom(first));
    },
  );

  test('asks once, keeps one reminder and cancels it', async () => {
    await reminders.schedule('07:00');
    await reminders.schedule('19:15');
    expect(phone.prompts).toBe(1);
    expect([...phone.triggers.values()]).toMatchObject(
      dailyFrom(new Date(2027, 2, 13, 19, 15)),
    );
    await reminders.cancel();
    expect(phone.triggers.size).toBe(0);
  });

  test('a refusal schedules nothing', async () => {
    phone.answer = AuthorizationStatus.DENIED;
    await expect(reminders.schedule('07:00')).resolves.toBe('blocked');
    expect(phone.triggers.size).toBe(0);
  });
});

test('a channel that the owner turned off counts as blocked', async () => {
  resetPhone('android');
  await reminders.schedule('07:00');
  phone.channels.get('daily-reminder').isBlocked = true;
  await expect(reminders.schedule('07:00')).resolves.toBe('blocked');
});
