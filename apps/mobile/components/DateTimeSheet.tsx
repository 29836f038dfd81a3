import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useServices } from '@/contexts/AppContext';
import { useTheme } from '@/contexts/ThemeContext';
import { Button } from './ui/Button';
import { Sheet } from './ui/Sheet';

interface DateTimeSheetProps {
  title: string;
  mode: 'date' | 'time';
  initialValue: Date;
  minimumDate?: Date;
  onSave(value: Date): void;
  onClose(): void;
}

/** Opens the platform's picker while mounted: a system dialog on Android, a sheet elsewhere. */
export function DateTimeSheet({
  title,
  mode,
  initialValue,
  minimumDate,
  onSave,
  onClose,
}: DateTimeSheetProps): ReactElement {
  const { DateTimePicker } = useServices();
  const [value, setValue] = useState(initialValue);
  const pickerProps = { mode, value, minimumDate, themeName: useTheme().name, onDismiss: onClose };

  function saveValue(chosenValue: Date): void {
    onClose();
    onSave(chosenValue);
  }

  if (Platform.OS === 'android') return <DateTimePicker {...pickerProps} onChange={saveValue} />;
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button title="Save" onPress={() => saveValue(value)} />}
    >
      <DateTimePicker {...pickerProps} onChange={setValue} />
    </Sheet>
  );
}
