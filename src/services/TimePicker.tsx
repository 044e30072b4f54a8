import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '../components/Button';
import { formatTimeOfDay } from '../i18n/format';

export interface TimePickerProps {
  /** `HH:mm`. */
  time: string;
  onChange: (time: string) => void;
}

/** An inline wheel on iOS. Android has no inline picker, so a button opens its dialog. */
export function DeviceTimePicker({ time, onChange }: TimePickerProps) {
  const pickerProps = {
    mode: 'time',
    value: parseISO(`2000-01-01T${time}`),
    onValueChange: (_event: unknown, date: Date) => onChange(lightFormat(date, 'HH:mm')),
  } as const;

  if (Platform.OS === 'android') {
    return (
      <Button
        label={formatTimeOfDay(time)}
        variant="secondary"
        startIcon="time-outline"
        onPress={() => DateTimePickerAndroid.open(pickerProps)}
      />
    );
  }
  return (
    <DateTimePicker {...pickerProps} display="spinner" themeVariant="dark" style={styles.wheel} />
  );
}

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
