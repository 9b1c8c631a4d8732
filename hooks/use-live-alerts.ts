import { router } from "expo-router";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useSession } from "@/context/session-context";
import { ignoreError } from "@/services/ignore-error";
import { getTargetPath } from "./routes";
import { useNotificationFormatter, useNotifications } from "./use-notifications";

/** Raises an alert for each notification that arrives while the app is open, and opens tapped alerts. */
export function useLiveAlerts(): void {
  const { push } = useSession().ports;
  const { t } = useTranslation();
  const formatNotification = useNotificationFormatter();
  const { items, isLive } = useNotifications();
  const knownIds = useRef<Set<string> | null>(null);

  useEffect(() => push.onMessage((target) => router.navigate(getTargetPath(target))), [push]);

  useEffect(() => {
    if (!isLive) return;
    const previousIds = knownIds.current;
    knownIds.current = new Set(items.map(({ id }) => id));
    if (!previousIds) return;
    // Items after the last known one are older pages, not arrivals.
    const lastKnownIndex = items.findLastIndex(({ id }) => previousIds.has(id));
    for (const notification of lastKnownIndex < 0 ? items : items.slice(0, lastKnownIndex)) {
      const { id, isAlert, read, kind, target } = notification;
      if (previousIds.has(id) || !isAlert || read) continue;
      push
        .showAlert({
          title: t(`notifications.kinds.${kind}`),
          body: formatNotification(notification),
          target,
        })
        .catch(ignoreError);
    }
  }, [items, isLive, push, t, formatNotification]);
}
