import { test as base, expect } from "@playwright/test";
import { LocalServer } from "@/dev/emulator/local-server";
import { createEmulatorPorts } from "@/dev/emulator/server-ports";
import { AppPage } from "./app-page";
import { trackListenSessions } from "./listen-sessions";

export const test = base.extend({
  ports: [createEmulatorPorts(), { scope: "worker" }],
  server: async ({ ports }, provide) => provide(new LocalServer(ports)),
  app: async ({ page, server }, provide) => {
    const pageErrors = [];
    page.on("pageerror", (error) => pageErrors.push(error.stack));
    const removeListeners = trackListenSessions(page);
    await provide(new AppPage(page, server));
    await removeListeners();
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
