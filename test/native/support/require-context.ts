import { readdirSync } from "node:fs";
import { join } from "node:path";

export function createRequireContext(callerDirectory, relativePath) {
  const directory = join(callerDirectory, relativePath);
  const keys = readdirSync(directory, { recursive: true })
    .filter((name) => name.endsWith(".tsx"))
    .map((name) => `./${name}`);
  // Loading every route now keeps the time of compiling them out of a test's timeout.
  const modules = new Map(keys.map((key) => [key, jest.requireActual(join(directory, key))]));
  return Object.assign((key) => modules.get(key), { keys: () => keys });
}
