import type { TFunction } from "i18next";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useAccount } from "@/context/account-context";
import { useSession } from "@/context/session-context";
import { countDaysBetween } from "@/domain/calendar";
import { type ExpiryAlert, planExpiryAlerts } from "@/domain/expiry-alerts";
import { listExpirableDocuments } from "@/domain/owned-documents";
import { getWarningCode } from "@/domain/reconcile/documents";
import { listReminderTimes } from "@/domain/unsent-reminders";
import { ignoreError } from "@/services/ignore-error";
import { selectNextExpiringDrivers, selectNextExpiringVehicles } from "@/services/live/queries";
import type { Day, EpochMs } from "@/types/common";
import type { OwnedDocument } from "@/types/documents";
import type { ScheduledAlert } from "@/types/ports";
import { useToday } from "./use-clock";
import { useLiveList } from "./use-live-list";
import { useNotificationPermission } from "./use-notifications";
import { useSyncSummary } from "./use-queue";

const MAX_ALERT_LINES = 3;

function describeExpiry(t: TFunction, day: Day, { ownerLabel, state }: OwnedDocument): string {
  const lastDay = state.lastDay ?? day;
  const params = { kind: state.kind, owner: ownerLabel, date: lastDay };
  // The renewal may be approved while the app is closed, so this wording is true either way.
  if (state.renewalStatus === "under_review") return t("notifications.checkRenewal", params);
  if (day > lastDay) return t("notificationTexts.document_expired", params);
  return t(`notificationTexts.${getWarningCode(countDaysBetween(day, lastDay))}`, params);
}

function describeExpiryAlert(t: TFunction, { day, at, documents }: ExpiryAlert): ScheduledAlert {
  const lines = documents
    .slice(0, MAX_ALERT_LINES)
    .map((document) => describeExpiry(t, day, document));
  const [first] = documents;
  return {
    at,
    title: t("notifications.expiryTitle", { count: documents.length }),
    body: lines.join("\n"),
    target:
      first && documents.length === 1
        ? { screen: "document", ownerId: first.ownerId, kind: first.state.kind }
        : { screen: "home" },
  };
}

function describeReminder(t: TFunction, at: EpochMs): ScheduledAlert {
  return { at, title: t("sync.unsent"), body: t("sync.reminder"), target: { screen: "sync" } };
}

/** Keeps alerts for the nearest expiries and for unsent work scheduled, for when the app is closed. */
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
  const hasUnsentWork = useSyncSummary().callCount > 0;

  useEffect(() => {
    if (!isLoaded) return;
    const now = clock.getNow();
    const documents = listExpirableDocuments(vehicles.items, drivers.items, today);
    const alerts = [
      ...(hasUnsentWork ? listReminderTimes(now) : []).map((at) => describeReminder(t, at)),
      ...planExpiryAlerts(documents, now).map((alert) => describeExpiryAlert(t, alert)),
    ];
    ports.push
      .replaceScheduledAlerts(alerts.map((alert) => ({ ...alert, at: alert.at - clockOffsetMs })))
      .catch(ignoreError);
  }, [
    isLoaded,
    vehicles.items,
    drivers.items,
    hasUnsentWork,
    today,
    clockOffsetMs,
    permission,
    ports,
    clock,
    t,
  ]);
}
