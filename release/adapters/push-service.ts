import * as Notifications from "expo-notifications";
import pLimit from "p-limit";
import type { NotificationTarget } from "@/types/notifications";
import type { Alert, PermissionStatus, PushService, ScheduledAlert } from "@/types/ports";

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

function scheduleAlert(alert: ScheduledAlert): Promise<string> {
  return Notifications.scheduleNotificationAsync({
    content: toContent(alert, true),
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: alert.at,
      channelId: CHANNEL_ID,
    },
  });
}

/** Keeps an unchanged alert only if this process scheduled it, because a force-stop clears alarms. */
function createScheduler(): (alerts: ScheduledAlert[]) => Promise<void> {
  const keysByIdentifier = new Map<string, string>();
  return async (alerts) => {
    const missingAlerts = new Map(alerts.map((alert) => [JSON.stringify(alert), alert]));
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      const key = keysByIdentifier.get(identifier);
      if (key !== undefined && missingAlerts.has(key)) missingAlerts.delete(key);
      else await Notifications.cancelScheduledNotificationAsync(identifier);
    }
    for (const [key, alert] of missingAlerts) keysByIdentifier.set(await scheduleAlert(alert), key);
  };
}

export function createPushService(): PushService {
  // Android 13 shows its permission prompt only once a channel exists. On iOS this does nothing.
  const channelCreated = Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Peela Partner",
    importance: Notifications.AndroidImportance.HIGH,
  });
  const runExclusively = pLimit(1);
  const replaceSchedule = createScheduler();

  /** Android users can also switch off the channel alone. */
  async function getPermission(): Promise<PermissionStatus> {
    const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
    if (channel?.importance === Notifications.AndroidImportance.NONE) return "denied";
    return toPermissionStatus(await Notifications.getPermissionsAsync());
  }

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
    getPermission,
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
        await replaceSchedule(alerts);
      }),
  };
}
