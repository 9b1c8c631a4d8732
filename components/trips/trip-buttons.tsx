import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import * as v from "valibot";
import { SubmitButton } from "@/components/forms/submit-button";
import { TextField } from "@/components/forms/text-field";
import { Button } from "@/components/ui/button";
import { ErrorNotice, Note } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { odometerSchema } from "@/domain/schemas/trip";
import { getEarliestStartTime } from "@/domain/trips";
import { useStartBlocker, useTripAction } from "@/hooks/use-booking-actions";
import { useIsOffline } from "@/hooks/use-live-list";
import { useSchemaForm } from "@/hooks/use-schema-form";
import { type Booking, PAYMENT_METHODS } from "@/types/bookings";

interface Props {
  booking: Booking;
}

const startSchema = v.object({ odoStart: odometerSchema });

export function StartTripButton({ booking }: Props): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const form = useSchemaForm(startSchema, { odoStart: "" });
  const blocker = useStartBlocker(booking);
  const wasOffline = useIsOffline();
  const record = useTripAction(booking);
  return (
    <>
      {blocker && (
        <Note
          tone="warning"
          text={t(`errors.${blocker}`, { earliestStartAt: getEarliestStartTime(booking) })}
        />
      )}
      <Button
        label={t("trip.steps.start")}
        icon="play"
        disabled={blocker !== null}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t("trip.steps.start")} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <TextField
          form={form}
          name="odoStart"
          label={t("trip.odoStart")}
          inputMode="numeric"
          autoFocus
        />
        <SubmitButton
          pointsToErrors={false}
          form={form}
          label={t("trip.steps.start")}
          error={record.error}
          onSubmit={({ odoStart }) =>
            record.run((tappedAt) => ({ type: "start", tappedAt, odoStart, wasOffline }))
          }
        />
      </Sheet>
    </>
  );
}

export function EndTripButton({ booking }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      label={t("trip.steps.end")}
      icon="flag"
      onPress={() => router.navigate(`/bookings/${booking.id}/end`)}
    />
  );
}

export function PaymentButton({ booking }: Props): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const record = useTripAction(booking);
  return (
    <>
      <Button label={t("trip.steps.payment")} icon="wallet" onPress={() => setIsOpen(true)} />
      <Sheet title={t("trip.steps.payment")} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Text>{t("trip.paymentQuestion", { amount: booking.finalAmount })}</Text>
        <ErrorNotice error={record.error} />
        {PAYMENT_METHODS.map((method) => (
          <Button
            key={method}
            label={t(`paymentMethods.${method}`)}
            variant="secondary"
            onPress={() => record.run((tappedAt) => ({ type: "payment", tappedAt, method }))}
          />
        ))}
      </Sheet>
    </>
  );
}
