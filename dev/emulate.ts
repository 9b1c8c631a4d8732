import { spawnEmulators } from "./emulator/process";

// In a short run, Java's optimising compiler takes more processor time than it saves.
process.env.JAVA_TOOL_OPTIONS ??= "-XX:TieredStopAtLevel=1 -XX:+UseSerialGC";

// Runs one shell command against fresh emulators: npm run emulate -- "<command>"
const { child } = spawnEmulators("exec", [process.argv.slice(2).join(" ")]);
child.on("close", (exitCode) => {
  process.exitCode = exitCode ?? 1;
});
