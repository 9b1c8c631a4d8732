import { type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as v from "valibot";
import { FormScreen } from "@/components/forms/form-screen";
import { TextField } from "@/components/forms/text-field";
import { Notice } from "@/components/ui/notice";
import { Column, Row } from "@/components/ui/stack";
import { Caption } from "@/components/ui/text";
import { useDevice } from "@/context/device-context";
import { type TripEndForm, tripEndFormSchema } from "@/domain/schemas/trip";
import {
  applyTripAction,
  areChargesUnusual,
  isDistanceUnusual,
  measureTripMinutes,
} from "@/domain/trips";
import { useTripAction } from "@/hooks/use-booking-actions";
import { useSchemaForm } from "@/hooks/use-schema-form";
import type { Booking, TripAction } from "@/types/bookings";
import { BillCard } from "./bill-card";

export function EndTripEditor({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const record = useTripAction(booking);
  // The trip ends when this screen opens. Time spent typing must not add an hour to the bill.
  const [tappedAt] = useState(useDevice().clock.getNow);
  const measuredMinutes = measureTripMinutes(booking, tappedAt);
  const form = useSchemaForm(tripEndFormSchema, {
    odoEnd: "",
    tolls: "",
    interstateTax: "",
    odoStart: String(booking.odoStart),
    hours: String(Math.floor(measuredMinutes / 60)),
    minutes: String(measuredMinutes % 60),
  });

  function createAction({ hours, minutes, ...readings }: TripEndForm): TripAction {
    const totalMinutes = hours * 60 + minutes;
    return {
      type: "end",
      tappedAt,
      ...readings,
      correctedMinutes: totalMinutes === measuredMinutes ? null : totalMinutes,
    };
  }

  const preview = v.safeParse(tripEndFormSchema, useWatch({ control: form.control }));
  const km = preview.success ? preview.output.odoEnd - preview.output.odoStart : null;
  const charges = preview.success ? preview.output.tolls + preview.output.interstateTax : 0;
  const hasUnusualDistance = km !== null && isDistanceUnusual(booking, km);
  const hasUnusualCharges = areChargesUnusual(booking, charges);

  function getSubmitLabel(): string {
    if (hasUnusualDistance) return t("trip.confirmDistance", { km });
    return hasUnusualCharges ? t("trip.confirmCharges", { charges }) : t("trip.steps.end");
  }

  return (
    <FormScreen
      title={t("trip.steps.end")}
      form={form}
      submitLabel={getSubmitLabel()}
      onSubmit={(values) => record.run(() => createAction(values))}
      error={record.error}
    >
      <TextField form={form} name="odoEnd" label={t("trip.odoEnd")} inputMode="numeric" />
      {hasUnusualDistance && (
        <Notice
          tone="warning"
          text={t("trip.unusualDistance", { km, quotedKm: booking.quotedKm })}
        />
      )}
      <TextField
        form={form}
        name="tolls"
        label={t("trip.tolls")}
        inputMode="decimal"
        placeholder="0"
      />
      <TextField
        form={form}
        name="interstateTax"
        label={t("trip.interstateTax")}
        inputMode="decimal"
        placeholder="0"
      />
      {hasUnusualCharges && <Notice tone="warning" text={t("trip.unusualCharges", { charges })} />}
      <Caption>{t("trip.correctionHint")}</Caption>
      <TextField form={form} name="odoStart" label={t("trip.odoStart")} inputMode="numeric" />
      <Row gap="md" align="flex-start">
        {(["hours", "minutes"] as const).map((name) => (
          <Column key={name} fills>
            <TextField form={form} name={name} label={t(`trip.${name}`)} inputMode="numeric" />
          </Column>
        ))}
      </Row>
      {preview.success && (
        <BillCard booking={applyTripAction(booking, createAction(preview.output))} />
      )}
    </FormScreen>
  );
}
