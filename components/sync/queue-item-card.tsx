import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CallSupportButton } from "@/components/support/call-support-button";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { ErrorNotice, Note } from "@/components/ui/notice";
import { Row } from "@/components/ui/stack";
import { getTicketFormPath } from "@/hooks/routes";
import { useQueueItemActions } from "@/hooks/use-queue";
import type { ErrorDetails } from "@/types/errors";
import type { QueueItem } from "@/types/queue";
import { TaskSummary } from "./task-summary";

function RefusalAction({ error: { code, params } }: { error: ErrorDetails }): ReactNode {
  const { t } = useTranslation();
  if (code === "plate_already_listed") {
    return (
      <Button
        label={t("vehicle.openExisting")}
        onPress={() => router.navigate(`/vehicles/${params.vehicleId}`)}
      />
    );
  }
  if (code === "plate_taken") {
    return (
      <Button
        label={t("vehicle.disputePlate")}
        onPress={() => router.navigate(getTicketFormPath(String(params.plate)))}
      />
    );
  }
  return <CallSupportButton />;
}

/** Draws a record that is still in the queue, or one that the server refused, with its reason. */
function QueueItemCard({ item }: { item: QueueItem }): ReactNode {
  const { t } = useTranslation();
  const { edit, retry, discard } = useQueueItemActions(item);
  const isTripAction = item.task.name === "recordTripAction";
  const isRefused = item.status === "refused";
  const canDiscard = isRefused || (item.error?.code === "internal" && !isTripAction);
  // The server records a late Start as a trip already driven, and flags it.
  const isStart = item.task.name === "recordTripAction" && item.task.input.action.type === "start";
  return (
    <Card testID="queue-item">
      <TaskSummary task={item.task} />
      <Row>
        <Chip
          tone={isRefused ? "danger" : "pending"}
          label={t(isRefused ? "sync.notSaved" : "sync.pending")}
        />
      </Row>
      {item.error && !isRefused && <Note tone="warning" text={t("sync.willRetry")} />}
      {item.error && isRefused && (
        <ErrorNotice error={item.error}>
          <RefusalAction error={item.error} />
        </ErrorNotice>
      )}
      <ErrorNotice error={edit?.error ?? null} />
      {(edit || isRefused) && (
        <Row wraps>
          {edit && <Button grows label={t("common.edit")} variant="secondary" onPress={edit.run} />}
          {isRefused && (
            <Button
              grows
              label={t(isStart ? "sync.alreadyDriven" : "common.retry")}
              variant="secondary"
              onPress={retry.run}
            />
          )}
        </Row>
      )}
      {canDiscard && (
        <ConfirmButton
          label={t("common.discard")}
          message={t(isTripAction ? "sync.discardTripText" : "sync.discardText")}
          variant="plain"
          action={discard}
        />
      )}
    </Card>
  );
}

export function QueueItemCards({ items }: { items: QueueItem[] }): ReactNode {
  return items.map((item) => <QueueItemCard key={item.id} item={item} />);
}
