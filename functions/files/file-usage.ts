import { UNUSED_FILE_RETENTION_DAYS } from "@/constants/limits";
import { AppError } from "@/domain/app-error";
import { addDays, dayInIndia } from "@/domain/calendar";
import type { Day, EpochMs } from "@/types/common";
import type { FileKind } from "@/types/files";
import type { TransactionContext } from "../core/context";
import { scheduleErasure } from "./erase-files";

/** The kind that a record expects of each file key it uses. */
export type FileUsage = Map<string, FileKind>;

export function createFileUsage(keysByKind: Partial<Record<FileKind, string[]>>): FileUsage {
  const entries = Object.entries(keysByKind) as [FileKind, string[]][];
  return new Map(entries.flatMap(([kind, keys]) => keys.map((key) => [key, kind] as const)));
}

export function getRetentionEnd(now: EpochMs): Day {
  return addDays(dayInIndia(now), UNUSED_FILE_RETENTION_DAYS);
}

interface UsageChange {
  partnerId: string;
  recordPath: string;
  before: FileUsage;
  after: FileUsage;
  /** False keeps a released file for the retention period. */
  erasesReleasedFiles: boolean;
}

/** Checks that each added file is whole and the partner's, and releases each removed file. */
export async function updateFileUsage(
  context: TransactionContext,
  change: UsageChange,
): Promise<void> {
  const { transaction, now } = context;
  const { partnerId, recordPath, before, after } = change;
  const addedKeys = [...after.keys()].filter((key) => before.get(key) !== after.get(key));
  const removedKeys = [...before.keys()].filter((key) => !after.has(key));
  const [addedFiles, removedFiles] = await Promise.all([
    transaction.getAll("files", addedKeys),
    transaction.getAll("files", removedKeys),
  ]);

  for (const [index, fileKey] of addedKeys.entries()) {
    const file = addedFiles[index];
    if (file?.partnerId !== partnerId || file.isErasing || file.missingChunkIndexes.length > 0) {
      throw new AppError("file_incomplete", `${fileKey} is not a complete file of the caller`, {
        fileKey,
      });
    }
    if (file.kind !== after.get(fileKey) || (file.usedBy ?? recordPath) !== recordPath) {
      throw new AppError(
        "file_unusable",
        `${fileKey} has another kind or belongs to another record`,
      );
    }
    transaction.set("files", fileKey, { ...file, usedBy: recordPath, eraseOn: null });
  }

  for (const file of removedFiles.filter((removedFile) => removedFile !== null)) {
    if (change.erasesReleasedFiles) scheduleErasure(context, file);
    else
      transaction.set("files", file.id, { ...file, usedBy: null, eraseOn: getRetentionEnd(now) });
  }
}
