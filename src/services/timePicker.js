import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

// A time of day belongs to no date. Picking it in UTC keeps it clear of clock changes, and of the
// stale local zone that Hermes holds.
const toDate = (time) => new Date(`2000-01-01T${time}:00Z`);
const toTime = (date) => date.toISOString().slice(11, 16);

function Picker({ time, onPick, onDismiss }) {
  return (
    <DateTimePicker
      mode="time"
      display={Platform.select({ ios: 'spinner', default: 'default' })}
      is24Hour
      locale="en-GB" // iOS takes the 24-hour wheel from the locale.
      timeZoneName="UTC"
      value={toDate(time)}
      onValueChange={(_, date) => onPick(toTime(date))}
      onDismiss={onDismiss}
    />
  );
}

/** Android's picker is a dialog of its own. iOS has a wheel, which the app puts in a sheet. */
export const deviceTimePicker = { Picker, isDialog: Platform.OS === 'android' };
