import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Note } from "@/components/ui/notice";
import { Column, Row } from "@/components/ui/stack";
import { Touchable } from "@/components/ui/touchable";
import { spacing, type Tone, tones } from "@/constants/theme";
import { useIsOffline } from "@/hooks/use-live-list";
import { useStorageHealth, useSyncSummary } from "@/hooks/use-queue";

function useQueueProblem(): { tone: Tone; text: string } | null {
  const { t } = useTranslation();
  const { refusedCount, retryError } = useSyncSummary();
  const { hasWriteFailed, unreadableCount } = useStorageHealth();
  if (hasWriteFailed) return { tone: "danger", text: t("sync.draftNotSaved") };
  if (unreadableCount > 0)
    return { tone: "danger", text: t("sync.unreadable", { count: unreadableCount }) };
  if (refusedCount > 0) return { tone: "danger", text: t("sync.refused", { count: refusedCount }) };
  if (retryError?.code === "upload_quota_exceeded")
    return { tone: "warning", text: t("errors.upload_quota_exceeded") };
  return null;
}

/** Shows below every header that the phone is offline, or that unsent work has a problem. */
export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const message = useQueueProblem();
  return (
    <View aria-live="polite">
      {isOffline && (
        <View style={[styles.strip, { backgroundColor: tones.warning.background }]}>
          <Note tone="warning" icon="cloud-offline" text={t("sync.offline")} />
        </View>
      )}
      {message && (
        <Touchable
          onPress={() => router.navigate("/sync")}
          style={[styles.strip, { backgroundColor: tones[message.tone].background }]}
        >
          <Row>
            <Column fills>
              <Note {...message} />
            </Column>
            <Icon name="chevron-forward" color="hint" size={18} />
          </Row>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
