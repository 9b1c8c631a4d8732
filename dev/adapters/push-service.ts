import { colors } from "@/constants/theme";
import type { NotificationTarget } from "@/types/notifications";
import type { Alert, PermissionStatus, PushService } from "@/types/ports";

/** Set this localStorage key to `denied` to see the app without the permission. */
export const PERMISSION_KEY = "dev/notification-permission";
export const SCHEDULED_ALERTS_KEY = "dev/scheduled-alerts";
const TOAST_DURATION_MS = 4000;

const handlers = new Set<(target: NotificationTarget) => void>();

async function showToast({ title, body, target }: Alert): Promise<void> {
  const toast = document.createElement("button");
  toast.dataset.testid = "alert";
  toast.textContent = `${title}: ${body}`;
  toast.style.cssText = `position: fixed; top: 4px; left: 56px; right: 8px; z-index: 10000; padding: 8px;
    border: 0; border-radius: 12px; background: ${colors.text}; color: ${colors.page}; text-align: left`;
  toast.onclick = () => {
    toast.remove();
    for (const handler of handlers) handler(target);
  };
  document.body.append(toast);
  setTimeout(() => toast.remove(), TOAST_DURATION_MS);
}

/** Shows alerts inside the page. Scheduled alerts are only recorded. */
export const browserPushService: PushService = {
  getPermission: async () =>
    (localStorage.getItem(PERMISSION_KEY) ?? "undetermined") as PermissionStatus,
  async register() {
    localStorage.setItem(PERMISSION_KEY, "granted");
    return "granted";
  },
  onMessage(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
  showAlert: showToast,
  replaceScheduledAlerts: async (alerts) =>
    localStorage.setItem(SCHEDULED_ALERTS_KEY, JSON.stringify(alerts)),
};
