import { spawnEmulators } from "./emulator/process";

// Runs one shell command against fresh emulators: npm run emulate -- "<command>"
spawnEmulators("exec", ["--log-verbosity", "QUIET", process.argv.slice(2).join(" ")]).on(
  "exit",
  (code) => process.exit(code ?? 1),
);
