import { router } from "expo-router";
import { useStore } from "zustand";
import { useSession } from "@/context/session-context";
import { filterItems } from "@/domain/queue";
import { discardItem, restoreDraft } from "@/services/queue/unsent-work";
import type { ErrorDetails } from "@/types/errors";
import type { NamedTask, QueueItem, QueueTask } from "@/types/queue";
import { getDraftPath } from "./routes";
import { type Action, useAction } from "./use-action";

export function useQueueItems(): QueueItem[] {
  return useStore(useSession().queue.store, ({ items }) => items);
}

export function useQueuedTasks<Name extends QueueTask["name"]>(
  name: Name,
): QueueItem<NamedTask<Name>>[] {
  return filterItems(useQueueItems(), name);
}

export function useAcknowledgedTasks<Name extends QueueTask["name"]>(
  name: Name,
): QueueItem<NamedTask<Name>>[] {
  return filterItems(
    useStore(useSession().queue.store, (state) => state.acknowledgedItems),
    name,
  );
}

/** Lists the tasks whose effects the listeners may not have delivered yet. */
export function useUnconfirmedTasks<Name extends QueueTask["name"]>(
  name: Name,
): QueueItem<NamedTask<Name>>[] {
  const queued = useQueuedTasks(name);
  const acknowledged = useAcknowledgedTasks(name).filter(
    ({ id }) => !queued.some((item) => item.id === id),
  );
  return [...acknowledged, ...queued];
}

/** Returns null once the file is on the server. */
export function useUploadState(
  fileKey: string,
): { fraction: number; error: ErrorDetails | null } | null {
  const upload = useQueuedTasks("upload").find(({ task }) => task.fileKey === fileKey);
  const fraction = useStore(
    useSession().queue.store,
    ({ uploadProgress }) => uploadProgress[fileKey] ?? 0,
  );
  return upload ? { fraction, error: upload.error } : null;
}

interface SyncSummary {
  /** Pages and photos still to upload. */
  uploadCount: number;
  callCount: number;
  refusedCount: number;
  /** The error of an item that will be retried. */
  retryError: ErrorDetails | null;
  retryNow(): void;
}

export function useSyncSummary(): SyncSummary {
  const { queueRunner } = useSession();
  const items = useQueueItems();
  const activeItems = items.filter(({ status }) => status !== "refused");
  const uploads = filterItems(activeItems, "upload");
  return {
    uploadCount: uploads.filter(({ task }) => task.kind !== "thumbnail").length,
    callCount: activeItems.length - uploads.length,
    refusedCount: items.length - activeItems.length,
    retryError: activeItems.find(({ error }) => error)?.error ?? null,
    retryNow: queueRunner.retryNow,
  };
}

interface QueueItemActions {
  /** Null if the item has no form, or if the server may already have it. */
  edit: Action | null;
  retry: Action;
  discard: Action;
}

export function useQueueItemActions(item: QueueItem): QueueItemActions {
  const session = useSession();
  const draft = "draft" in item.task && item.status !== "attempted" ? item.task.draft : null;
  const edit = useAction(
    async () => draft && router.navigate(getDraftPath(await restoreDraft(session, item, draft))),
  );
  return {
    edit: draft && edit,
    retry: useAction(() => session.queue.update(item.id, { status: "waiting", error: null })),
    discard: useAction(() => discardItem(session, item)),
  };
}

interface StorageHealth {
  hasWriteFailed: boolean;
  /** Drafts and queue items that could not be decoded. */
  unreadableCount: number;
  discardUnreadable(): void;
}

export function useStorageHealth(): StorageHealth {
  const { drafts, queue } = useSession();
  const draftIds = useStore(drafts.store, (state) => state.unreadableIds);
  const itemIds = useStore(queue.store, (state) => state.unreadableIds);
  return {
    hasWriteFailed: useStore(drafts.store, (state) => state.hasWriteFailed),
    unreadableCount: draftIds.length + itemIds.length,
    discardUnreadable() {
      for (const id of draftIds) void drafts.remove(id);
      for (const id of itemIds) void queue.remove(id);
    },
  };
}
