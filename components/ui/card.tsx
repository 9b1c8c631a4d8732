import { LinearGradient } from "expo-linear-gradient";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, gradients, radii, spacing } from "@/constants/theme";
import { Touchable } from "./touchable";

interface Props extends PropsWithChildren {
  /** A pressable card must not contain another pressable. */
  onPress?(): unknown;
  fills?: boolean;
  testID?: string;
}

export function Card({ onPress, fills = false, ...props }: Props): ReactNode {
  const style = [styles.card, fills && styles.fill];
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={style} />
  ) : (
    <View {...props} style={style} />
  );
}

/** The most important card of a screen. */
export function FeatureCard({ children }: PropsWithChildren): ReactNode {
  return (
    <LinearGradient colors={gradients.feature} style={[styles.card, styles.feature]}>
      {children}
    </LinearGradient>
  );
}

export function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    justifyContent: "flex-start",
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  fill: { flex: 1 },
  feature: { borderRadius: radii.feature },
  divider: { height: 1, backgroundColor: colors.border },
});
