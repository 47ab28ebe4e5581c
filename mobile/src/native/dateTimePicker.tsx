import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';

import type { DatePicker, DatePickerOptions, DatePickerViewProps } from '../platform/datePicker';

function openDialog({ mode, value }: DatePickerOptions): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

function DatePickerView(props: DatePickerViewProps) {
  return (
    <DateTimePicker
      mode={props.mode}
      value={props.value}
      // The library supports `locale` reliably only in this display mode.
      display="spinner"
      locale={props.language === 'en' ? 'en-GB' : props.language}
      themeVariant={props.colorScheme}
      accessibilityLabel={props.accessibilityLabel}
      onValueChange={(_event, date) => props.onChange(date)}
      style={styles.picker}
    />
  );
}

export function createDatePicker(): DatePicker {
  return Platform.OS === 'android'
    ? { presentation: 'dialog', openDialog }
    : { presentation: 'view', DatePickerView };
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
