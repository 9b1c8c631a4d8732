import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { type FieldValues, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { countDaysBetween, parseDay } from "@/domain/calendar";
import { useToday } from "@/hooks/use-clock";
import type { FieldProps } from "./field-frame";
import { TextField } from "./text-field";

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

/** A typed date that is read back in words. Copying digits from a document is quicker than a calendar. */
export function DateField<Values extends FieldValues, Output>(
  props: Omit<FieldProps<Values, Output>, "hint">,
): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const day = parseDay(useWatch({ control: props.form.control, name: props.name }));
  const hint = day.ok
    ? t("time.readBack", {
        date: day.value,
        relative: describeDayCount(t, countDaysBetween(today, day.value)),
      })
    : undefined;
  return (
    <TextField {...props} hint={hint} inputMode="decimal" placeholder={t("time.datePlaceholder")} />
  );
}
