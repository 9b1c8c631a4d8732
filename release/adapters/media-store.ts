import { fromByteArray, toByteArray } from "base64-js";
import pLimit from "p-limit";
import { FILE_CHUNK_BYTES } from "@/constants/limits";
import { getChunkRange, isThumbnailKey, listChunkIndexes } from "@/domain/files";
import type { CallFunction } from "@/types/contracts";
import type { UploadFileChunkInput } from "@/types/contracts/listing";
import type { FileKind, MediaFile } from "@/types/files";
import type { LocalFileStore, MediaStore } from "@/types/ports";

const MAX_CONCURRENT_DOWNLOADS = 4;

function joinChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  chunks.forEach((chunk, index) => bytes.set(chunk, index * FILE_CHUNK_BYTES));
  return bytes;
}

/** Stores files through the chunk functions, and caches downloads in `localFiles`. */
export function createMediaStore(
  callFunction: CallFunction,
  localFiles: LocalFileStore,
): MediaStore {
  const limitDownloads = pLimit(MAX_CONCURRENT_DOWNLOADS);
  // A scrolled list queues many thumbnails, which must not delay a page that the user opens.
  const limitThumbnails = pLimit(MAX_CONCURRENT_DOWNLOADS);
  const pendingDownloads = new Map<string, Promise<void>>();

  /** The chunks received before a download failed, which the next attempt continues from. */
  const receivedChunks = new Map<string, Uint8Array[]>();

  async function downloadFile(fileKey: string): Promise<void> {
    const chunks = receivedChunks.get(fileKey) ?? [];
    receivedChunks.set(fileKey, chunks);
    const limitConcurrency = isThumbnailKey(fileKey) ? limitThumbnails : limitDownloads;
    let chunkCount = Infinity;
    while (chunks.length < chunkCount) {
      const chunk = await limitConcurrency(() =>
        callFunction("downloadFileChunk", { fileKey, chunkIndex: chunks.length }),
      );
      chunks.push(toByteArray(chunk.base64));
      chunkCount = chunk.chunkCount;
    }
    receivedChunks.delete(fileKey);
    await localFiles.write({ fileKey, bytes: joinChunks(chunks) });
  }

  return {
    put: (file, kind, onProgress) => uploadFile(callFunction, file, kind, onProgress),
    async get(fileKey) {
      const cachedUri = await localFiles.getUri(fileKey);
      if (cachedUri) return cachedUri;

      const download =
        pendingDownloads.get(fileKey) ??
        downloadFile(fileKey).finally(() => pendingDownloads.delete(fileKey));
      pendingDownloads.set(fileKey, download);
      await download;
      const uri = await localFiles.getUri(fileKey);
      if (!uri) throw new Error(`${fileKey} was removed during its download`);
      return uri;
    },
    async remove(fileKey) {
      await localFiles.remove(fileKey);
      await callFunction("deleteFile", { fileKey });
    },
  };
}

export async function uploadFile(
  callFunction: CallFunction,
  { fileKey, bytes }: MediaFile,
  kind: FileKind,
  onProgress?: (fraction: number) => void,
): Promise<string> {
  const chunkCount = listChunkIndexes(bytes.length).length;
  // The last chunk is the smallest, and its reply tells a resumed upload what is still missing.
  let chunkIndex: number | undefined = chunkCount - 1;
  while (chunkIndex !== undefined) {
    const { start, end } = getChunkRange(bytes.length, chunkIndex);
    const chunk: UploadFileChunkInput = {
      fileKey,
      kind,
      byteCount: bytes.length,
      chunkIndex,
      base64: fromByteArray(bytes.subarray(start, end)),
    };
    const { missingChunkIndexes } = await callFunction("uploadFileChunk", chunk);
    onProgress?.(1 - missingChunkIndexes.length / chunkCount);
    chunkIndex = missingChunkIndexes[0];
  }
  return fileKey;
}
