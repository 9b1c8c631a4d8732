// Stands in for expo-image-picker and expo-document-picker.
import { Directory, File, Paths } from "expo-file-system";
import { writeImageFile } from "./images";

export const requestCameraPermissionsAsync = jest.fn();
export const requestMediaLibraryPermissionsAsync = jest.fn();
export const launchCameraAsync = jest.fn();
export const launchImageLibraryAsync = jest.fn();
export const getDocumentAsync = jest.fn();
export const getPendingResultAsync = jest.fn();
export const reloadAppAsync = jest.fn();

/** Writes the file that the picker hands to Android's camera app. */
export function writeCameraFile({ modifiedAt, isEmpty = false }) {
  const directory = new Directory(Paths.cache, "ImagePicker");
  directory.create();
  new File(directory, "photo.jpeg").write(isEmpty ? "" : new File(writeImageFile()).textSync());
  jest.spyOn(File.prototype, "lastModified", "get").mockReturnValue(modifiedAt);
}

/** By default each permission is granted and the user cancels each picker. */
export function resetPickers() {
  for (const request of [requestCameraPermissionsAsync, requestMediaLibraryPermissionsAsync])
    request.mockReset().mockResolvedValue({ granted: true });
  for (const launch of [launchCameraAsync, launchImageLibraryAsync, getDocumentAsync])
    launch.mockReset().mockResolvedValue({ canceled: true, assets: null });
  getPendingResultAsync.mockReset().mockResolvedValue(null);
}
