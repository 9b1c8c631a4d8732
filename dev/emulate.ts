import { spawnEmulators } from "./emulator/process";

// Runs one shell command against fresh emulators: npm run emulate -- "<command>"
const { child } = spawnEmulators("exec", [process.argv.slice(2).join(" ")]);
child.on("close", (exitCode) => {
  process.exitCode = exitCode ?? 1;
});
