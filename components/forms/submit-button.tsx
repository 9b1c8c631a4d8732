import type { ReactNode } from "react";
import { type FieldValues, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { ErrorNotice, Note } from "@/components/ui/notice";
import type { Form } from "@/hooks/use-schema-form";
import type { ErrorDetails } from "@/types/errors";

interface Props<Values extends FieldValues, Output> {
  form: Form<Values, Output>;
  label: string;
  onSubmit(output: Output): unknown;
  /** The error of the last submission. */
  error?: ErrorDetails | null;
  isBusy?: boolean;
}

export function SubmitButton<Values extends FieldValues, Output>({
  form,
  label,
  onSubmit,
  error = null,
  isBusy = false,
}: Props<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { errors, isSubmitting, defaultValues = {} } = useFormState({ control: form.control });
  // In a longer form the invalid field can be off screen.
  const mayHideError = Object.keys(errors).length > 0 && Object.keys(defaultValues).length > 2;
  return (
    <>
      <ErrorNotice error={error} />
      {mayHideError && <Note tone="danger" text={t("common.checkFields")} />}
      <Button
        label={label}
        isBusy={isBusy || isSubmitting}
        onPress={form.handleSubmit((output) => onSubmit(output))}
      />
    </>
  );
}
