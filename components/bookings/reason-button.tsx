import { type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as v from "valibot";
import { SubmitButton } from "@/components/forms/submit-button";
import { TextField } from "@/components/forms/text-field";
import { Button } from "@/components/ui/button";
import { Choices } from "@/components/ui/choices";
import { Sheet } from "@/components/ui/sheet";
import { textSchema } from "@/domain/schemas/fields";
import { useBookingFunction } from "@/hooks/use-booking-actions";
import { useSchemaForm } from "@/hooks/use-schema-form";

const COMMON_REASONS = ["vehicle", "driver", "distance"] as const;
const schema = v.object({ reason: textSchema });

interface Props {
  functionName: "declineBooking" | "cancelBooking";
  bookingId: string;
  label: string;
}

/** Declines or cancels a booking after asking for the reason. */
export function ReasonButton({ functionName, bookingId, label }: Props): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const form = useSchemaForm(schema, { reason: "" });
  const reason = useWatch({ control: form.control, name: "reason" });
  const action = useBookingFunction(functionName, bookingId);
  return (
    <>
      <Button
        grows={functionName === "declineBooking"}
        label={label}
        variant="secondary"
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Choices
          label={t("booking.commonReasons")}
          options={COMMON_REASONS.map((key): string => t(`booking.reasons.${key}`))}
          getOptionLabel={(option) => option}
          value={reason}
          onChange={(option) => form.setValue("reason", option, { shouldValidate: true })}
        />
        <TextField form={form} name="reason" label={t("booking.reason")} autoCorrect />
        <SubmitButton
          pointsToErrors={false}
          form={form}
          label={label}
          error={action.error}
          onSubmit={async (fields) => setIsOpen(!(await action.run(fields)))}
        />
      </Sheet>
    </>
  );
}
