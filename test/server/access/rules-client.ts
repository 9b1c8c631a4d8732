import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { setLogLevel } from "firebase/firestore";
import { readFileSync } from "node:fs";
import { HOST, PORTS } from "@/dev/emulator/addresses";

export const RULES = readFileSync("firestore.rules", "utf8");

// The client SDK logs every denied write.
setLogLevel("silent");

/** Loads the rules into the server's project, and opens a Firestore client for each caller. */
export async function openClients({ projectId }, callers) {
  const environment = await initializeTestEnvironment({
    projectId,
    firestore: { host: HOST, port: PORTS.firestore, rules: RULES },
  });
  const entries = Object.entries(callers).map(([name, { id }]) => {
    const context = id
      ? environment.authenticatedContext(id)
      : environment.unauthenticatedContext();
    return [name, context.firestore()];
  });
  return { environment, clients: Object.fromEntries(entries) };
}

export async function isAllowed(operation) {
  try {
    await operation;
    return true;
  } catch (error) {
    if (error.code === "permission-denied") return false;
    throw error;
  }
}
