import { FUNCTIONS_REGION } from "@/constants/region";
import firebaseConfig from "@/firebase.dev.json";

const { auth, firestore, functions } = firebaseConfig.emulators;

export const PROJECT_ID = "demo-peela";
export const API_KEY = "demo-api-key";
export const HOST = "127.0.0.1";
export const PORTS = {
  auth: auth.port,
  firestore: firestore.port,
  functions: functions.port,
  app: 8081,
  desk: 4100,
};

export const AUTH_URL = `http://${HOST}:${PORTS.auth}`;
export const FUNCTIONS_URL = `http://${HOST}:${PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
export const APP_URL = `http://localhost:${PORTS.app}`;
export const DESK_URL = `http://${HOST}:${PORTS.desk}`;
