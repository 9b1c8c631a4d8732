import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { radii, spacing, type Tone, tones } from "@/constants/theme";
import { Icon } from "./icon";
import { Row } from "./stack";
import { Text } from "./text";

export function Chip({ label, tone }: { label: string; tone: Tone }): ReactNode {
  const { color, background, icon } = tones[tone];
  return (
    <Row gap="xs" style={[styles.chip, { backgroundColor: background }]}>
      <Icon name={icon} color={color} size={16} />
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: "100%",
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.control,
  },
});
