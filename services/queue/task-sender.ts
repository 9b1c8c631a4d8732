import { AppError } from "@/domain/app-error";
import { findFileKind } from "@/domain/queue";
import type { CallFunction } from "@/types/contracts";
import type { LocalFileStore, MediaStore } from "@/types/ports";
import type { QueuedCall, QueuedUpload, QueueTask } from "@/types/queue";
import type { Queue } from "./queue-store";

interface SenderDependencies {
  callFunction: CallFunction;
  localFiles: LocalFileStore;
  media: MediaStore;
  queue: Queue;
}

export function createTaskSender({
  callFunction,
  localFiles,
  media,
  queue,
}: SenderDependencies): (task: QueueTask) => Promise<void> {
  async function sendFile({ fileKey, kind }: Omit<QueuedUpload, "name">): Promise<void> {
    const bytes = await localFiles.read(fileKey);
    if (!bytes)
      throw new AppError("file_incomplete", `${fileKey} is not on the device`, { fileKey });
    await media.put({ fileKey, bytes }, kind, (fraction) =>
      queue.store.setState(({ uploadProgress }) => ({
        uploadProgress: { ...uploadProgress, [fileKey]: fraction },
      })),
    );
  }

  /** The server erases unused files after 30 days, so an old draft's files are uploaded again. */
  async function sendCall(call: QueuedCall, resentKeys: string[]): Promise<void> {
    try {
      await callFunction(call.name, call.input);
    } catch (error) {
      if (!(error instanceof AppError && error.code === "file_incomplete" && "draft" in call))
        throw error;
      const fileKey = String(error.params.fileKey);
      if (resentKeys.includes(fileKey)) throw error;
      await sendFile({ fileKey, kind: findFileKind(call.draft, fileKey) });
      await sendCall(call, [...resentKeys, fileKey]);
    }
  }

  return async (task) => {
    if (task.name === "upload") return sendFile(task);
    await sendCall(task, []);
    // Other pages stay on the device so that they open offline.
    if (task.name === "submitDocument" && task.input.document.kind === "aadhaar") {
      await Promise.all(task.input.document.pageKeys.map((fileKey) => localFiles.remove(fileKey)));
    }
  };
}
