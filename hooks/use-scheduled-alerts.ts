import { useEffect } from "react";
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
import { useToday } from "./use-clock";
import { useLiveList } from "./use-live-list";
import { useNotificationPermission } from "./use-notifications";
import { FINAL_WARNING_DAYS } from "@/constants/limits";
import { countDaysBetween } from "@/domain/calendar";
import type { Day } from "@/types/common";
import type { OwnedDocument } from "@/types/documents";

const MAX_ALERT_LINES = 3;

function describeExpiry(t: TFunction, day: Day, { ownerLabel, state }: OwnedDocument): string {
  const lastDay = state.lastDay ?? day;
  const params = { kind: state.kind, owner: ownerLabel, date: lastDay };
  // The renewal may be approved while the app is closed, so this wording is true either way.
  if (state.renewalStatus === "under_review") return t("notifications.checkRenewal", params);
  if (day > lastDay) return t("notificationTexts.document_expired", params);
  const isFinal = countDaysBetween(day, lastDay) <= FINAL_WARNING_DAYS;
  return t(isFinal ? "notificationTexts.final_warning" : "notificationTexts.early_warning", params);
}

function describeExpiryAlert(t: TFunction, { day, documents }: ExpiryAlert): Alert {
  const lines = documents
    .slice(0, MAX_ALERT_LINES)
    .map((document) => describeExpiry(t, day, document));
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
