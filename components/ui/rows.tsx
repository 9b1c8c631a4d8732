import { selectionAsync } from "expo-haptics";
import type { ReactNode } from "react";
import { StyleSheet, Switch } from "react-native";
import { colors, sizes, spacing } from "@/constants/theme";
import { Icon, type IconName } from "./icon";
import { Column, Row } from "./stack";
import { Caption, Text } from "./text";
import { Touchable } from "./touchable";

interface LabelProps {
  label: string;
  hint?: string;
}

function RowLabel({ label, hint }: LabelProps): ReactNode {
  return (
    <Column fills>
      <Text variant="heading">{label}</Text>
      {hint !== undefined && <Caption>{hint}</Caption>}
    </Column>
  );
}

export function LinkRow({
  icon,
  onPress,
  ...labelProps
}: LabelProps & { icon: IconName; onPress(): unknown }): ReactNode {
  return (
    <Touchable onPress={onPress}>
      <Row gap="md">
        <Icon name={icon} />
        <RowLabel {...labelProps} />
        <Icon name="chevron-forward" color="hint" size={18} />
      </Row>
    </Touchable>
  );
}

interface SwitchRowProps extends LabelProps {
  value: boolean;
  onChange(value: boolean): unknown;
  disabled?: boolean;
}

export function SwitchRow({
  value,
  onChange,
  disabled = false,
  ...labelProps
}: SwitchRowProps): ReactNode {
  function handleChange(newValue: boolean): void {
    void selectionAsync();
    onChange(newValue);
  }
  return (
    <Row gap="md" style={styles.switchRow}>
      <RowLabel {...labelProps} />
      <Switch
        aria-label={labelProps.label}
        value={value}
        disabled={disabled}
        onValueChange={handleChange}
        hitSlop={spacing.md}
        thumbColor={colors.text}
        trackColor={{ false: colors.controlBorder, true: colors.good }}
      />
    </Row>
  );
}

export function DetailRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row spreads align="flex-start" gap="md">
      <Text color="secondary">{label}</Text>
      <Text selectable style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  switchRow: { minHeight: sizes.touchTarget },
  value: { flexShrink: 0, maxWidth: "65%", textAlign: "right", fontWeight: "600" },
});
