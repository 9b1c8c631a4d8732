import type { TFunction } from "i18next";

const DAYS_PER_YEAR = 365.25;

/** Describes a day that is `dayCount` days from today, such as "in 12 months". */
export function describeDayCount(t: TFunction, dayCount: number): string {
  if (dayCount < 0) return t("time.daysAgo", { count: -dayCount });
  if (dayCount === 0) return t("time.today");
  if (dayCount <= 60) return t("time.inDays", { count: dayCount });
  const years = dayCount / DAYS_PER_YEAR;
  return years < 2.5
    ? t("time.inMonths", { months: Math.round(years * 12) })
    : t("time.inYears", { years: Math.round(years) });
}
