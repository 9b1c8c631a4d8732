import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { initializeApp } from "firebase/app";
import { getReactNativePersistence, initializeAuth } from "firebase/auth";
import { initializeFirestore } from "firebase/firestore";
import { FUNCTIONS_REGION } from "@/constants/region";
import { ignoreError } from "@/services/ignore-error";
import { fileSystem } from "./adapters/file-system";
import { createMediaStore } from "./adapters/media-store";
import { createPushService } from "./adapters/push-service";
import { RouteMap } from "./adapters/route-map";
import { registerApp } from "./register-app";

/** The `extra` of app.config.ts, which fails the build if a value is missing. */
export interface BuildSettings {
  firebase: { apiKey: string; projectId: string; appId: string };
  supportPhone: string;
  helpUrl: string;
}

const { firebase, supportPhone, helpUrl } = Constants.expoConfig?.extra as BuildSettings;
const app = initializeApp(firebase);

// Auth rewrites the stored user as it starts, and never becomes ready if storage is full then.
const authStorage = {
  getItem: (key: string) => AsyncStorage.getItem(key),
  setItem: (key: string, value: string) => AsyncStorage.setItem(key, value).catch(ignoreError),
  removeItem: (key: string) => AsyncStorage.removeItem(key),
};

registerApp({
  settings: {
    functionsUrl: `https://${FUNCTIONS_REGION}-${firebase.projectId}.cloudfunctions.net`,
    supportPhone,
    helpUrl,
  },
  auth: initializeAuth(app, { persistence: getReactNativePersistence(authStorage) }),
  // Firestore's streaming transport stalls on React Native and behind mobile proxies.
  firestore: initializeFirestore(app, { experimentalForceLongPolling: true }),
  fileSystem,
  createMediaStore,
  push: createPushService(),
  RouteMap,
});
