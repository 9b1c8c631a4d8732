// Stands in for expo-image-picker and expo-document-picker.

export const requestCameraPermissionsAsync = jest.fn();
export const requestMediaLibraryPermissionsAsync = jest.fn();
export const launchCameraAsync = jest.fn();
export const launchImageLibraryAsync = jest.fn();
export const getDocumentAsync = jest.fn();
export const getPendingResultAsync = jest.fn();

/** By default each permission is granted and the user cancels each picker. */
export function resetPickers() {
  for (const request of [requestCameraPermissionsAsync, requestMediaLibraryPermissionsAsync])
    request.mockReset().mockResolvedValue({ granted: true });
  for (const launch of [launchCameraAsync, launchImageLibraryAsync, getDocumentAsync])
    launch.mockReset().mockResolvedValue({ canceled: true, assets: null });
  getPendingResultAsync.mockReset().mockResolvedValue(null);
}
