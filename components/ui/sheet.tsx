import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, sizes, spacing } from "@/constants/theme";
import { IconButton } from "./button";
import { Row } from "./stack";
import { Text } from "./text";

export interface SheetProps extends PropsWithChildren {
  title: string;
  isOpen: boolean;
  onClose(): void;
}

export function Sheet({ title, isOpen, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (!isOpen) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top }]}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.backdrop} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <Row spreads style={styles.header}>
            <Text variant="title" role="heading">
              {title}
            </Text>
            <IconButton label={t("common.close")} icon="close" onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flexGrow: 1, minHeight: sizes.touchTarget },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.tabBar,
    borderTopRightRadius: radii.tabBar,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  header: { paddingTop: spacing.md, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  content: { gap: spacing.lg, padding: spacing.lg },
});
