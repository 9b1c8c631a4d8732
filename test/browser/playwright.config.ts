import { defineConfig } from "@playwright/test";
import { APP_URL } from "@/dev/emulator/addresses";
import { launchOptions, phoneOptions } from "./support/browser-options";

export default defineConfig({
  outputDir: "../../test-results",
  timeout: 120_000,
  // A function's first call starts its process.
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  reporter: "list",
  use: { ...phoneOptions, launchOptions, actionTimeout: 20_000, screenshot: "only-on-failure" },
  webServer: { command: "tsx test/browser/support/serve.ts", cwd: "../..", url: APP_URL },
});
