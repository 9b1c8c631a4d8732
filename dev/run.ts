import { type ChildProcess, execSync, spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";
import { SECOND_MS } from "@/constants/time";
import { findAccount } from "@/functions/accounts/phone-numbers";
import { SENT_SMS_COLLECTION } from "./adapters/sms-service";
import { startDesk } from "./desk/server";
import { APP_URL, DESK_URL, PORTS } from "./emulator/addresses";
import { LocalServer, STAFF_PHONE } from "./emulator/local-server";
import { spawnEmulators } from "./emulator/process";
import { createEmulatorPorts } from "./emulator/server-ports";
import { seedSampleData, TEST_LOGINS } from "./seed/seed";

const DATA_DIRECTORY = "dev/.data";
const JOB_INTERVAL_MS = 5 * SECOND_MS;

const children: ChildProcess[] = [];
let isStopping = false;

/** Children are detached and get one SIGINT from here. A second would skip the emulators' export. */
async function stopAll(exitCode: number): Promise<void> {
  if (isStopping) return;
  isStopping = true;
  const running = children.filter((child) => child.exitCode === null && child.signalCode === null);
  for (const child of running) child.kill("SIGINT");
  await Promise.all(running.map((child) => once(child, "exit")));
  process.exit(exitCode);
}

function superviseChild(child: ChildProcess): void {
  children.push(child);
  child.on("exit", () => void stopAll(1));
}

function startEmulators(): Promise<void> {
  const dataArgs = [
    "--export-on-exit",
    DATA_DIRECTORY,
    ...(existsSync(DATA_DIRECTORY) ? ["--import", DATA_DIRECTORY] : []),
  ];
  const { child, ready } = spawnEmulators("start", dataArgs);
  superviseChild(child);
  return ready;
}

function startApp(): void {
  const args = [
    require.resolve("expo/bin/cli"),
    "start",
    "--web",
    "--localhost",
    "--port",
    String(PORTS.app),
  ];
  superviseChild(
    spawn(process.execPath, args, {
      cwd: "dev",
      detached: true,
      stdio: ["ignore", "inherit", "inherit"],
    }),
  );
}

function printNewSms(server: LocalServer): void {
  const newMessages = server.ports.firestore
    .collection(SENT_SMS_COLLECTION)
    .where("at", ">", Date.now());
  newMessages.onSnapshot((snapshot) => {
    for (const { doc } of snapshot.docChanges())
      console.log(`SMS to ${doc.get("phone")}: ${doc.get("text")}`);
  });
}

function printSummary(): void {
  const rows = Object.entries({ App: APP_URL, Desk: DESK_URL, ...TEST_LOGINS, Staff: STAFF_PHONE });
  console.log(
    `\nPeela Partner is running. Ctrl-C stops it and keeps its data in ${DATA_DIRECTORY}.\n`,
  );
  for (const [label, value] of rows) console.log(`  ${label.padEnd(14)}${value}`);
  console.log(
    "\nAny other number starts a new account. Sign-in codes appear here and on the desk.\n",
  );
}

async function runDevelopment(): Promise<void> {
  execSync("npm run --silent build:dev-functions", { stdio: "inherit" });
  const server = new LocalServer(createEmulatorPorts());
  await startEmulators();
  if (!(await findAccount(server.ports.database, STAFF_PHONE))) {
    console.log("Creating the sample data...");
    await seedSampleData(server);
  }
  await server.runAllJobs();
  await startDesk(server);
  startApp();
  printNewSms(server);
  printSummary();
  // The Functions emulator ignores schedules.
  while (!isStopping) {
    await server.runAllJobs();
    await sleep(JOB_INTERVAL_MS);
  }
}

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => void stopAll(0));
runDevelopment().catch((error: unknown) => {
  if (!isStopping) console.error(error);
  return stopAll(1);
});
