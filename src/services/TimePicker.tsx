import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '../components/Button';
import { type LocalTime, toInstant, toLocalDate } from '../domain/dates';
import { formatTimeOfDay } from '../i18n/format';

export interface TimePickerProps {
  time: LocalTime;
  onChange: (time: LocalTime) => void;
}

/** An inline wheel on iOS. Android has no inline picker, so a button opens its dialog. */
export function DeviceTimePicker({ time, onChange }: TimePickerProps) {
  // On a past date the two sides can differ by hours: Hermes applies the zone's current UTC offset,
  // and the native picker the historical one.
  const [today] = useState(() => toLocalDate(Date.now()));
  const pickerProps = {
    mode: 'time',
    value: new Date(toInstant(today, time)),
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
