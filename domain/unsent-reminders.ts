import { DIGEST_HOUR } from "@/constants/limits";
import { HOUR_MS } from "@/constants/time";
import type { EpochMs } from "@/types/common";
import { addDays, getTimeInIndia } from "./calendar";
import { getNextDigestDay } from "./expiry-alerts";

/** With the first reminder and the 60 expiry alerts, this reaches iOS's limit of 64. */
const MORNING_REMINDER_COUNT = 3;

/** The queue stops with the app, so unsent work is recalled after an hour and on later mornings. */
export function listReminderTimes(now: EpochMs): EpochMs[] {
  const firstTime = now + HOUR_MS;
  const morningTimes = Array.from({ length: MORNING_REMINDER_COUNT }, (_, index) =>
    getTimeInIndia(addDays(getNextDigestDay(firstTime), index), DIGEST_HOUR),
  );
  return [firstTime, ...morningTimes];
}
