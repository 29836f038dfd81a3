import { lightFormat } from 'date-fns/lightFormat';
import { useEffect, useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import BellSlashIcon from 'react-native-heroicons/outline/BellSlashIcon';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import { DateTimeSheet } from '@/components/DateTimeSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useServices } from '@/contexts/AppContext';
import { getReminderDate } from '@/domain/reminder';
import { useStoreState } from '@/hooks/useStoreState';
import { useToday } from '@/hooks/useToday';

export function ReminderCard(): ReactElement {
  const { reminders, lifecycle } = useServices();
  const today = useToday();
  const { isReminderOn, reminderTime } = useStoreState('settings', (state) => state.settings);
  const updateSettings = useStoreState('settings', (state) => state.update);
  const [isBlocked, setIsBlocked] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  // The permission can be changed in the phone's settings at any time.
  useEffect(() => {
    if (!isReminderOn && !isBlocked) return;
    function checkPermission(): void {
      void reminders.hasPermission().then((isGranted) => {
        if (isGranted && isBlocked) updateSettings({ isReminderOn: true });
        setIsBlocked(!isGranted);
      });
    }
    checkPermission();
    return lifecycle.subscribe(checkPermission);
  }, [reminders, lifecycle, isReminderOn, isBlocked, updateSettings]);

  async function switchReminder(isOn: boolean): Promise<void> {
    const isGranted = isOn && (await reminders.requestPermission());
    setIsBlocked(isOn && !isGranted);
    updateSettings({ isReminderOn: isGranted });
  }

  return (
    <Card>
      <SwitchRow
        title="Daily reminder"
        subtitle="Skips days you’ve already revised"
        isOn={isReminderOn}
        onChange={(isOn) => void switchReminder(isOn)}
      />
      {isReminderOn && (
        <Button
          title={`Remind me at ${reminderTime}`}
          icon={ClockIcon}
          variant="secondary"
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {isBlocked && (
        <Notice
          tone="warning"
          icon={BellSlashIcon}
          text="Notifications are off for this app."
          action={{ title: 'Allow', onPress: () => void Linking.openSettings() }}
        />
      )}
      {isPickerOpen && (
        <DateTimeSheet
          title="Remind me at"
          mode="time"
          initialValue={getReminderDate(today, reminderTime)}
          onSave={(date) => updateSettings({ reminderTime: lightFormat(date, 'HH:mm') })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}
