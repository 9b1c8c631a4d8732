import type { Booking } from "./bookings";
import type { FunctionInput } from "./contracts";
import type { Draft } from "./drafts";
import type { ErrorDetails } from "./errors";
import type { FileKind } from "./files";

/** A function call, with what the app needs to draw it or reopen it while it waits. */
export type QueuedCall =
  | { name: "saveVehicle"; input: FunctionInput<"saveVehicle">; draft: Draft }
  | { name: "submitDocument"; input: FunctionInput<"submitDocument">; draft: Draft }
  | { name: "addDriver"; input: FunctionInput<"addDriver">; draft: Draft }
  | { name: "recordTripAction"; input: FunctionInput<"recordTripAction">; booking: Booking };

export interface QueuedUpload {
  name: "upload";
  fileKey: string;
  kind: FileKind;
}

export type QueueTask = QueuedCall | QueuedUpload;

export interface QueueItem<Task extends QueueTask = QueueTask> {
  id: string;
  sequence: number;
  task: Task;
  /** `attempted` means that the server may have the call, so it can no longer be edited. */
  status: "waiting" | "attempted" | "refused";
  /** The reason for a refusal, or the last error of an item that will be retried. */
  error: ErrorDetails | null;
}

export type NamedTask<Name extends QueueTask["name"]> = Extract<QueueTask, { name: Name }>;
