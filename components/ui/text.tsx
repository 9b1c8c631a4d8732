import type { ReactNode } from "react";
import { Text as NativeText, type TextProps } from "react-native";
import { type ColorName, colors, typography } from "@/constants/theme";

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = "body",
  color = "text",
  isCentered = false,
  style,
  ...props
}: Props): ReactNode {
  const textAlign = isCentered ? "center" : "auto";
  return (
    <NativeText
      {...props}
      style={[typography[variant], { color: colors[color], textAlign, flexShrink: 1 }, style]}
    />
  );
}

export function Caption(props: Omit<Props, "variant">): ReactNode {
  return <Text variant="caption" color="secondary" {...props} />;
}

export function Heading(props: Omit<Props, "variant">): ReactNode {
  return <Text variant="heading" role="heading" {...props} />;
}
