// Behaves as Notifee's NotifeeApiModule.ts, its validators and its alarm manager do.
export const AuthorizationStatus = {
  NOT_DETERMINED: -1,
  DENIED: 0,
  AUTHORIZED: 1,
};
export const AlarmType = {SET_AND_ALLOW_WHILE_IDLE: 1};
export const RepeatFrequency = {DAILY: 1};
export const TriggerType = {TIMESTAMP: 0};

const freshPhone = os => ({
  // Android 13 reads as denied before it has asked.
  status:
    os === 'android'
      ? AuthorizationStatus.DENIED
      : AuthorizationStatus.NOT_DETERMINED,
  answer: AuthorizationStatus.AUTHORIZED,
  prompts: 0,
  channels: new Map(),
  triggers: new Map(),
});

export const phone = freshPhone('ios');
export const resetPhone = os => Object.assign(phone, freshPhone(os));

export default {
  getNotificationSettings: async () => ({authorizationStatus: phone.status}),
  async requestPermission() {
    phone.prompts += 1;
    phone.status = phone.answer;
  },
  async createChannel({id, name}) {
    phone.channels.set(id, {...phone.channels.get(id), name});
  },
  isChannelBlocked: async id => phone.channels.get(id)?.isBlocked ?? false,
  cancelTriggerNotification: async id => phone.triggers.delete(id),
  async createTriggerNotification({id, android}, trigger) {
    if (trigger.timestamp <= Date.now()) {
      throw new Error("'trigger.timestamp' date must be in the future.");
    }
    // An exact alarm without its permission, or an unknown channel, fails silently.
    const isInexact =
      trigger.alarmManager?.type === AlarmType.SET_AND_ALLOW_WHILE_IDLE;
    if (isInexact && phone.channels.has(android.channelId)) {
      phone.triggers.set(id, trigger);
    }
  },
};
