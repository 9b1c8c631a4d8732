import * as v from "valibot";
import { listChunkIndexes } from "@/domain/files";
import { fileKeySchema } from "@/domain/schemas/fields";
import { defineCallable, requireOwnRecord, requireRecord } from "../core/callable";
import { chunkIndexSchema, getChunkKey } from "./chunks";

export const downloadFileChunk = defineCallable<"downloadFileChunk">({
  role: "any",
  schema: v.strictObject({ fileKey: fileKeySchema, chunkIndex: chunkIndexSchema }),
  async handle({ database, caller }, { fileKey, chunkIndex }) {
    const [storedFile, chunk] = await Promise.all([
      database.get("files", fileKey),
      database.get("fileChunks", getChunkKey(fileKey, chunkIndex)),
    ]);
    const readableFile = storedFile?.isErasing ? null : storedFile;
    const file =
      caller.role === "staff"
        ? requireRecord(readableFile, "fileKey")
        : requireOwnRecord(readableFile, caller, "fileKey");
    return {
      base64: requireRecord(chunk, "chunkIndex").bytes.toString("base64"),
      chunkCount: listChunkIndexes(file.byteCount).length,
    };
  },
});
