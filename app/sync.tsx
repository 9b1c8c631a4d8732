import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/layout/screen";
import { DraftCard } from "@/components/sync/draft-card";
import { QueueItemCards } from "@/components/sync/queue-item-card";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorNotice, Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useDrafts } from "@/hooks/use-draft";
import { useQueueItems, useStorageHealth, useSyncSummary } from "@/hooks/use-queue";

export default function SyncRoute(): ReactNode {
  const { t } = useTranslation();
  const items = useQueueItems();
  const drafts = useDrafts();
  const { retryError, retryNow } = useSyncSummary();
  const { unreadableCount, discardUnreadable } = useStorageHealth();
  return (
    <Screen title={t("sync.title")}>
      {unreadableCount > 0 && (
        <Notice tone="danger" text={t("sync.unreadableText")}>
          <Button label={t("common.discard")} variant="secondary" onPress={discardUnreadable} />
        </Notice>
      )}
      {items.length + drafts.length + unreadableCount === 0 && (
        <EmptyState
          icon="cloud-done-outline"
          title={t("sync.emptyTitle")}
          text={t("sync.emptyText")}
        />
      )}
      {items.length > 0 && <Text color="secondary">{t("sync.intro")}</Text>}
      <ErrorNotice error={retryError}>
        <Button label={t("sync.retryNow")} onPress={retryNow} />
      </ErrorNotice>
      <QueueItemCards
        items={items.filter(({ task, status }) => task.name !== "upload" || status === "refused")}
      />
      {drafts.map((draft) => (
        <DraftCard key={draft.id} draft={draft} />
      ))}
    </Screen>
  );
}
