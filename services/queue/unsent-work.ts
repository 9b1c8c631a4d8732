import { AppError } from "@/domain/app-error";
import { filterItems, getOrderKey, listDraftFileKeys, listTaskFileKeys } from "@/domain/queue";
import type { Draft } from "@/types/drafts";
import type { QueuedCall, QueueItem } from "@/types/queue";
import { ignoreError } from "../ignore-error";
import { clearImportErrors } from "../media/file-imports";
import type { Session } from "../session";

// Work moves between the drafts and the queue. It is always written to its destination first.

export async function submitDraft(
  { queue, drafts, fileImports }: Session,
  call: Extract<QueuedCall, { draft: Draft }>,
): Promise<void> {
  await queue.add(call);
  clearImportErrors(fileImports, call.draft.id);
  // The call is queued, and reporting a failure would make the user submit it again.
  await drafts.remove(call.draft.id).catch(ignoreError);
}

function serializeInput({ forms, fileKeys }: Draft): string {
  return JSON.stringify([forms, fileKeys]);
}

/** Removes each draft that a queued call also holds, as after an interrupted move between them. */
export async function removeSubmittedDrafts({
  queue,
  drafts,
}: Pick<Session, "queue" | "drafts">): Promise<void> {
  for (const { task } of queue.store.getState().items) {
    if (!("draft" in task)) continue;
    const draft = drafts.store.getState().drafts[task.draft.id];
    if (draft && serializeInput(draft) === serializeInput(task.draft))
      await drafts.remove(draft.id).catch(ignoreError);
  }
}

/** Turns a refused or not yet attempted call back into its draft. */
export async function restoreDraft(
  { queue, drafts }: Session,
  item: QueueItem,
  draft: Draft,
): Promise<Draft> {
  if (serializeInput(drafts.resolve(draft)) !== serializeInput(draft))
    throw new AppError("newer_draft", `draft ${draft.id} would overwrite a newer one`);

  // The user has now seen the conflict, so the next save starts from the server's revision.
  const revision = item.error?.params.revision;
  const restored: Draft =
    draft.subject.type === "vehicle" && revision !== undefined
      ? { ...draft, stepIndex: 0, subject: { ...draft.subject, baseRevision: Number(revision) } }
      : { ...draft, stepIndex: 0 };
  const isWritten = await drafts.save(restored);
  // The runner can start the call while the draft is being written.
  const isUnsent = queue.store
    .getState()
    .items.some(({ id, status }) => id === item.id && status !== "attempted");
  if (!isWritten || !isUnsent) {
    await drafts.remove(draft.id).catch(ignoreError);
    throw isWritten
      ? new AppError("not_found", `item ${item.id} is already being sent`)
      : new AppError("storage_full", `draft ${draft.id} was not written`);
  }
  await queue.remove(item.id);
  return restored;
}

/** The server keeps any of the files that a record uses, and later erases the rest by itself. */
export async function discardFiles({ queue, media }: Session, fileKeys: string[]): Promise<void> {
  const uploads = filterItems(queue.store.getState().items, "upload").filter(({ task }) =>
    fileKeys.includes(task.fileKey),
  );
  await Promise.all(uploads.map(({ id }) => queue.remove(id)));
  for (const fileKey of fileKeys) media.remove(fileKey).catch(ignoreError);
}

export async function discardDraft(session: Session, draft: Draft): Promise<void> {
  clearImportErrors(session.fileImports, draft.id);
  await session.drafts.remove(draft.id);
  await discardFiles(session, listDraftFileKeys(draft));
}

/** Discards an item, and with a trip action also the later steps that depend on it. */
export async function discardItem(session: Session, item: QueueItem): Promise<void> {
  const { queue } = session;
  const laterSteps = filterItems(queue.store.getState().items, "recordTripAction").filter(
    (other) => other.sequence > item.sequence && getOrderKey(other.task) === getOrderKey(item.task),
  );
  // The last step goes first, so that the runner never sees a step without its predecessor.
  for (const { id } of [item, ...laterSteps].reverse()) await queue.remove(id);
  await discardFiles(session, listTaskFileKeys(item.task));
}
