import type { App } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import type { PushSender, ServerPorts } from "@/functions/core/context";
import { createDatabase } from "@/functions/core/database";

/** Writes the notification record. The app listens to these and raises the alert itself. */
const push: PushSender = {
  send: (recipientId, payload, transaction) =>
    transaction.set("notifications", payload.id, { ...payload, recipientId, read: false }),
};

export function createFirebasePorts(app: App): Pick<ServerPorts, "database" | "auth" | "push"> {
  return { database: createDatabase(getFirestore(app)), auth: getAuth(app), push };
}
