import {useState} from 'react';
import {useActions} from '../../hooks/useActions';
import {useAppStore} from '../../hooks/useAppStore';
import {useServices} from '../../hooks/useServices';
import {t} from '../../i18n';
import {writeTime} from '../../i18n/timeOfDay';
import {Divider} from '../common/Divider';
import {StatusNote} from '../common/StatusNote';
import {SettingRow} from './SettingRow';
import {SwitchRow} from './SwitchRow';

export function ReminderRows() {
  const {locale, reminders, TimePicker} = useServices();
  const {setReminder} = useActions();
  const {reminderOn, reminderTime, isReminderBlocked} = useAppStore(
    state => state.settings,
  );
  const [isPicking, setPicking] = useState(false);

  function handlePick(time: string) {
    setPicking(false);
    setReminder(true, time);
  }

  return (
    <>
      <SwitchRow
        icon="bell"
        title={t('settings.reminder')}
        isOn={reminderOn}
        onChange={isOn => setReminder(isOn, reminderTime)}
      />
      {isReminderBlocked && (
        <>
          <StatusNote tone="caution" text={t('settings.blocked')} />
          <SettingRow
            icon="settings"
            title={t('settings.openSettings')}
            onPress={() => reminders.openSettings()}
          />
        </>
      )}
      <Divider />
      <SettingRow
        icon="clock"
        title={t('settings.reminderTime')}
        value={writeTime(reminderTime, locale.uses24HourClock())}
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <TimePicker
          time={reminderTime}
          onPick={handlePick}
          onDismiss={() => setPicking(false)}
        />
      )}
    </>
  );
}
