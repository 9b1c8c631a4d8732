import { randomUUID } from "expo-crypto";
import { useLocalSearchParams } from "expo-router";
import { useSession } from "@/context/session-context";
import { isVehicleKind } from "@/domain/document-kinds";
import { getDocumentState } from "@/domain/document-state";
import { BLANK_DOCUMENT_VALUES, createDraftDocumentSchema } from "@/domain/drafts";
import { listVehicleDocuments } from "@/domain/owned-documents";
import { selectVersions } from "@/services/live/queries";
import { submitDraft } from "@/services/queue/unsent-work";
import {
  DOCUMENT_KINDS,
  type DocumentInput,
  type DocumentKind,
  type DocumentVersion,
  type OwnedDocument,
} from "@/types/documents";
import type { DocumentValues, Draft } from "@/types/drafts";
import type { NamedTask, QueueItem } from "@/types/queue";
import { type Action, useAction } from "./use-action";
import { useToday } from "./use-clock";
import { useDraftForm, useDrafts } from "./use-draft";
import { useDriver } from "./use-drivers";
import { type ListResult, type RecordResult, useLiveList } from "./use-live-list";
import { goBack } from "./use-navigation";
import { useUnconfirmedTasks } from "./use-queue";
import type { Form } from "./use-schema-form";
import { useVehicle } from "./use-vehicles";

export type DocumentForm = Form<DocumentValues, Omit<DocumentInput, "id">>;

/** Loads the document that the route's `ownerId` and `kind` name. */
export function useRouteDocument(): RecordResult<OwnedDocument> {
  const params = useLocalSearchParams<{ ownerId: string; kind: string }>();
  const kind = DOCUMENT_KINDS.find((candidate) => candidate === params.kind);
  const today = useToday();
  const vehicle = useVehicle(kind && isVehicleKind(kind) ? params.ownerId : null);
  const driver = useDriver(kind && !isVehicleKind(kind) ? params.ownerId : null);

  if (!kind || isVehicleKind(kind)) {
    const documents = vehicle.record ? listVehicleDocuments(vehicle.record, today) : [];
    return { ...vehicle, record: documents.find(({ state }) => state.kind === kind) ?? null };
  }
  const { record } = driver;
  return {
    ...driver,
    record: record && {
      ownerId: record.id,
      ownerLabel: record.name,
      state: getDocumentState(kind, record.documents[kind], today),
    },
  };
}

/** Lists a document's versions, newest first. */
export function useVersions(ownerId: string, kind: DocumentKind): ListResult<DocumentVersion> {
  return useLiveList(selectVersions(useSession().accountId, ownerId, kind));
}

/** Lists the versions of a document that are still in the queue. */
export function useQueuedVersions(
  ownerId: string,
  kind: DocumentKind,
): QueueItem<NamedTask<"submitDocument">>[] {
  return useUnconfirmedTasks("submitDocument").filter(
    ({ task: { input } }) => input.ownerId === ownerId && input.document.kind === kind,
  );
}

/** True if a new version of the document has been begun and not sent. */
export function useHasDocumentDraft(ownerId: string, kind: DocumentKind): boolean {
  return useDrafts().some(
    ({ subject }) =>
      subject.type === "document" && subject.ownerId === ownerId && subject.kind === kind,
  );
}

export function useDocumentForm(draft: Draft, kind: DocumentKind): DocumentForm {
  return useDraftForm(
    draft,
    kind,
    createDraftDocumentSchema(draft, kind, useToday()),
    BLANK_DOCUMENT_VALUES,
  );
}

export function useSubmitDocument(
  draft: Draft,
  ownerId: string,
): Action<[document: Omit<DocumentInput, "id">]> {
  const session = useSession();
  return useAction(async (document: Omit<DocumentInput, "id">) => {
    await submitDraft(session, {
      name: "submitDocument",
      input: { ownerId, document: { ...document, id: randomUUID() } },
      draft,
    });
    goBack();
  });
}
