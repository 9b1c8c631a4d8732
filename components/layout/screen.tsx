import { LinearGradient } from "expo-linear-gradient";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SyncBanner } from "@/components/sync/sync-banner";
import { SyncIndicator } from "@/components/sync/sync-indicator";
import { IconButton } from "@/components/ui/button";
import { Column, Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { colors, gradients, sizes, spacing } from "@/constants/theme";
import { useIsSignedIn } from "@/context/session-context";
import { goBack } from "@/hooks/use-navigation";

export interface FrameProps extends PropsWithChildren {
  title: string;
  /** Only a `nested` screen has a back button, and a `tab` leaves room for the tab bar. */
  level?: "nested" | "tab" | "root";
  onBack?(): void;
  headerActions?: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
}

/** Returns the padding that keeps the end of scrolling content clear of what overlays it. */
export function useBottomPadding({ level, footer }: FrameProps): number {
  const { bottom } = useSafeAreaInsets();
  if (footer) return spacing.lg;
  return bottom + spacing.xl + (level === "tab" ? sizes.tabBar + spacing.sm : 0);
}

export function ScreenFrame({
  title,
  level = "nested",
  onBack = goBack,
  headerActions,
  footer,
  children,
}: FrameProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isSignedIn = useIsSignedIn();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <LinearGradient
        colors={gradients.header}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={{ paddingTop: insets.top }}
      >
        <Row gap="xs" style={[styles.header, level !== "nested" && styles.rootHeader]}>
          {level === "nested" && (
            <IconButton label={t("common.back")} icon="arrow-back" onPress={onBack} />
          )}
          <Text variant="title" role="heading" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {isSignedIn && <SyncIndicator />}
          {headerActions}
        </Row>
      </LinearGradient>
      {isSignedIn && <SyncBanner />}
      <Column fills>{children}</Column>
      {footer && (
        <Column gap="sm" style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
          {footer}
        </Column>
      )}
    </KeyboardAvoidingView>
  );
}

export function Screen({ children, ...frame }: FrameProps): ReactNode {
  const paddingBottom = useBottomPadding(frame);
  return (
    <ScreenFrame {...frame}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { minHeight: 60, padding: spacing.xs },
  rootHeader: { paddingLeft: spacing.lg },
  title: { flex: 1 },
  content: { gap: spacing.lg, padding: spacing.lg },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
