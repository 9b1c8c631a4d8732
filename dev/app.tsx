import { initializeApp } from "firebase/app";
import { browserLocalPersistence, connectAuthEmulator, initializeAuth } from "firebase/auth";
import { connectFirestoreEmulator, initializeFirestore } from "firebase/firestore";
import { createMediaStore } from "@/release/adapters/media-store";
import { registerApp } from "@/release/register-app";
import { browserFileSystem } from "./adapters/file-system";
import { browserPushService } from "./adapters/push-service";
import { RouteSketch } from "./adapters/route-sketch";
import {
  API_KEY,
  AUTH_URL,
  DESK_URL,
  FUNCTIONS_URL,
  HOST,
  PORTS,
  PROJECT_ID,
} from "./emulator/addresses";

const app = initializeApp({ projectId: PROJECT_ID, apiKey: API_KEY });
const auth = initializeAuth(app, { persistence: browserLocalPersistence });
const firestore = initializeFirestore(app, { experimentalForceLongPolling: true });
connectAuthEmulator(auth, AUTH_URL, { disableWarnings: true });
connectFirestoreEmulator(firestore, HOST, PORTS.firestore);

registerApp({
  settings: { functionsUrl: FUNCTIONS_URL, supportPhone: "+910000000000", helpUrl: DESK_URL },
  auth,
  firestore,
  fileSystem: browserFileSystem,
  createMediaStore,
  push: browserPushService,
  RouteMap: RouteSketch,
});
