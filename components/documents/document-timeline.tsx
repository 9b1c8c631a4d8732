import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListScreen } from "@/components/layout/list-screen";
import { QueueItemCards } from "@/components/sync/queue-item-card";
import { Button } from "@/components/ui/button";
import { FeatureCard } from "@/components/ui/card";
import { Row } from "@/components/ui/stack";
import { Caption, Heading } from "@/components/ui/text";
import { getOptionalAction } from "@/domain/document-state";
import { omitDeliveredItems } from "@/domain/queue";
import { getDocumentFormPath } from "@/hooks/routes";
import { useQueuedVersions, useVersions } from "@/hooks/use-document";
import type { OwnedDocument } from "@/types/documents";
import { BookingsAtRisk } from "./bookings-at-risk";
import { DocumentChip, DocumentValidity } from "./document-status";
import { OwnerLabel } from "./owner-label";
import { RejectionNotice } from "./rejection-notice";
import { VersionCard } from "./version-card";

export function DocumentTimeline({ document }: { document: OwnedDocument }): ReactNode {
  const { t } = useTranslation();
  const { ownerId, state } = document;
  const { kind } = state;
  const versions = useVersions(ownerId, kind);
  const queuedItems = omitDeliveredItems(useQueuedVersions(ownerId, kind), ({ input }) =>
    versions.items.some(({ id }) => id === input.document.id),
  );
  const [latest] = versions.items;
  const sendButton = (
    <Button
      label={t(`document.actions.${state.action ?? getOptionalAction(state)}`, { kind })}
      variant={state.action ? "primary" : "secondary"}
      onPress={() => router.navigate(getDocumentFormPath(ownerId, kind))}
    />
  );
  return (
    <ListScreen
      title={t(`documentKinds.${kind}`)}
      list={versions}
      renderItem={(version) => <VersionCard version={version} />}
      emptyState={<Caption>{t("document.noVersions")}</Caption>}
      footer={queuedItems.length === 0 && sendButton}
    >
      <FeatureCard>
        <Row spreads wraps>
          <OwnerLabel document={document} />
          <DocumentChip status={state.status} />
        </Row>
        <DocumentValidity state={state} />
      </FeatureCard>
      <QueueItemCards items={queuedItems} />
      {latest && queuedItems.length === 0 && <RejectionNotice version={latest} />}
      <BookingsAtRisk document={document} listsBookings />
      <Heading>{t("document.history")}</Heading>
    </ListScreen>
  );
}
