import type { ReactNode } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { Input, type InputProps } from "@/components/ui/input";
import { FieldFrame, type FieldProps } from "./field-frame";

interface FormatProps {
  /** Rewrites the text after each change. */
  formatText?(previousText: string, text: string): string;
}

export function TextField<Values extends FieldValues, Output>({
  form,
  name,
  hint,
  formatText,
  ...inputProps
}: FieldProps<Values, Output> & InputProps & FormatProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error, invalid },
  } = useController({ control: form.control, name });
  return (
    <FieldFrame label={inputProps.label} hint={hint} errorMessage={error?.message}>
      <Input
        {...inputProps}
        ref={ref}
        value={value}
        onChangeText={(text) => onChange(formatText ? formatText(value, text) : text)}
        isInvalid={invalid}
      />
    </FieldFrame>
  );
}
