import { createStore, del, entries, get, set } from "idb-keyval";
import { isPdfKey } from "@/domain/files";
import type { FileSystem, LocalFileStore } from "@/types/ports";

/** Object URLs of stored files, by `<accountId>/<fileKey>`. */
const storedFileUrls = new Map<string, string>();

function openStore(accountId: string): LocalFileStore {
  const store = createStore(`peela-files-${accountId}`, "files");

  async function getUri(fileKey: string): Promise<string | null> {
    const file = await get<File>(fileKey, store);
    if (!file) return null;
    const url = storedFileUrls.get(`${accountId}/${fileKey}`) ?? URL.createObjectURL(file);
    storedFileUrls.set(`${accountId}/${fileKey}`, url);
    return url;
  }

  return {
    getUri,
    write({ fileKey, bytes }) {
      const type = isPdfKey(fileKey) ? "application/pdf" : "image/jpeg";
      return set(fileKey, new File([new Uint8Array(bytes)], fileKey, { type }), store);
    },
    async read(fileKey) {
      const file = await get<File>(fileKey, store);
      return file ? new Uint8Array(await file.arrayBuffer()) : null;
    },
    remove: (fileKey) => del(fileKey, store),
    async list() {
      const files = await entries<string, File>(store);
      return files.map(([fileKey, file]) => ({
        fileKey,
        byteCount: file.size,
        modifiedAt: file.lastModified,
      }));
    },
    async openPdf(fileKey) {
      window.open((await getUri(fileKey)) ?? undefined);
    },
  };
}

export const browserFileSystem: FileSystem = {
  openStore,
  async readUri(uri, maxBytes) {
    const blob = await (await fetch(uri)).blob();
    return new Uint8Array(await blob.slice(0, maxBytes).arrayBuffer());
  },
  releaseUri(uri) {
    if (![...storedFileUrls.values()].includes(uri)) URL.revokeObjectURL(uri);
  },
  // A browser discards the chosen file with its page.
  claimCameraPhoto: async () => null,
};
