import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing, tones } from "@/constants/theme";
import { Icon, type IconName } from "./icon";
import { Column } from "./stack";
import { Text } from "./text";

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  text: string;
}

export function EmptyState({ icon, title, text, children }: Props): ReactNode {
  return (
    <Column gap="md" style={styles.container}>
      <View style={styles.badge}>
        <Icon name={icon} size={40} />
      </View>
      <Text variant="title" role="heading" isCentered>
        {title}
      </Text>
      <Text color="secondary" isCentered>
        {text}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: 2 * spacing.xl, paddingHorizontal: spacing.sm },
  badge: {
    alignSelf: "center",
    padding: spacing.xl,
    borderRadius: 48,
    backgroundColor: tones.pending.background,
  },
});
