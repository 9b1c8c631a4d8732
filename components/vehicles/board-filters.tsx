import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { colors, radii, spacing, type Tone, tones } from "@/constants/theme";
import { formatNumber } from "@/domain/format";
import { useVehicleCounts } from "@/hooks/use-vehicles";
import { type Urgency, URGENCY_LEVELS } from "@/types/vehicles";

const URGENCY_TONES: Record<Urgency, Tone> = {
  action_needed: "danger",
  expiring: "warning",
  in_review: "pending",
  fine: "good",
};

interface Props {
  selected: Urgency | null;
  onToggle(urgency: Urgency): void;
}

export function BoardFilters({ selected, onToggle }: Props): ReactNode {
  const { t } = useTranslation();
  const counts = useVehicleCounts();
  return (
    <Row wraps align="stretch">
      {URGENCY_LEVELS.map((urgency) => {
        const { color, background } = tones[URGENCY_TONES[urgency]];
        return (
          <Touchable
            key={urgency}
            role="checkbox"
            aria-checked={urgency === selected}
            onPress={() => onToggle(urgency)}
            style={[
              styles.filter,
              urgency === selected && { borderColor: colors[color], backgroundColor: background },
            ]}
          >
            <Row>
              <Text variant="title" color={color} style={styles.count}>
                {counts ? formatNumber(counts[urgency] ?? 0) : "–"}
              </Text>
              <Text variant="label">{t(`board.filters.${urgency}`)}</Text>
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  filter: {
    flexBasis: "45%",
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  count: { flexShrink: 0 },
});
