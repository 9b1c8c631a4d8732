import { router } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSession } from "@/context/session-context";
import { ignoreError } from "@/services/ignore-error";
import { getTargetPath } from "./routes";
import { useNotificationFormatter, useNotifications } from "./use-notifications";

/** Opens the target of each alert that the user taps. */
export function useAlertNavigation(): void {
  const { push } = useSession().ports;
  useEffect(() => push.onMessage((target) => router.navigate(getTargetPath(target))), [push]);
}

/** Raises an alert for each notification that is created while the app is open. */
export function useLiveAlerts(): void {
  const { ports, preferences } = useSession();
  const [deviceOpenedAt] = useState(Date.now);
  const { t } = useTranslation();
  const formatNotification = useNotificationFormatter();
  const { items, isLive } = useNotifications();
  const knownIds = useRef<Set<string> | null>(null);

  useEffect(() => {
    if (!isLive) return;
    const openedAt = deviceOpenedAt + preferences.getState().clockOffsetMs;
    const previousIds =
      knownIds.current ?? new Set(items.filter(({ at }) => at <= openedAt).map(({ id }) => id));
    knownIds.current = new Set(items.map(({ id }) => id));
    // Items after the last known one are older pages, not arrivals.
    const lastKnownIndex = items.findLastIndex(({ id }) => previousIds.has(id));
    for (const notification of lastKnownIndex < 0 ? items : items.slice(0, lastKnownIndex)) {
      const { id, isAlert, read, kind, target } = notification;
      if (previousIds.has(id) || !isAlert || read) continue;
      ports.push
        .showAlert({
          title: t(`notifications.kinds.${kind}`),
          body: formatNotification(notification),
          target,
        })
        .catch(ignoreError);
    }
  }, [items, isLive, deviceOpenedAt, preferences, ports, t, formatNotification]);
}
