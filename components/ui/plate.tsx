import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, spacing } from "@/constants/theme";
import { formatPlate } from "@/domain/plate";
import { Text } from "./text";

/** `plate` is a key from `parsePlate`. */
export function Plate({ plate, isLarge = false }: { plate: string; isLarge?: boolean }): ReactNode {
  return (
    <View style={styles.plate}>
      <Text variant={isLarge ? "title" : "body"} color="onPlate" style={styles.text}>
        {formatPlate(plate)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    padding: 2,
    borderRadius: 6,
    backgroundColor: colors.plate,
  },
  text: {
    paddingHorizontal: spacing.sm,
    borderRadius: 4,
    borderWidth: 1,
    borderColor: colors.onPlate,
    fontWeight: "800",
    letterSpacing: 0.4,
  },
});
