import { AppError } from "@/domain/app-error";
import type { LocalFileStore, MediaStore } from "@/types/ports";

/** A `MediaStore` that keeps files in app storage and needs no server. */
export function createLocalMediaStore(localFiles: LocalFileStore): MediaStore {
  return {
    async put(file, _kind, onProgress) {
      await localFiles.write(file);
      onProgress?.(1);
      return file.fileKey;
    },
    async get(fileKey) {
      const uri = await localFiles.getUri(fileKey);
      if (!uri) throw new AppError("not_found", `${fileKey} is not stored`);
      return uri;
    },
    remove: (fileKey) => localFiles.remove(fileKey),
  };
}
