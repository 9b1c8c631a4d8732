import { execSync } from "node:child_process";
import { APP_URL } from "@/dev/emulator/addresses";

// The headless shell comes first, because it opens a page much faster than the full browser.
const BROWSER_NAMES = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  return execSync(BROWSER_NAMES.map((name) => `command -v ${name}`).join(" || "))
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
