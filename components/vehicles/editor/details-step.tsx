import { router } from "expo-router";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as v from "valibot";
import { ChoiceField } from "@/components/forms/choice-field";
import { SubmitButton } from "@/components/forms/submit-button";
import { TextField } from "@/components/forms/text-field";
import { DiscardDraftButton } from "@/components/sync/discard-draft-button";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Plate } from "@/components/ui/plate";
import { SwitchRow } from "@/components/ui/rows";
import { Caption } from "@/components/ui/text";
import { parsePlate } from "@/domain/plate";
import { seatsSchema } from "@/domain/schemas/vehicle";
import { isSeatCountUnusual } from "@/domain/vehicle-details";
import { BLANK_VEHICLE_VALUES, createVehicleFormSchema } from "@/domain/vehicle-draft";
import { useToday } from "@/hooks/use-clock";
import { useDraftForm } from "@/hooks/use-draft";
import { useDuplicateVehicle } from "@/hooks/use-vehicles";
import { VEHICLE_CATEGORIES } from "@/types/vehicles";
import { type StepProps, StepScreen } from "./step-screen";

export function DetailsStep({
  editor,
  isPlateLocked,
}: StepProps & { isPlateLocked: boolean }): ReactNode {
  const { t } = useTranslation();
  const form = useDraftForm(
    editor.draft,
    "vehicle",
    createVehicleFormSchema(useToday()),
    BLANK_VEHICLE_VALUES,
  );
  const [regNumber, category, seatsText, ac] = useWatch({
    control: form.control,
    name: ["regNumber", "category", "seats", "ac"],
  });
  const plate = parsePlate(regNumber);
  const duplicate = useDuplicateVehicle(plate.ok ? plate.value : null, editor.draft.id);
  const seats = v.safeParse(seatsSchema, seatsText);
  return (
    <StepScreen
      editor={editor}
      footer={
        <SubmitButton form={form} label={t("editor.continue")} onSubmit={editor.openNextStep} />
      }
    >
      {!isPlateLocked && (
        <TextField
          form={form}
          name="regNumber"
          label={t("editor.regNumber")}
          placeholder="KA 01 AB 1234"
          autoCapitalize="characters"
        />
      )}
      {plate.ok && <Plate plate={plate.value} isLarge />}
      {duplicate && (
        <Notice
          tone="warning"
          text={t("errors.plate_already_listed", { plate: duplicate.regNumber })}
        >
          <Button
            label={t("vehicle.openExisting")}
            variant="secondary"
            onPress={() => router.navigate(`/vehicles/${duplicate.id}`)}
          />
        </Notice>
      )}
      {isPlateLocked && <Caption>{t("editor.lockedHint")}</Caption>}
      <ChoiceField
        form={form}
        name="category"
        label={t("editor.category")}
        hint={t("editor.categoryHint")}
        options={VEHICLE_CATEGORIES}
        getOptionLabel={(option) => t(`categories.${option}`)}
      />
      <TextField
        form={form}
        name="makeModel"
        label={t("editor.makeModel")}
        placeholder={t("editor.makeModelExample")}
        autoCapitalize="words"
      />
      <TextField form={form} name="year" label={t("editor.year")} inputMode="numeric" />
      <TextField
        form={form}
        name="seats"
        label={t("editor.seats")}
        hint={t("editor.seatsHint")}
        inputMode="numeric"
      />
      {category && seats.success && isSeatCountUnusual(category, seats.output) && (
        <Notice
          tone="warning"
          text={t("editor.unusualSeats", {
            seats: seats.output,
            category: t(`categories.${category}`),
          })}
        />
      )}
      <SwitchRow
        label={t("editor.ac")}
        value={ac}
        onChange={(value) => form.setValue("ac", value)}
      />
      <DiscardDraftButton draft={editor.draft} />
    </StepScreen>
  );
}
