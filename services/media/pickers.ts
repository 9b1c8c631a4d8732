import { reloadAppAsync } from "expo";
import { getDocumentAsync } from "expo-document-picker";
import * as ImagePicker from "expo-image-picker";
import { AppError } from "@/domain/app-error";
import type { EpochMs } from "@/types/common";
import type { CaptureSource, PickedFile } from "@/types/drafts";
import type { ErrorCode } from "@/types/errors";
import type { FileSystem } from "@/types/ports";

function getFileName(uri: string): string {
  return uri.slice(uri.lastIndexOf("/") + 1);
}

function listPickedImages(result: ImagePicker.ImagePickerResult): PickedFile[] {
  return (result.assets ?? []).map(({ uri, fileName }) => ({
    uri,
    name: fileName ?? getFileName(uri),
  }));
}

/** By the `code` of the picker's native error. */
const CAMERA_ERROR_CODES: Record<string, ErrorCode> = {
  // Android 9 and older also ask for the storage permission as the camera opens.
  ERR_USER_REJECTED_PERMISSIONS: "photos_denied",
  ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT: "link_unsupported",
};

function throwCameraError(error: Error & { code?: string }): never {
  throw new AppError(CAMERA_ERROR_CODES[error.code ?? ""] ?? "internal", error.message);
}

async function takePhoto(): Promise<PickedFile[]> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new AppError("camera_denied", "the camera permission is denied");
  return listPickedImages(await ImagePicker.launchCameraAsync().catch(throwCameraError));
}

async function pickFromGallery(maxCount: number): Promise<PickedFile[]> {
  const { granted } = await ImagePicker.requestMediaLibraryPermissionsAsync();
  if (!granted) throw new AppError("photos_denied", "the media library permission is denied");
  const options = {
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  };
  return listPickedImages(await ImagePicker.launchImageLibraryAsync(options));
}

async function pickDocument(): Promise<PickedFile[]> {
  // A PDF saved from a chat app often has no type, so a type filter would hide it.
  const result = await getDocumentAsync({ type: "*/*", base64: false });
  return (result.assets ?? []).map(({ uri, name }) => ({ uri, name }));
}

let openPickerCount = 0;

function openPicker(source: CaptureSource, maxCount: number): Promise<PickedFile[]> {
  if (source === "camera") return takePhoto();
  return source === "gallery" ? pickFromGallery(maxCount) : pickDocument();
}

/** Resolves to an empty list if the user cancels. */
export function pickFiles(source: CaptureSource, maxCount: number): Promise<PickedFile[]> {
  openPickerCount += 1;
  return openPicker(source, maxCount).finally(() => (openPickerCount -= 1));
}

/** Returns what the user picked while Android had closed the app. Rejects if there is nothing. */
export async function recoverPickedFiles(
  fileSystem: FileSystem,
  cameraOpenedAt: EpochMs | undefined,
): Promise<PickedFile[]> {
  const result = await ImagePicker.getPendingResultAsync();
  if (result && "assets" in result) return listPickedImages(result);

  // The picker has no result after a low-memory kill, but the camera app has written its file.
  const uri =
    cameraOpenedAt === undefined ? null : await fileSystem.claimCameraPhoto(cameraOpenedAt);
  // If only the activity was destroyed, the picker waits forever and cancels every later launch.
  if (openPickerCount > 0) await reloadAppAsync("a picker outlived its activity");
  if (uri === null) throw new AppError("capture_interrupted", "the picker's result was lost");
  return [{ uri, name: getFileName(uri) }];
}
