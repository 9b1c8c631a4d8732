import { DIGEST_HOUR, MAX_SCHEDULED_ALERTS } from "@/constants/limits";
import type { Day, EpochMs } from "@/types/common";
import type { OwnedDocument } from "@/types/documents";
import { addDays, dayInIndia, getTimeInIndia } from "./calendar";
import { hasOwnExpiry, listExpiryEventDays } from "./reconcile/documents";

export interface ExpiryAlert {
  day: Day;
  at: EpochMs;
  documents: OwnedDocument[];
}

/** Returns the day of the first digest after `now`. */
export function getNextDigestDay(now: EpochMs): Day {
  const today = dayInIndia(now);
  return now < getTimeInIndia(today, DIGEST_HOUR) ? today : addDays(today, 1);
}

/** Plans the nearest alerts for the device to raise while the app is closed, at most one a day. */
export function planExpiryAlerts(documents: OwnedDocument[], now: EpochMs): ExpiryAlert[] {
  const documentsByDay = new Map<Day, OwnedDocument[]>();
  for (const document of documents) {
    if (!hasOwnExpiry(document.state)) continue;
    for (const day of listExpiryEventDays(document.state.lastDay)) {
      documentsByDay.set(day, [...(documentsByDay.get(day) ?? []), document]);
    }
  }
  return [...documentsByDay]
    .map(([day, dayDocuments]) => ({
      day,
      at: getTimeInIndia(day, DIGEST_HOUR),
      documents: dayDocuments,
    }))
    .filter(({ at }) => at > now)
    .sort((left, right) => left.at - right.at)
    .slice(0, MAX_SCHEDULED_ALERTS);
}
