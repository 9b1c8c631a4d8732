import { type ReactNode, type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { colors, radii, sizes, spacing } from "@/constants/theme";

export interface InputProps extends Omit<TextInputProps, "style" | "onFocus" | "onBlur"> {
  label: string;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({ label, isInvalid = false, ...props }: InputProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      autoCorrect={false}
      keyboardAppearance="dark"
      placeholderTextColor={colors.hint}
      selectionColor={colors.accent}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      {...props}
      style={[
        inputStyles.box,
        styles.text,
        props.multiline && styles.multiline,
        isFocused && styles.focused,
        isInvalid && inputStyles.invalid,
      ]}
    />
  );
}

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: sizes.button,
    padding: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.raised,
  },
  invalid: { borderColor: colors.danger },
});

const styles = StyleSheet.create({
  text: { color: colors.text, fontSize: 18 },
  multiline: { minHeight: 120, textAlignVertical: "top" },
  focused: { borderColor: colors.primary },
});
