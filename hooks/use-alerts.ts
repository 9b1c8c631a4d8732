import { router } from "expo-router";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useAccount } from "@/context/account-context";
import { useSession } from "@/context/session-context";
import { type ExpiryAlert, planExpiryAlerts } from "@/domain/expiry-alerts";
import { listExpirableDocuments } from "@/domain/owned-documents";
import { ignoreError } from "@/services/ignore-error";
import { selectNextExpiringDrivers, selectNextExpiringVehicles } from "@/services/live/queries";
import type { Alert } from "@/types/ports";
import type { TFunction } from "i18next";
import { getTargetPath } from "./routes";
import { useToday } from "./use-clock";
import { useLiveList } from "./use-live-list";
import {
  useNotificationFormatter,
  useNotificationPermission,
  useNotifications,
} from "./use-notifications";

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

function describeExpiryAlert(t: TFunction, { day, documents }: ExpiryAlert): Alert {
  const lines = documents.slice(0, 3).map(({ ownerLabel, state }) =>
    t(
      day > (state.lastDay ?? day)
        ? "notificationTexts.document_expired"
        : "notificationTexts.early_warning",
      {
        kind: state.kind,
        owner: ownerLabel,
        date: state.lastDay,
      },
    ),
  );
  const [first] = documents;
  return {
    title: t("notifications.expiryTitle", { count: documents.length }),
    body: lines.join("\n"),
    target:
      first && documents.length === 1
        ? { screen: "document", ownerId: first.ownerId, kind: first.state.kind }
        : { screen: "home" },
  };
}

/** Keeps the nearest expiry alerts scheduled on the device, for when the app is closed. */
export function useScheduledAlerts(): void {
  const { ports, clock, preferences } = useSession();
  const { partner } = useAccount();
  const { t } = useTranslation();
  const today = useToday();
  const clockOffsetMs = useStore(preferences, (state) => state.clockOffsetMs);
  const permission = useNotificationPermission().status;
  const vehicles = useLiveList(partner && selectNextExpiringVehicles(partner.id));
  const drivers = useLiveList(partner && selectNextExpiringDrivers(partner.id));
  const isLoaded = vehicles.status === "ready" && drivers.status === "ready";

  useEffect(() => {
    if (!isLoaded) return;
    const plan = planExpiryAlerts(
      listExpirableDocuments(vehicles.items, drivers.items, today),
      clock.getNow(),
    );
    const alerts = plan.map((alert) => ({
      ...describeExpiryAlert(t, alert),
      at: alert.at - clockOffsetMs,
    }));
    ports.push.replaceScheduledAlerts(alerts).catch(ignoreError);
  }, [isLoaded, vehicles.items, drivers.items, today, clockOffsetMs, permission, ports, clock, t]);
}
