import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';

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
  ...props
}: DateTimePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...props}
      display={process.env.EXPO_OS === 'ios' ? 'spinner' : 'default'}
      locale="en-GB"
      themeVariant={themeName}
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}
