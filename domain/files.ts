import {
  FILE_CHUNK_BYTES,
  MAX_IMAGE_BYTES,
  MAX_PDF_BYTES,
  MAX_THUMBNAIL_BYTES,
} from "@/constants/limits";
import type { FileExtension, FileKind } from "@/types/files";

/** PDF readers accept the `%PDF-` header anywhere in the first 1,024 bytes. */
export const FILE_HEADER_BYTES = 1024;
const THUMBNAIL_SUFFIX = "-thumbnail.jpg";

/** Identifies a storable file by its first bytes. */
export function detectExtension(bytes: Uint8Array): FileExtension | null {
  const header = String.fromCharCode(...bytes.subarray(0, FILE_HEADER_BYTES));
  if (header.startsWith("\xff\xd8\xff")) return "jpg";
  return header.includes("%PDF-") && !header.startsWith("PK") ? "pdf" : null;
}

export function isPdfKey(fileKey: string): boolean {
  return fileKey.endsWith(".pdf");
}

export function getMaxFileBytes(fileKey: string, kind: FileKind): number {
  if (kind === "thumbnail") return MAX_THUMBNAIL_BYTES;
  return isPdfKey(fileKey) ? MAX_PDF_BYTES : MAX_IMAGE_BYTES;
}

export function listChunkIndexes(byteCount: number): number[] {
  return Array.from({ length: Math.ceil(byteCount / FILE_CHUNK_BYTES) }, (_, index) => index);
}

/** Returns the byte offsets of a chunk; `end` is exclusive. */
export function getChunkRange(
  byteCount: number,
  chunkIndex: number,
): { start: number; end: number } {
  const start = chunkIndex * FILE_CHUNK_BYTES;
  return { start, end: Math.min(start + FILE_CHUNK_BYTES, byteCount) };
}

export function getThumbnailKey(photoKey: string): string {
  return photoKey.replace(/\.jpg$/, THUMBNAIL_SUFFIX);
}

export function isThumbnailKey(fileKey: string): boolean {
  return fileKey.endsWith(THUMBNAIL_SUFFIX);
}
