import type { ReactNode } from "react";
import { type FieldValues, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { describeDayCount } from "@/components/ui/relative-day";
import { countDaysBetween, parseDay } from "@/domain/calendar";
import { insertDateSlash } from "@/domain/date-typing";
import { useToday } from "@/hooks/use-clock";
import type { FieldProps } from "./field-frame";
import { TextField } from "./text-field";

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
    <TextField
      {...props}
      hint={hint}
      formatText={insertDateSlash}
      inputMode="decimal"
      placeholder={t("time.datePlaceholder")}
    />
  );
}
