import type { ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { opacities, sizes } from "@/constants/theme";

interface Props extends Omit<PressableProps, "style" | "onPress"> {
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything tappable: a minimum height, and feedback when pressed or disabled. */
export function Touchable({ onPress, style, role = "button", ...props }: Props): ReactNode {
  return (
    <Pressable
      {...props}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { minHeight: sizes.touchTarget, justifyContent: "center" },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
