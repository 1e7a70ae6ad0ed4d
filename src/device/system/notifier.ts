import * as Notifications from 'expo-notifications';
import PQueue from 'p-queue';
import { Platform } from 'react-native';

import type { AlertContent, Notifier } from '../../services/platform';

const CHANNEL_ID = 'alerts';

/** Creating an existing channel renames it, so its name follows the app's language. */
export async function createAlertChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function postAlert(
  identifier: string,
  { channelName, title, body }: AlertContent,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await createAlertChannel(channelName);
  await Notifications.scheduleNotificationAsync({
    identifier,
    content: { title, body, sound: 'default' },
    trigger,
  });
}

export function createNotifier(): Notifier {
  // A driver does not watch the screen, so an alert also sounds while the app is in front.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  // Each call has several steps, and a cancellation must not overtake what it cancels.
  const queue = new PQueue({ concurrency: 1 });

  return {
    showAlert: (id, content) =>
      queue.add(async () => {
        await Notifications.cancelScheduledNotificationAsync(id);
        await postAlert(id, content, { channelId: CHANNEL_ID });
      }),
    scheduleAlert: (id, content, delayMs) =>
      queue.add(() =>
        postAlert(id, content, {
          type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
          seconds: Math.max(1, Math.ceil(delayMs / 1000)),
          channelId: CHANNEL_ID,
        }),
      ),
    cancelAlert: (id) =>
      queue.add(async () => {
        await Notifications.cancelScheduledNotificationAsync(id);
        await Notifications.dismissNotificationAsync(id);
      }),
  };
}
