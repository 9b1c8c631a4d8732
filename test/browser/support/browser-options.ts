import { execSync } from "node:child_process";
import { APP_URL } from "@/dev/emulator/addresses";

function findChromium() {
  return execSync("command -v chromium || command -v chromium-browser || command -v google-chrome")
    .toString()
    .trim();
}

export const launchOptions = { executablePath: process.env.CHROMIUM_PATH ?? findChromium() };

export const phoneOptions = {
  baseURL: APP_URL,
  viewport: { width: 360, height: 740 },
  // Far from India, so that a date computed in the device's zone fails a test.
  timezoneId: "America/Los_Angeles",
};
