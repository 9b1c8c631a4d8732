import * as Notifications from "expo-notifications";
import pLimit from "p-limit";
import type { NotificationTarget } from "@/types/notifications";
import type { Alert, PermissionStatus, PushService } from "@/types/ports";

const CHANNEL_ID = "alerts";

function toPermissionStatus({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

function toContent(
  { title, body, target }: Alert,
  isScheduled: boolean,
): Notifications.NotificationContentInput {
  return { title, body, sound: true, data: { target, isScheduled } };
}

export function createPushService(): PushService {
  // Android 13 shows its permission prompt only once a channel exists. On iOS this does nothing.
  const channelCreated = Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Peela Partner",
    importance: Notifications.AndroidImportance.HIGH,
  });
  const runExclusively = pLimit(1);

  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      // An open app gets the server's digest at the same hour, which replaces the scheduled alert.
      const shouldShow = request.content.data?.isScheduled !== true;
      return {
        shouldShowBanner: shouldShow,
        shouldShowList: shouldShow,
        shouldPlaySound: shouldShow,
        shouldSetBadge: false,
      };
    },
  });

  return {
    getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
    async register() {
      await channelCreated;
      return toPermissionStatus(await Notifications.requestPermissionsAsync());
    },
    onMessage(handler) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const target = response?.notification.request.content.data?.target;
        if (!target) return;
        Notifications.clearLastNotificationResponse();
        handler(target as NotificationTarget);
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
    async showAlert(alert) {
      await channelCreated;
      await Notifications.scheduleNotificationAsync({
        content: toContent(alert, false),
        trigger: { channelId: CHANNEL_ID },
      });
    },
    // Two interleaved replacements would schedule every alert twice.
    replaceScheduledAlerts: (alerts) =>
      runExclusively(async () => {
        await channelCreated;
        await Notifications.cancelAllScheduledNotificationsAsync();
        for (const alert of alerts) {
          await Notifications.scheduleNotificationAsync({
            content: toContent(alert, true),
            trigger: {
              type: Notifications.SchedulableTriggerInputTypes.DATE,
              date: alert.at,
              channelId: CHANNEL_ID,
            },
          });
        }
      }),
  };
}
