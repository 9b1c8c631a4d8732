// Builds the release app and functions with the example settings, and checks their bundles.
import { execFileSync } from "node:child_process";
import { mkdirSync, readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import { OFFLINE_ENVIRONMENT } from "../../dev/emulator/environment";
import { assertAndroidExportSize, assertReleaseModules } from "./bundle-rules";
import { EXAMPLE_SETTINGS, PROJECT_ROOT } from "./example-settings";

const OUTPUT_DIRECTORY = join(PROJECT_ROOT, "dist");
const HAS_HERMES_COMPILER = !(process.platform === "linux" && process.arch === "arm64");

function runCommand(command, args) {
  execFileSync(command, args, {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...EXAMPLE_SETTINGS },
    stdio: "inherit",
  });
}

/** Returns the paths of the exported files. */
function exportApp(directoryName, args) {
  const directory = join(OUTPUT_DIRECTORY, directoryName);
  const bytecodeArgs = HAS_HERMES_COMPILER ? [] : ["--no-bytecode"];
  runCommand("npx", ["expo", "export", "--output-dir", directory, ...args, ...bytecodeArgs]);
  return readdirSync(directory, { recursive: true })
    .map((name) => join(directory, name))
    .filter((path) => statSync(path).isFile());
}

function readJson(path) {
  return JSON.parse(readFileSync(path, "utf8"));
}

function checkFunctionModules() {
  const metafilePath = join(OUTPUT_DIRECTORY, "functions-metafile.json");
  runCommand("npm", ["run", "build:functions", "--", `--metafile=${metafilePath}`]);
  assertReleaseModules(Object.keys(readJson(metafilePath).inputs), "release/functions/index.ts");
}

function checkAppModules(platform) {
  const paths = exportApp(`${platform}-source-maps`, ["--platform", platform, "--source-maps"]);
  const sourceMap = readJson(paths.find((path) => path.endsWith(".map")));
  assertReleaseModules(sourceMap.sources, "release/app.tsx");
}

/** This takes an export of its own, because `--source-maps` moves debug data out of the bytecode. */
function checkAndroidSize() {
  const paths = exportApp("android", ["--platform", "android"]);
  const byteCount = paths.reduce((total, path) => total + statSync(path).size, 0);
  console.log(`Android export: ${byteCount} bytes`);
  assertAndroidExportSize(byteCount);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkFunctionModules();
checkAppModules("android");
checkAppModules("ios");
checkAndroidSize();
