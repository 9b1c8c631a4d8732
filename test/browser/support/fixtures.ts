import { test as base, expect } from "@playwright/test";
import { createEmulatorPorts } from "@/dev/emulator/server-ports";
import { AppPage } from "./app-page";
import { trackListenSessions } from "./listen-sessions";
import { ScenarioServer } from "./scenario-server";

export const test = base.extend({
  ports: [createEmulatorPorts(), { scope: "worker" }],
  server: async ({ ports }, provide) => {
    const server = new ScenarioServer(ports);
    await provide(server);
    await server.deleteRecords();
  },
  app: async ({ page, server }, provide) => {
    const pageErrors = [];
    page.on("pageerror", (error) => pageErrors.push(error.stack));
    const closeApp = await trackListenSessions(page);
    await provide(new AppPage(page, server));
    await closeApp();
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
