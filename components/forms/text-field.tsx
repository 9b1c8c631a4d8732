import type { ReactNode } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { Input, type InputProps } from "@/components/ui/input";
import { FieldFrame, type FieldProps } from "./field-frame";

export function TextField<Values extends FieldValues, Output>({
  form,
  name,
  hint,
  ...inputProps
}: FieldProps<Values, Output> & InputProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error, invalid },
  } = useController({ control: form.control, name });
  return (
    <FieldFrame label={inputProps.label} hint={hint} errorMessage={error?.message}>
      <Input {...inputProps} ref={ref} value={value} onChangeText={onChange} isInvalid={invalid} />
    </FieldFrame>
  );
}
