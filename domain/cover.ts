import type { Day } from "../types/common";
import { addDays } from "./calendar";

/** The last day of coverage that has no end date. */
export const UNLIMITED_DAY: Day = "9999-12-31";

interface Period {
  validFrom?: Day | null;
  expiryDate?: Day | null;
}

/** Returns the last day of unbroken coverage from `today` on, or null if `today` has none. */
export function findCoverageEnd(periods: readonly Period[], today: Day): Day | null {
  const sortedPeriods = periods
    .map(({ validFrom, expiryDate }) => ({
      firstDay: validFrom ?? today,
      lastDay: expiryDate ?? UNLIMITED_DAY,
    }))
    .sort((left, right) => Date.parse(left.firstDay) - Date.parse(right.firstDay));

  let coverageEnd: Day | null = null;
  let firstUncoveredDay = today;
  for (const { firstDay, lastDay } of sortedPeriods) {
    if (firstDay > firstUncoveredDay || lastDay < firstUncoveredDay) continue;
    if (lastDay === UNLIMITED_DAY) return UNLIMITED_DAY;
    coverageEnd = lastDay;
    firstUncoveredDay = addDays(lastDay, 1);
  }
  return coverageEnd;
}

/** `findCoverageEnd` over the approved versions of one document. */
export function coveredThrough(
  versions: readonly (Period & { status: string })[],
  today: Day,
): Day | null {
  return findCoverageEnd(
    versions.filter(({ status }) => status === "approved"),
    today,
  );
}
