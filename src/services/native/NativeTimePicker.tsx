import dayjs from 'dayjs';
import { StyleSheet } from 'react-native';
import DatePicker from 'react-native-date-picker';

import type { TimePickerProps } from '../types';

// Today may lack a time such as 02:30 because of daylight saving; this day has all.
const REFERENCE_DATE = '2020-01-15';

export function NativeTimePicker({
  value,
  onChange,
  colorScheme,
  accessibilityLabel,
}: TimePickerProps) {
  return (
    <DatePicker
      mode="time"
      date={dayjs(`${REFERENCE_DATE} ${value}`).toDate()}
      onDateChange={date => onChange(dayjs(date).format('HH:mm'))}
      theme={colorScheme}
      is24hourSource="device"
      accessibilityLabel={accessibilityLabel}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
