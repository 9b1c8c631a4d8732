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

/** Resolves to an empty list if the user cancels. */
export function openPicker(source: CaptureSource, maxCount: number): Promise<PickedFile[]> {
  if (source === "camera") return takePhoto();
  return source === "gallery" ? pickFromGallery(maxCount) : pickDocument();
}

/** Finds the images that the user picked while Android had closed the app. */
export async function findPickedImages(
  fileSystem: FileSystem,
  cameraOpenedAt: EpochMs | undefined,
): Promise<PickedFile[]> {
  const result = await ImagePicker.getPendingResultAsync();
  if (result && "assets" in result) return listPickedImages(result);
  if (cameraOpenedAt === undefined) return [];

  // The picker has no result after a low-memory kill, but the camera app has written its file.
  const uri = await fileSystem.claimCameraPhoto(cameraOpenedAt);
  return uri === null ? [] : [{ uri, name: getFileName(uri) }];
}
