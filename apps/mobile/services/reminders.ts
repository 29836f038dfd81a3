import * as Notifications from 'expo-notifications';

const CHANNEL_ID = 'reminders';
const REMINDER_CONTENT = {
  title: 'Time for today’s questions',
  body: 'A few minutes now keeps you on track for your test.',
};

export interface ReminderScheduler {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt, if the system still allows one. */
  requestPermission(): Promise<boolean>;
  /** Replaces every pending reminder. */
  schedule(dates: readonly Date[]): Promise<void>;
}

/** Android 13 shows its permission prompt only once a channel exists. iOS ignores the call. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Android can turn off the channel alone, and then still reports the permission as granted. */
async function hasPermission(): Promise<boolean> {
  // On Android 13 and later, `granted` ignores whether notifications are enabled; `status` does not.
  const { status } = await Notifications.getPermissionsAsync();
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return status === 'granted' && channel?.importance !== Notifications.AndroidImportance.NONE;
}

async function replaceNotifications(dates: readonly Date[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (dates.length > 0) await createChannel();
  for (const date of dates) {
    // iOS rejects a date that has passed, which would leave the later dates unscheduled.
    if (date.getTime() <= Date.now()) continue;
    await Notifications.scheduleNotificationAsync({
      content: REMINDER_CONTENT,
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: CHANNEL_ID,
      },
    });
  }
}

export function createDeviceReminderScheduler(): ReminderScheduler {
  let previousCall: Promise<unknown> = Promise.resolve();
  return {
    hasPermission,
    async requestPermission() {
      await createChannel();
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return hasPermission();
    },
    schedule(dates) {
      // Overlapping calls would interleave and leave duplicate notifications.
      const call = previousCall.then(() => replaceNotifications(dates));
      previousCall = call.catch(() => undefined);
      return call;
    },
  };
}
