import type { Draft } from "@/types/drafts";
import type { ErrorCode } from "@/types/errors";
import type { FileKind } from "@/types/files";
import type { NamedTask, QueueItem, QueueTask } from "@/types/queue";
import { getThumbnailKey } from "./files";

const RETRYABLE_CODES: ErrorCode[] = [
  "network",
  "offline",
  "internal",
  "unauthenticated",
  "upload_quota_exceeded",
];

export function isRetryable(code: ErrorCode): boolean {
  return RETRYABLE_CODES.includes(code);
}

export function listDraftFileKeys({ fileKeys }: Draft): string[] {
  return [...Object.values(fileKeys).flat(), ...(fileKeys.photos ?? []).map(getThumbnailKey)];
}

export function findFileKind({ fileKeys: { photos = [] } }: Draft, fileKey: string): FileKind {
  if (photos.includes(fileKey)) return "photo";
  return photos.map(getThumbnailKey).includes(fileKey) ? "thumbnail" : "document";
}

export function listTaskFileKeys(task: QueueTask): string[] {
  if (task.name === "upload") return [task.fileKey];
  return "draft" in task ? listDraftFileKeys(task.draft) : [];
}

/** Tasks with the same key are sent in order. */
export function getOrderKey(task: QueueTask): string {
  switch (task.name) {
    case "upload":
      return task.fileKey;
    case "saveVehicle":
      return task.input.vehicleId;
    case "submitDocument":
      return task.input.ownerId;
    case "addDriver":
      return task.input.phone;
    case "recordTripAction":
      return task.input.bookingId;
  }
}

function dependsOn(item: QueueItem, other: QueueItem): boolean {
  if (item.task.name === "upload") return false;
  // Each step of a trip needs the one before it, but a refused edit must not delay a renewal.
  if (other.status === "refused" && other.task.name !== "recordTripAction") return false;
  if (other.task.name === "upload") return listTaskFileKeys(item.task).includes(other.task.fileKey);
  return other.sequence < item.sequence && getOrderKey(other.task) === getOrderKey(item.task);
}

/** Lists the items that are not refused and wait for no other item. */
export function listSendableItems(items: QueueItem[]): QueueItem[] {
  return items.filter(
    (item) => item.status !== "refused" && !items.some((other) => dependsOn(item, other)),
  );
}

export function filterItems<Name extends QueueTask["name"]>(
  items: QueueItem[],
  name: Name,
): QueueItem<NamedTask<Name>>[] {
  return items.filter((item): item is QueueItem<NamedTask<Name>> => item.task.name === name);
}

/** Omits each sent item whose record a listener has already delivered, so that it is drawn once. */
export function omitDeliveredItems<Task extends QueueTask>(
  items: QueueItem<Task>[],
  isDelivered: (task: Task) => boolean,
): QueueItem<Task>[] {
  return items.filter(({ status, task }) => status !== "attempted" || !isDelivered(task));
}
