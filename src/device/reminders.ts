import * as Notifications from 'expo-notifications';
import type { Reminders } from '../types/services';

const CHANNEL_ID = 'deadlines';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android shows neither the permission prompt nor a notification without a channel. */
const createChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Deadline reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });

export const reminders: Reminders = {
  async checkAccess() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'canAsk' : 'blocked';
  },

  async askForAccess() {
    await createChannel();
    await Notifications.requestPermissionsAsync();
  },

  async replaceAll(wanted) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    if (wanted.length > 0) await createChannel();
    for (const { deadlineId, at, title, body } of wanted) {
      await Notifications.scheduleNotificationAsync({
        identifier: deadlineId,
        content: { title, body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: CHANNEL_ID,
        },
      });
    }
  },

  clearDelivered: () => Notifications.dismissAllNotificationsAsync(),

  onTap(listener) {
    function handle(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    }
    handle(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handle);
    return () => subscription.remove();
  },
};
