/** Keeps the Admin SDK, the Firebase CLI and Expo from contacting outside hosts. */
export const OFFLINE_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: "none",
  NO_UPDATE_NOTIFIER: "1",
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
};
