import { Directory, File, Paths } from "expo-file-system";
import { restoreDraft } from "@/services/queue/unsent-work";
import { storage } from "../fakes/async-storage";
import { server } from "../fakes/functions-server";
import { setConnected } from "../fakes/network";
import { PARTNER_ID } from "../support/records";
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

const filesDirectory = new Directory(Paths.document, "files", PARTNER_ID);

let session;

beforeEach(async () => {
  setConnected(false);
  filesDirectory.create({ intermediates: true });
  session = await startSession();
});

/** Copies everything that outlives the app's process. */
function takeSnapshot() {
  return {
    entries: { ...storage.entries },
    files: filesDirectory.list().map((file) => [file.uri, file.bytesSync()]),
    serverJson: JSON.stringify({ files: server.files, appliedCalls: server.appliedCalls }),
  };
}

/** Runs `action` and reconnects. Returns a snapshot for each write on the device or the server. */
async function recordSnapshots(action = () => {}) {
  const snapshots = [takeSnapshot()];
  storage.onChange = () => snapshots.push(takeSnapshot());
  server.intercept = (_request, handle) => {
    const response = handle();
    storage.onChange();
    return response;
  };
  await action();
  setConnected(true);
  await advanceTime();
  storage.onChange = () => {};
  return snapshots;
}

async function restartFromSnapshot({ entries, files, serverJson }) {
  storage.entries = { ...entries };
  for (const file of filesDirectory.list()) file.delete();
  for (const [uri, bytes] of files) new File(uri).write(bytes);
  Object.assign(server, JSON.parse(serverJson));
  session = await restartSession(session);
  await advanceTime();
}

test("a listing takes effect once, whichever write the app is killed after", async () => {
  await fillListing(session);
  const snapshots = await recordSnapshots(() => submitListing(session));
  const expectedFiles = server.files;
  expect(snapshots.length).toBeGreaterThan(15);

  for (const snapshot of snapshots) {
    await restartFromSnapshot(snapshot);
    // A user who still sees the draft saves it.
    if (listDrafts(session).length > 0) await submitListing(session);
    await advanceTime();
    expect(listCallNames(server.appliedCalls)).toEqual(["saveVehicle"]);
    expect(server.files).toEqual(expectedFiles);
    expect(listQueueItems(session)).toEqual([]);
  }
});

test("a trip takes effect once and in order, whichever write the app is killed after", async () => {
  await queueTrip(session);
  const snapshots = await recordSnapshots();
  expect(snapshots.length).toBeGreaterThan(9);

  for (const snapshot of snapshots) {
    await restartFromSnapshot(snapshot);
    expect(listCallNames(server.appliedCalls)).toEqual(["start", "end", "payment"]);
    expect(listQueueItems(session)).toEqual([]);
  }
});

describe("a draft that is newer than the queued save of its vehicle", () => {
  let item;
  let newerDraft;

  beforeEach(async () => {
    await fillListing(session);
    await submitListing(session);
    item = listQueueItems(session).at(-1);
    newerDraft = { ...item.task.draft, forms: {} };
    await session.drafts.save(newerDraft);
  });

  test("stays after a restart", async () => {
    expect(listDrafts(await restartSession(session))).toEqual([newerDraft]);
  });

  test("is not overwritten by editing the queued save", async () => {
    await expect(restoreDraft(session, item, item.task.draft)).rejects.toMatchObject({
      code: "newer_draft",
    });
    expect(listDrafts(session)).toEqual([newerDraft]);
  });
});

test("a task queued after a restart stays behind the older ones", async () => {
  await queueTrip(session, "booking-1");
  session = await restartSession(session);
  await queueTrip(session, "booking-2");
  const bookingIds = listQueueItems(await restartSession(session)).map(
    ({ task }) => task.input.bookingId,
  );
  expect(bookingIds).toEqual([...Array(3).fill("booking-1"), ...Array(3).fill("booking-2")]);
});

test("acknowledged trip actions outlive a restart, until they are cleared", async () => {
  await queueTrip(session);
  setConnected(true);
  await advanceTime();
  session = await restartSession(session);
  expect(session.queue.store.getState().acknowledgedItems).toHaveLength(3);
  session.queue.clearAcknowledged();
  session = await restartSession(session);
  expect(session.queue.store.getState().acknowledgedItems).toEqual([]);
});
