import type { ExpoConfig } from "expo/config";
import type { BuildSettings } from "./release/app";

const SETTING_NAMES = [
  "FIREBASE_API_KEY",
  "FIREBASE_PROJECT_ID",
  "FIREBASE_APP_ID",
  "GOOGLE_MAPS_ANDROID_KEY",
  "GOOGLE_MAPS_IOS_KEY",
  "SUPPORT_PHONE",
  "HELP_URL",
] as const;

// Expo loads this file alone, so it cannot import the theme.
const BACKGROUND_COLOR = "#080810";
const ICON_BACKGROUND_COLOR = "#1c0038";
const APPLICATION_ID = "com.peelapartner.app";

function getSetting(name: (typeof SETTING_NAMES)[number]): string {
  const environment = process.env;
  return environment[name]?.trim() ?? "";
}

export default function createConfig(): ExpoConfig {
  const missingNames = SETTING_NAMES.filter((name) => getSetting(name) === "");
  if (missingNames.length > 0)
    throw new Error(`Missing settings: ${missingNames.join(", ")}. See docs/deployment.md.`);

  const settings: BuildSettings = {
    firebase: {
      apiKey: getSetting("FIREBASE_API_KEY"),
      projectId: getSetting("FIREBASE_PROJECT_ID"),
      appId: getSetting("FIREBASE_APP_ID"),
    },
    supportPhone: getSetting("SUPPORT_PHONE").replace(/[^\d+]/g, ""),
    helpUrl: getSetting("HELP_URL"),
  };
  return {
    name: "Peela Partner",
    slug: "peela-partner",
    scheme: "peelapartner",
    version: "1.1.0",
    platforms: ["android", "ios"],
    orientation: "portrait",
    userInterfaceStyle: "dark",
    backgroundColor: BACKGROUND_COLOR,
    icon: "./assets/icon.png",
    ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: "./assets/icon-foreground.png",
        backgroundColor: ICON_BACKGROUND_COLOR,
      },
      // A backup would copy identity documents off the phone.
      allowBackup: false,
      blockedPermissions: [
        "android.permission.ACCESS_FINE_LOCATION",
        "android.permission.SYSTEM_ALERT_WINDOW",
      ],
    },
    plugins: [
      "expo-router",
      [
        "expo-splash-screen",
        {
          image: "./assets/icon-foreground.png",
          imageWidth: 240,
          backgroundColor: BACKGROUND_COLOR,
        },
      ],
      ["expo-notifications", { icon: "./assets/notification-icon.png" }],
      [
        "expo-image-picker",
        {
          cameraPermission:
            "Peela Partner uses the camera to photograph your papers and your vehicle.",
          photosPermission:
            "Peela Partner uses your photos to add pictures of your papers and your vehicle.",
          microphonePermission: false,
        },
      ],
      [
        "expo-location",
        {
          locationWhenInUsePermission:
            "Peela Partner uses your location to show how far a pickup is.",
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
        },
      ],
      [
        "react-native-maps",
        {
          androidGoogleMapsApiKey: getSetting("GOOGLE_MAPS_ANDROID_KEY"),
          iosGoogleMapsApiKey: getSetting("GOOGLE_MAPS_IOS_KEY"),
        },
      ],
    ],
    experiments: { reactCompiler: true },
    extra: { ...settings, eas: { projectId: process.env.EAS_PROJECT_ID || undefined } },
  };
}
