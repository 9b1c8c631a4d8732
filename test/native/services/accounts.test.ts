import { MINUTE_MS } from "@/constants/time";
import { trimFileCache } from "@/services/media/file-cache";
import { clearSessionCache, eraseSession, stopSession } from "@/services/session";
import { storage } from "../fakes/async-storage";
import { setSignedInUser } from "../fakes/firebase-auth";
import { server } from "../fakes/functions-server";
import { setConnected } from "../fakes/network";
import { PARTNER_ID, VEHICLE } from "../support/records";
import {
  advanceTime,
  fillListing,
  listCallNames,
  listDrafts,
  listQueueItems,
  queueTrip,
  restartSession,
  startSession,
  submitListing,
} from "../support/session";

// It begins with the first account's id, which a careless prefix match would confuse.
const OTHER_ACCOUNT_ID = `${PARTNER_ID}0`;

let session;

beforeEach(async () => {
  setConnected(false);
  session = await startSession();
  await fillListing(session);
  await queueTrip(session);
  session.savedLists.set("vehicles", "vehicles", [VEHICLE]);
  await session.localFiles.write({ fileKey: "cached.jpg", bytes: new Uint8Array(10) });
});

async function signOutAndIn() {
  stopSession(session);
  await clearSessionCache(session);
  session = await startSession();
}

test("a second account sees nothing of the first", async () => {
  const other = await restartSession(session, OTHER_ACCOUNT_ID);
  expect([listDrafts(other), listQueueItems(other), await other.localFiles.list()]).toEqual([
    [],
    [],
    [],
  ]);
  expect(other.savedLists.get("vehicles")).toBeNull();
});

test("a queue is never sent with another account's token", async () => {
  setSignedInUser(OTHER_ACCOUNT_ID);
  setConnected(true);
  await advanceTime(MINUTE_MS);
  expect(server.requests).toEqual([]);
  expect(listQueueItems(session).map(({ status }) => status)).not.toContain("refused");
});

test("sign-out removes saved lists and cached files", async () => {
  await signOutAndIn();
  expect(session.savedLists.get("vehicles")).toBeNull();
  expect(await session.localFiles.read("cached.jpg")).toBeNull();
});

test("unsent work and its files survive a sign-out and are then sent", async () => {
  await signOutAndIn();
  await submitListing(session);
  setConnected(true);
  await advanceTime();
  expect(listCallNames(server.appliedCalls).sort()).toEqual([
    "end",
    "payment",
    "saveVehicle",
    "start",
  ]);
});

test("trimming the file cache removes the oldest cached file and no unsent one", async () => {
  await session.localFiles.write({ fileKey: "newer.jpg", bytes: new Uint8Array(10) });
  const files = await session.localFiles.list();
  await trimFileCache(session, 10);
  expect(await session.localFiles.list()).toEqual(
    files.filter(({ fileKey }) => fileKey !== "cached.jpg"),
  );
});

test("a deleted account leaves nothing on the device", async () => {
  await eraseSession(session);
  await advanceTime();
  expect(JSON.stringify(storage.entries)).not.toContain(PARTNER_ID);
  expect(await session.localFiles.list()).toEqual([]);
});

test("deleting an account keeps another account's unsent work", async () => {
  const other = await restartSession(session, OTHER_ACCOUNT_ID);
  await queueTrip(other);
  await eraseSession(session);
  expect(listQueueItems(await restartSession(other))).toHaveLength(3);
});
