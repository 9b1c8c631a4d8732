import { readFileSync } from "node:fs";
import { join } from "node:path";
import { parseEnv } from "node:util";

export const PROJECT_ROOT = join(__dirname, "../..");

export const EXAMPLE_SETTINGS = parseEnv(readFileSync(join(PROJECT_ROOT, ".env.example"), "utf8"));
