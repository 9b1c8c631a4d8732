import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { spacing } from "@/constants/theme";

interface ColumnProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of its parent. */
  fills?: boolean;
}

export function Column({ gap, fills = false, style, ...props }: ColumnProps): ReactNode {
  return <View {...props} style={[gap && { gap: spacing[gap] }, fills && styles.fill, style]} />;
}

interface RowProps extends ColumnProps {
  wraps?: boolean;
  /** Puts the free space between the children. */
  spreads?: boolean;
  align?: "center" | "flex-start" | "stretch";
}

export function Row({
  gap = "sm",
  wraps = false,
  spreads = false,
  align = "center",
  style,
  ...props
}: RowProps): ReactNode {
  const rowStyle = [
    styles.row,
    { alignItems: align },
    wraps && styles.wrap,
    spreads && styles.spread,
    style,
  ];
  return <Column {...props} gap={gap} style={rowStyle} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row" },
  wrap: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
});
