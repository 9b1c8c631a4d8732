import { initializeApp } from "firebase-admin/app";
import { type Firestore, getFirestore } from "firebase-admin/firestore";
import type { ServerPorts } from "@/functions/core/context";
import { createFirebasePorts } from "@/release/functions/firebase-ports";
import { createStoredSmsService } from "../adapters/sms-service";
import { HOST, PORTS, PROJECT_ID } from "./addresses";
import { OFFLINE_ENVIRONMENT } from "./environment";
import { addTransactionRetry } from "./transaction-retry";

export interface EmulatorPorts extends ServerPorts {
  firestore: Firestore;
}

/** Each `projectId` has a database of its own. Only the default one has HTTP functions and triggers. */
export function createEmulatorPorts(projectId = PROJECT_ID): EmulatorPorts {
  Object.assign(process.env, OFFLINE_ENVIRONMENT, {
    FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
  });
  const app = initializeApp({ projectId }, projectId);
  const firestore = getFirestore(app);
  const ports = createFirebasePorts(app);
  return {
    ...ports,
    database: addTransactionRetry(ports.database),
    firestore,
    sms: createStoredSmsService(firestore),
    getOtpSecret: () => "emulator-secret",
  };
}
