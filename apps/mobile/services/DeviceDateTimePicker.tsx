import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  themeName: 'light' | 'dark';
  onChange(value: Date): void;
  /** Android only: the system dialog was closed without a choice. */
  onDismiss(): void;
}

/** On Android this opens a system dialog when mounted. On iOS it renders inline wheels. */
export function DeviceDateTimePicker({
  themeName,
  onChange,
  onDismiss,
  ...props
}: DateTimePickerProps): ReactElement {
  // Android's open dialog returns to `value` whenever a callback's identity changes.
  const callbacks = useRef({ onChange, onDismiss });
  useEffect(() => {
    callbacks.current = { onChange, onDismiss };
  });
  const changeValue = useCallback(
    (_event: unknown, value: Date) => callbacks.current.onChange(value),
    [],
  );
  const dismissDialog = useCallback(() => callbacks.current.onDismiss(), []);

  return (
    <DateTimePicker
      {...props}
      display={process.env.EXPO_OS === 'ios' ? 'spinner' : 'default'}
      locale="en-GB"
      themeVariant={themeName}
      onValueChange={changeValue}
      onDismiss={dismissDialog}
      style={styles.wheels}
    />
  );
}

const styles = StyleSheet.create({
  // The iOS view takes its intrinsic width and does not stretch.
  wheels: { alignSelf: 'center', maxWidth: '100%' },
});
