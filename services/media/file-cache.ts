import { listDraftFileKeys, listTaskFileKeys } from "@/domain/queue";
import type { Session } from "../session";

/** Removes the oldest cached files beyond `maxBytes`. Files of unsent work are never removed. */
export async function trimFileCache(
  { localFiles, drafts, queue }: Session,
  maxBytes: number,
): Promise<void> {
  const files = await localFiles.list();
  const unsentKeys = new Set([
    ...Object.values(drafts.store.getState().drafts).flatMap(listDraftFileKeys),
    ...queue.store.getState().items.flatMap(({ task }) => listTaskFileKeys(task)),
  ]);
  const cachedFiles = files
    .filter(({ fileKey }) => !unsentKeys.has(fileKey))
    .sort((left, right) => right.modifiedAt - left.modifiedAt);

  let totalBytes = 0;
  for (const { fileKey, byteCount } of cachedFiles) {
    totalBytes += byteCount;
    if (totalBytes > maxBytes) await localFiles.remove(fileKey);
  }
}
