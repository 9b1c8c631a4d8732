import { type ReactNode, useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { type ChoiceOptions, Choices } from "@/components/ui/choices";
import { Icon } from "@/components/ui/icon";
import { inputStyles } from "@/components/ui/input";
import { Sheet } from "@/components/ui/sheet";
import { Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { FieldFrame, type FieldProps } from "./field-frame";

type Props<Values extends FieldValues, Output, Option extends string> = FieldProps<Values, Output> &
  ChoiceOptions<Option>;

/** Shows every option in the form. */
export function ChoiceField<Values extends FieldValues, Output, Option extends string>(
  props: Props<Values, Output, Option>,
): ReactNode {
  const { field, fieldState } = useController({ control: props.form.control, name: props.name });
  return (
    <FieldFrame label={props.label} hint={props.hint} errorMessage={fieldState.error?.message}>
      <Choices {...props} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}

/** Shows the options in a sheet, for a long list. */
export function SelectField<Values extends FieldValues, Output, Option extends string>(
  props: Props<Values, Output, Option>,
): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: props.form.control, name: props.name });
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = field.value ? props.getOptionLabel(field.value) : t("common.choose");

  function selectOption(option: Option): void {
    field.onChange(option);
    setIsOpen(false);
  }

  return (
    <FieldFrame label={props.label} hint={props.hint} errorMessage={fieldState.error?.message}>
      <Touchable
        aria-label={`${props.label}: ${valueLabel}`}
        onPress={() => setIsOpen(true)}
        style={[inputStyles.box, fieldState.invalid && inputStyles.invalid]}
      >
        <Row spreads>
          <Text color={field.value ? "text" : "hint"}>{valueLabel}</Text>
          <Icon name="chevron-down" color="hint" />
        </Row>
      </Touchable>
      <Sheet title={props.label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Choices {...props} value={field.value} onChange={selectOption} />
      </Sheet>
    </FieldFrame>
  );
}
