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
  /** False when the whole form is visible beside the button. */
  pointsToErrors?: boolean;
}

/** Says that a field is invalid, because that field can be off screen. */
export function InvalidFormNote<Values extends FieldValues, Output>({
  form,
}: Pick<Props<Values, Output>, "form">): ReactNode {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });
  return Object.keys(errors).length > 0 && <Note tone="danger" text={t("common.checkFields")} />;
}

export function SubmitButton<Values extends FieldValues, Output>({
  form,
  label,
  onSubmit,
  error = null,
  isBusy = false,
  pointsToErrors = true,
}: Props<Values, Output>): ReactNode {
  const { isSubmitting } = useFormState({ control: form.control });
  return (
    <>
      <ErrorNotice error={error} />
      {pointsToErrors && <InvalidFormNote form={form} />}
      <Button
        label={label}
        isBusy={isBusy || isSubmitting}
        onPress={form.handleSubmit((output) => onSubmit(output))}
      />
    </>
  );
}
