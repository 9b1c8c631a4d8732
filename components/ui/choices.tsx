import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "@/constants/theme";
import { Row } from "./stack";
import { Text } from "./text";
import { Touchable } from "./touchable";

export interface ChoiceOptions<Value extends string> {
  label: string;
  options: readonly Value[];
  getOptionLabel(option: Value): string;
}

interface Props<Value extends string> extends ChoiceOptions<Value> {
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
}

export function Choices<Value extends string>({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <Row wraps align="stretch" role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.option, option === value && styles.selected]}
        >
          <Text variant="label" color={option === value ? "onPrimary" : "text"} isCentered>
            {getOptionLabel(option)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.raised,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
});
