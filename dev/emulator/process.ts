import { type ChildProcess, spawn, type SpawnOptions } from "node:child_process";
import { PROJECT_ID } from "./addresses";
import { OFFLINE_ENVIRONMENT } from "./environment";

export function spawnEmulators(
  command: "start" | "exec",
  args: string[],
  options: SpawnOptions = {},
): ChildProcess {
  const commonArgs = [
    "--config",
    "firebase.dev.json",
    "--only",
    "auth,firestore,functions",
    "--project",
    PROJECT_ID,
  ];
  // The default of 10 seconds for loading the functions is too short on a busy machine.
  const env = { ...process.env, ...OFFLINE_ENVIRONMENT, FUNCTIONS_DISCOVERY_TIMEOUT: "120" };
  const child = spawn("firebase", [`emulators:${command}`, ...commonArgs, ...args], {
    stdio: "inherit",
    env,
    ...options,
  });
  return child.on("error", (error) => {
    console.error(
      `The Firebase CLI could not be started (${error.message}). See "Before you start" in README.md.`,
    );
    process.exit(1);
  });
}
