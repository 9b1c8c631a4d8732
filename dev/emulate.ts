import { spawnEmulators } from "./emulator/process";

// In a short run, Java's optimising compiler takes more processor time than it saves.
process.env.JAVA_TOOL_OPTIONS ??= "-XX:TieredStopAtLevel=1 -XX:+UseSerialGC";

// This flag runs every function in one process, which saves a cold start for each of the others.
const SINGLE_PROCESS_FLAG = "--inspect-functions=9229";

// Runs one shell command against fresh emulators: npm run emulate -- "<command>"
const { child } = spawnEmulators("exec", [SINGLE_PROCESS_FLAG, process.argv.slice(2).join(" ")]);
child.on("close", (exitCode) => {
  process.exitCode = exitCode ?? 1;
});
