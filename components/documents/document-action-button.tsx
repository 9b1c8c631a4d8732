import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { Note } from "@/components/ui/notice";
import { Row } from "@/components/ui/stack";
import { getDocumentFormPath } from "@/hooks/routes";
import { useHasDocumentDraft, useQueuedVersions } from "@/hooks/use-document";
import type { DocumentState } from "@/types/documents";

interface Props {
  ownerId: string;
  state: DocumentState;
  variant?: "primary" | "secondary";
}

/** The document's one next action, or its "pending sync" mark once that is in the queue. */
export function DocumentActionButton({
  ownerId,
  state: { kind, action },
  variant = "secondary",
}: Props): ReactNode {
  const { t } = useTranslation();
  const isQueued = useQueuedVersions(ownerId, kind).some(({ status }) => status !== "refused");
  const hasDraft = useHasDocumentDraft(ownerId, kind);
  if (isQueued) {
    return (
      <Row>
        <Chip tone="pending" label={t("sync.pending")} />
      </Row>
    );
  }
  if (!action && !hasDraft) return null;
  return (
    <>
      {hasDraft && <Note tone="warning" text={t("document.unsentDraft")} />}
      <Button
        label={action ? t(`document.actions.${action}`, { kind }) : t("common.continue")}
        variant={variant}
        onPress={() => router.navigate(getDocumentFormPath(ownerId, kind))}
      />
    </>
  );
}
