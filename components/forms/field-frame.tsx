import type { PropsWithChildren, ReactNode } from "react";
import type { FieldPath, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Note } from "@/components/ui/notice";
import { Column } from "@/components/ui/stack";
import { Caption, Text } from "@/components/ui/text";
import { decodeMessage } from "@/domain/schemas/fields";
import type { Form } from "@/hooks/use-schema-form";

export interface FieldProps<Values extends FieldValues, Output> {
  form: Form<Values, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

/** `message` is an encoded validation message. */
export function FieldError({ message }: { message: string | undefined }): ReactNode {
  const { t } = useTranslation();
  if (message === undefined) return null;
  const { code, params } = decodeMessage(message);
  return (
    <Column role="alert" aria-live="polite">
      <Note tone="danger" text={t(`validation.${code}`, params)} />
    </Column>
  );
}

interface Props extends PropsWithChildren {
  label: string;
  hint: string | undefined;
  errorMessage: string | undefined;
}

export function FieldFrame({ label, hint, errorMessage, children }: Props): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      <FieldError message={errorMessage} />
      {hint !== undefined && <Caption>{hint}</Caption>}
    </Column>
  );
}
