import { useState, type ReactElement } from 'react';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import { formatLongDate } from '@/domain/format';
import { parseLocalDate } from '@/domain/time';
import { useStoreState } from '@/hooks/useStoreState';
import { TestDateSheet } from './TestDateSheet';
import { Button } from './ui/Button';
import { ListRow } from './ui/ListRow';
import { Column } from './ui/Stack';

export function TestDateRow(): ReactElement {
  const testDate = useStoreState('settings', (state) => state.settings.testDate);
  const updateSettings = useStoreState('settings', (state) => state.update);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Column gap="none">
      <ListRow
        icon={CalendarDaysIcon}
        title="Test date"
        subtitle={testDate ? formatLongDate(parseLocalDate(testDate)) : 'Not set'}
        onPress={() => setIsPickerOpen(true)}
      />
      {testDate && (
        <Button
          title="Remove test date"
          variant="link"
          size="small"
          onPress={() => updateSettings({ testDate: null })}
        />
      )}
      {isPickerOpen && <TestDateSheet onClose={() => setIsPickerOpen(false)} />}
    </Column>
  );
}
