import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "@/constants/theme";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

const TEXT_COLORS = {
  primary: "onPrimary",
  secondary: "primary",
  plain: "primary",
  danger: "danger",
} as const;

interface Props {
  label: string;
  onPress(): unknown;
  variant?: keyof typeof TEXT_COLORS;
  icon?: IconName;
  isBusy?: boolean;
  disabled?: boolean;
  /** Shares a row's width with its siblings. */
  grows?: boolean;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isBusy = false,
  disabled = false,
  grows = false,
}: Props): ReactNode {
  const color = TEXT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[styles.button, styles[variant], grows && styles.grow]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} color={color} size={20} />}
      <Text variant="heading" color={color} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

type IconProps = Pick<Props, "label" | "onPress" | "disabled"> & { icon: IconName };

export function IconButton({ label, icon, onPress, disabled }: IconProps): ReactNode {
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.iconButton}>
      <Icon name={icon} color="text" size={24} />
    </Touchable>
  );
}

/** An icon above a short label, for several equal actions in one row. */
export function TileButton({ label, icon, onPress, disabled }: IconProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.tile, styles.secondary]}
    >
      <Icon name={icon} />
      <Text variant="label" color="primary" isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.raised, borderWidth: 1, borderColor: colors.controlBorder },
  plain: {},
  danger: { borderWidth: 1, borderColor: colors.danger },
  grow: { flexGrow: 1, flexShrink: 1 },
  iconButton: { width: sizes.touchTarget, alignItems: "center" },
  tile: {
    flex: 1,
    alignItems: "center",
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
  },
});
