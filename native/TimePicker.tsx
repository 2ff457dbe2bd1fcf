import DateTimePicker from '@react-native-community/datetimepicker';
import {lightFormat} from 'date-fns/lightFormat';
import {useState} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {uses24HourClock} from 'react-native-localize';
import {TimeDialog} from '../src/components/settings/TimeDialog';
import {useIsDark} from '../src/hooks/usePalette';
import {dateAtTime} from '../src/i18n/timeOfDay';
import type {TimePickerProps} from '../src/services';

const timeOf = (date: Date) => lightFormat(date, 'HH:mm');

function WheelDialog({time, onPick, onDismiss}: TimePickerProps) {
  const [date, setDate] = useState(() => dateAtTime(time));
  const isDark = useIsDark();
  return (
    <TimeDialog onSave={() => onPick(timeOf(date))} onDismiss={onDismiss}>
      <DateTimePicker
        mode="time"
        display="spinner"
        value={date}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, picked) => setDate(picked)}
        style={styles.wheels}
      />
    </TimeDialog>
  );
}

/** Android's picker is a dialog of its own. */
function ClockDialog({time, onPick, onDismiss}: TimePickerProps) {
  return (
    <DateTimePicker
      mode="time"
      value={dateAtTime(time)}
      is24Hour={uses24HourClock()}
      onValueChange={(_event, picked) => onPick(timeOf(picked))}
      onDismiss={onDismiss}
    />
  );
}

export const TimePicker = Platform.OS === 'ios' ? WheelDialog : ClockDialog;

const styles = StyleSheet.create({
  wheels: {alignSelf: 'center'},
});
