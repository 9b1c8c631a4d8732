import { Directory, File, FileMode, Paths } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import type { EpochMs } from "@/types/common";
import type { FileSystem, LocalFileStore } from "@/types/ports";

const FLAG_GRANT_READ_URI_PERMISSION = 1;

async function openPdf(file: File): Promise<void> {
  if (Platform.OS === "android") {
    await startActivityAsync("android.intent.action.VIEW", {
      data: file.contentUri,
      type: "application/pdf",
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  } else {
    await shareAsync(file.uri, { UTI: "com.adobe.pdf" });
  }
}

function listFiles(directory: Directory): File[] {
  return directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
}

/** The picker gives the camera app an empty file in its cache directory, which a photo fills. */
async function claimCameraPhoto(openedAt: EpochMs): Promise<string | null> {
  const directory = new Directory(Paths.cache, "ImagePicker");
  const photo = listFiles(directory).find(
    ({ size, lastModified }) => size > 0 && (lastModified ?? 0) > openedAt,
  );
  if (!photo) return null;
  // The picker deletes the file under its own name when the app reloads.
  const claimedPhoto = new File(directory, `claimed-${photo.name}`);
  await photo.move(claimedPhoto);
  return claimedPhoto.uri;
}

/** Uses the document directory, because Android may empty the cache directory at any time. */
function openStore(accountId: string): LocalFileStore {
  const directory = new Directory(Paths.document, "files", accountId);
  const getFile = (fileKey: string): File => new File(directory, fileKey);
  return {
    async write({ fileKey, bytes }) {
      directory.create({ intermediates: true, idempotent: true });
      // A write that is cut off must not leave a truncated file under the real name.
      const temporaryFile = getFile(`${fileKey}.partial`);
      temporaryFile.write(bytes);
      await temporaryFile.move(getFile(fileKey), { overwrite: true });
    },
    read: async (fileKey) => (getFile(fileKey).exists ? getFile(fileKey).bytes() : null),
    getUri: async (fileKey) => (getFile(fileKey).exists ? getFile(fileKey).uri : null),
    async remove(fileKey) {
      if (getFile(fileKey).exists) getFile(fileKey).delete();
    },
    async list() {
      return listFiles(directory).map((file) => ({
        fileKey: file.name,
        byteCount: file.size,
        modifiedAt: file.lastModified ?? 0,
      }));
    },
    openPdf: (fileKey) => openPdf(getFile(fileKey)),
  };
}

export const fileSystem: FileSystem = {
  openStore,
  claimCameraPhoto,
  async readUri(uri, maxBytes) {
    const file = new File(uri);
    if (file.size <= maxBytes) return file.bytes();
    const handle = file.open(FileMode.ReadOnly);
    try {
      return handle.readBytes(maxBytes);
    } finally {
      handle.close();
    }
  },
  releaseUri(uri) {
    const file = new File(uri);
    if (uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
  },
};
