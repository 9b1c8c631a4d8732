// The fixture is what a phone holds in format 1. Never edit it: a release that fails these tests
// needs a migration in services/storage/record-storage.ts, and a fixture of its own format.
import { screen } from "@testing-library/react-native";
import { createI18n } from "@/domain/i18n";
import { fileSystem } from "@/release/adapters/file-system";
import { loadQueue } from "@/services/queue/queue-store";
import { storage } from "../fakes/async-storage";
import { setSignedInUser } from "../fakes/firebase-auth";
import { setReachable } from "../fakes/firestore";
import { server } from "../fakes/functions-server";
import { setConnected } from "../fakes/network";
import fixture from "../fixtures/storage-format-1.json";
import { launchApp, openRoute, runAndRender } from "../support/app";
import { PARTNER_ID } from "../support/records";
import { listCallNames } from "../support/session";

// The fixture's preferences choose Hindi.
const { t } = createI18n("hi");

beforeEach(async () => {
  for (const [key, entry] of Object.entries(fixture)) storage.entries[key] = JSON.stringify(entry);
  for (const fileKey of JSON.stringify(fixture).match(/[\w-]+\.(jpg|pdf)/g))
    await fileSystem.openStore(PARTNER_ID).write({ fileKey, bytes: new Uint8Array(10) });
  setSignedInUser(PARTNER_ID);
  setConnected(false);
  setReachable(false);
  await launchApp(t("home.papers"));
});

test("a format-1 saved list opens offline", async () => {
  await openRoute("/vehicles");
  expect(screen.getByText(/Maruti Dzire/)).toBeOnTheScreen();
});

test("a format-1 draft opens in its editor", async () => {
  await openRoute("/vehicles/new/vehicle-3");
  expect(screen.getByLabelText(t("editor.regNumber"))).toHaveDisplayValue("tn 09 bx 73");
});

test("a format-1 refusal shows its reason", async () => {
  await openRoute("/sync");
  expect(screen.getByText(t("errors.forbidden"))).toBeOnTheScreen();
});

test("a format-1 queue is sent", async () => {
  await runAndRender(() => setConnected(true));
  expect(listCallNames(server.appliedCalls).sort()).toEqual([
    "saveVehicle",
    "start",
    "submitDocument",
  ]);
  expect((await loadQueue(PARTNER_ID)).store.getState()).toMatchObject({
    items: [{ status: "refused" }],
    unreadableIds: [],
  });
});
