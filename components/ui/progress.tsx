import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, type Tone, tones } from "@/constants/theme";
import { Column, Row } from "./stack";
import { Caption } from "./text";

/** A labelled bar of equal segments. A null segment is empty. */
export function SegmentMeter({
  segments,
  label,
}: {
  segments: (Tone | null)[];
  label: string;
}): ReactNode {
  return (
    <Column gap="xs">
      <Row gap="xs">
        {segments.map((tone, index) => (
          <View
            key={index}
            style={[styles.segment, tone && { backgroundColor: colors[tones[tone].color] }]}
          />
        ))}
      </Row>
      <Caption>{label}</Caption>
    </Column>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 6, borderRadius: 3, backgroundColor: colors.track },
});
