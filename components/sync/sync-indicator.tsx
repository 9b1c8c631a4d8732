import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { sizes, spacing } from "@/constants/theme";
import { useSyncSummary } from "@/hooks/use-queue";

/** Counts what remains to send. It is in the header, so that a form does not move when it appears. */
export function SyncIndicator(): ReactNode {
  const { t } = useTranslation();
  const { uploadCount, callCount } = useSyncSummary();
  const count = uploadCount || callCount;
  if (count === 0) return null;
  return (
    <Touchable
      aria-label={t(uploadCount > 0 ? "sync.uploadsLeft" : "sync.changesLeft", { count })}
      testID="sync-indicator"
      onPress={() => router.navigate("/sync")}
      style={styles.indicator}
    >
      <Icon name="cloud-upload" />
      <Text variant="small" color="primary">
        {t("sync.left", { number: count })}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { minWidth: sizes.touchTarget, alignItems: "center", paddingHorizontal: spacing.sm },
});
