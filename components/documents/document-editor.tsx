import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SubmitButton } from "@/components/forms/submit-button";
import { LoadScreen } from "@/components/layout/load-status";
import { Screen } from "@/components/layout/screen";
import { DiscardDraftButton } from "@/components/sync/discard-draft-button";
import { Notice } from "@/components/ui/notice";
import { isUndecided } from "@/domain/document-kinds";
import { createDocumentDraft } from "@/domain/drafts";
import { useIsConverting } from "@/hooks/use-capture";
import { useToday } from "@/hooks/use-clock";
import { useDocumentForm, useSubmitDocument, useVersions } from "@/hooks/use-document";
import { useDraft } from "@/hooks/use-draft";
import { useHasSettled } from "@/hooks/use-live-list";
import type { DocumentVersion, OwnedDocument } from "@/types/documents";
import { DocumentFields } from "./document-fields";
import { OwnerLabel } from "./owner-label";
import { getRejectedKey, RejectionNotice } from "./rejection-notice";

function LoadedEditor({
  document,
  latest,
}: {
  document: OwnedDocument;
  latest: DocumentVersion | null;
}): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { ownerId, ownerLabel, state } = document;
  const { kind } = state;
  const draft = useDraft(() =>
    createDocumentDraft({ type: "document", ownerId, ownerLabel, kind }, latest, today),
  );
  const form = useDocumentForm(draft, kind);
  const submit = useSubmitDocument(draft, ownerId);
  const isConverting = useIsConverting(draft);
  return (
    <Screen
      title={t(`documentKinds.${kind}`)}
      footer={
        <SubmitButton
          form={form}
          label={t("documentForm.send")}
          onSubmit={submit.run}
          error={submit.error}
          isBusy={isConverting}
        />
      }
    >
      <OwnerLabel document={document} />
      {latest && <RejectionNotice version={latest} />}
      {latest && isUndecided(latest.status) && (
        <Notice tone="warning" text={t("documentForm.replacesWaiting")} />
      )}
      <DocumentFields
        form={form}
        draft={draft}
        kind={kind}
        coverageEnd={state.lastDay}
        rejectedKey={latest ? getRejectedKey(latest) : undefined}
      />
      <DiscardDraftButton draft={draft} />
    </Screen>
  );
}

/** The form for a new version. It starts from the latest one, or blank if that is unavailable offline. */
export function DocumentEditor({ document }: { document: OwnedDocument }): ReactNode {
  const { t } = useTranslation();
  const versions = useVersions(document.ownerId, document.state.kind);
  if (!useHasSettled([versions])) {
    return (
      <LoadScreen
        title={t(`documentKinds.${document.state.kind}`)}
        state={{ ...versions, status: "loading" }}
      />
    );
  }
  return <LoadedEditor document={document} latest={versions.items[0] ?? null} />;
}
