import { type ChildProcess, spawn } from "node:child_process";
import { createInterface } from "node:readline";
import { PROJECT_ID } from "./addresses";
import { OFFLINE_ENVIRONMENT } from "./environment";

const COMMON_ARGS = [
  "--only",
  "auth,firestore,functions",
  "--project",
  PROJECT_ID,
  "--log-verbosity",
  "QUIET",
];

interface Emulators {
  child: ChildProcess;
  /** Resolves once `emulators:start` accepts requests. */
  ready: Promise<void>;
}

export function spawnEmulators(
  command: "start" | "exec",
  args: string[],
  configPath = "firebase.dev.json",
): Emulators {
  const firebaseArgs = [`emulators:${command}`, "--config", configPath, ...COMMON_ARGS, ...args];
  const child = spawn("firebase", firebaseArgs, {
    // The default of 10 seconds for loading the functions is too short on a busy machine.
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, FUNCTIONS_DISCOVERY_TIMEOUT: "120" },
    stdio: ["ignore", "pipe", "inherit"],
    detached: command === "start",
  });
  child.on("error", (error) => {
    console.error(
      `The Firebase CLI could not be started (${error.message}). README.md lists what to install.`,
    );
    process.exit(1);
  });

  const ready = new Promise<void>((resolve) => {
    createInterface(child.stdout).on("line", (line) => {
      // The Functions SDK logs this at debug level for every call.
      if (!line.includes("Callable request verification passed")) console.log(line);
      if (line.includes("All emulators ready")) resolve();
    });
  });
  return { child, ready };
}
