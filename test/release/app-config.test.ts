import { spawnSync } from "node:child_process";
import createConfig from "@/app.config";
import { OFFLINE_ENVIRONMENT } from "@/dev/emulator/environment";
import { EXAMPLE_SETTINGS, PROJECT_ROOT } from "./example-settings";

const REQUIRED_NAMES = Object.keys(EXAMPLE_SETTINGS).filter((name) => name !== "EAS_PROJECT_ID");

function loadConfig(overrides = {}) {
  jest.replaceProperty(process, "env", { ...EXAMPLE_SETTINGS, ...overrides });
  return createConfig();
}

afterEach(() => jest.restoreAllMocks());

test("an export without settings fails and names each of them", () => {
  const { status, stderr } = spawnSync("npx", ["expo", "export", "--platform", "android"], {
    cwd: PROJECT_ROOT,
    env: { PATH: process.env.PATH, ...OFFLINE_ENVIRONMENT, EXPO_NO_DOTENV: "1" },
    encoding: "utf8",
  });
  expect(status).toBe(1);
  const [, names] = /Missing settings: ([A-Z_, ]+)/.exec(stderr);
  expect(names.split(", ").sort()).toEqual([...REQUIRED_NAMES].sort());
});

test.each(REQUIRED_NAMES)("a blank %s is named alone", (name) => {
  expect(() => loadConfig({ [name]: " " })).toThrow(`Missing settings: ${name}.`);
});

test("the support number is reduced to what a tel: link accepts", () => {
  expect(loadConfig({ SUPPORT_PHONE: "+91 (000) 000-0000" }).extra.supportPhone).toBe(
    "+910000000000",
  );
});

test("Android makes no backup of the stored documents", () => {
  expect(loadConfig().android.allowBackup).toBe(false);
});

test.each(["ACCESS_FINE_LOCATION", "SYSTEM_ALERT_WINDOW"])(
  "the Android build does not request %s",
  (name) => {
    expect(loadConfig().android.blockedPermissions).toContain(`android.permission.${name}`);
  },
);
