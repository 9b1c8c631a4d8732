import type { PropsWithChildren, ReactNode } from "react";
import { type FieldValues, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/layout/screen";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useLeaveGuard } from "@/hooks/use-navigation";
import type { Form } from "@/hooks/use-schema-form";
import type { ErrorDetails } from "@/types/errors";
import { SubmitButton } from "./submit-button";

interface Props<Values extends FieldValues, Output> extends PropsWithChildren {
  title: string;
  form: Form<Values, Output>;
  submitLabel?: string;
  /** Resolves to true if the input is saved, which closes the screen. */
  onSubmit(output: Output): Promise<boolean>;
  error: ErrorDetails | null;
}

/** A screen for a short form without a draft. It asks before unsaved input is lost. */
export function FormScreen<Values extends FieldValues, Output>({
  title,
  form,
  submitLabel,
  onSubmit,
  error,
  children,
}: Props<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const guard = useLeaveGuard(useFormState({ control: form.control }).isDirty);

  async function saveAndLeave(output: Output): Promise<void> {
    if (await onSubmit(output)) guard.leaveSaved();
  }

  return (
    <Screen
      title={title}
      footer={
        <SubmitButton
          form={form}
          label={submitLabel ?? t("common.save")}
          onSubmit={saveAndLeave}
          error={error}
        />
      }
    >
      {children}
      <Sheet title={t("common.leaveTitle")} isOpen={guard.isConfirming} onClose={guard.cancelLeave}>
        <Text>{t("common.leaveText")}</Text>
        <Button label={t("common.keepEditing")} onPress={guard.cancelLeave} />
        <Button label={t("common.discard")} variant="danger" onPress={guard.confirmLeave} />
      </Sheet>
    </Screen>
  );
}
