import * as v from "valibot";
import { FILE_CHUNK_BYTES, MAX_UPLOAD_BYTES_PER_DAY } from "@/constants/limits";
import { DAY_MS } from "@/constants/time";
import { AppError } from "@/domain/app-error";
import {
  detectExtension,
  getChunkRange,
  getMaxFileBytes,
  isPdfKey,
  listChunkIndexes,
} from "@/domain/files";
import { fileKeySchema } from "@/domain/schemas/fields";
import type { UploadFileChunkInput } from "@/types/contracts/listing";
import { FILE_KINDS } from "@/types/files";
import { defineCallable, requireOwnRecord } from "../core/callable";
import type { StoredFile } from "../core/collections";
import { consumeRateLimit, type RateLimit } from "../core/rate-limit";
import { chunkIndexSchema, getChunkKey } from "./chunks";
import { getRetentionEnd } from "./file-usage";

const UPLOAD_LIMIT: RateLimit = {
  name: "uploadBytes",
  max: MAX_UPLOAD_BYTES_PER_DAY,
  windowMs: DAY_MS,
  errorCode: "upload_quota_exceeded",
};

const schema = v.strictObject({
  fileKey: fileKeySchema,
  kind: v.picklist(FILE_KINDS),
  byteCount: v.pipe(v.number(), v.integer(), v.minValue(1)),
  chunkIndex: chunkIndexSchema,
  base64: v.pipe(v.string(), v.nonEmpty(), v.maxLength(Math.ceil(FILE_CHUNK_BYTES / 3) * 4)),
});

function decodeChunk({
  fileKey,
  kind,
  byteCount,
  chunkIndex,
  base64,
}: UploadFileChunkInput): Buffer {
  const maxBytes = getMaxFileBytes(fileKey, kind);
  if (byteCount > maxBytes)
    throw new AppError("file_too_large", `byteCount ${byteCount} exceeds ${maxBytes}`);

  const bytes = Buffer.from(base64, "base64");
  const { start, end } = getChunkRange(byteCount, chunkIndex);
  if (bytes.length === 0 || bytes.length !== end - start) {
    const message = `base64 holds ${bytes.length} bytes, which is not chunk ${chunkIndex} of ${byteCount} bytes`;
    throw new AppError("invalid_input", message, { field: "base64" });
  }
  const expectedExtension = isPdfKey(fileKey) ? "pdf" : "jpg";
  if (chunkIndex === 0 && detectExtension(bytes) !== expectedExtension) {
    throw new AppError("file_type_mismatch", `the content of fileKey is not ${expectedExtension}`);
  }
  return bytes;
}

export const uploadFileChunk = defineCallable<"uploadFileChunk">({
  role: "partner",
  schema,
  async handle(context, input) {
    const { database, caller, now } = context;
    const { fileKey, kind, byteCount, chunkIndex } = input;
    const bytes = decodeChunk(input);
    await consumeRateLimit(context, database, UPLOAD_LIMIT, caller.id, bytes.length);

    const newFile: StoredFile = {
      id: fileKey,
      partnerId: caller.id,
      kind,
      byteCount,
      missingChunkIndexes: listChunkIndexes(byteCount),
      usedBy: null,
      eraseOn: getRetentionEnd(now),
      isErasing: false,
    };
    return database.runTransaction(async (transaction) => {
      const file = requireOwnRecord(
        (await transaction.get("files", fileKey)) ?? newFile,
        caller,
        "fileKey",
      );
      if (file.isErasing)
        throw new AppError("internal", "fileKey is being erased; retry the upload");
      if (file.kind !== kind || file.byteCount !== byteCount) {
        throw new AppError("invalid_input", "kind or byteCount differs from an earlier chunk", {
          field: "fileKey",
        });
      }

      const missingChunkIndexes = file.missingChunkIndexes.filter((index) => index !== chunkIndex);
      // A stored chunk is never overwritten, so a file cannot change after its review.
      if (file.missingChunkIndexes.includes(chunkIndex)) {
        transaction.set("fileChunks", getChunkKey(fileKey, chunkIndex), { bytes });
        transaction.set("files", fileKey, { ...file, missingChunkIndexes });
      }
      return { missingChunkIndexes };
    });
  },
});
