import { readFileSync } from "node:fs";

/** Lists the top-level keys that an interface declares, since types do not exist at run time. */
export function listInterfaceKeys(path, interfaceName) {
  const [body] = readFileSync(path, "utf8").match(
    new RegExp(`interface ${interfaceName} .*?^}`, "ms"),
  );
  return [...body.matchAll(/^ {2}(\w+):/gm)].map(([, key]) => key);
}
