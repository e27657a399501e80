import DateTimePicker from '@react-native-community/datetimepicker';
import { formatISO, parseISO } from 'date-fns';
import { useCallback, useLayoutEffect, useRef } from 'react';
import { Platform } from 'react-native';

/** @param {import('./types').DatePickerProps} props */
export function DatePicker({
  value,
  minimumDate,
  accessibilityLabel,
  onChange,
  onCancel,
}) {
  // Android resets its open dialog whenever it receives a new callback.
  const callbacks = useRef();
  useLayoutEffect(() => {
    callbacks.current = { onChange, onCancel };
  });
  const reportDate = useCallback(
    (event, date) =>
      callbacks.current.onChange(formatISO(date, { representation: 'date' })),
    [],
  );
  const reportCancel = useCallback(() => callbacks.current.onCancel(), []);

  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      accessibilityLabel={accessibilityLabel}
      value={parseISO(value)}
      minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
      onValueChange={reportDate}
      onDismiss={reportCancel}
    />
  );
}
