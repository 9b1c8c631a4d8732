import { restoreDraft } from "@/services/queue/unsent-work";
import { storage } from "../fakes/async-storage";
import { server } from "../fakes/functions-server";
import { setConnected } from "../fakes/network";
import {
  advanceTime,
  DRAFT,
  fillListing,
  listCallNames,
  listDrafts,
  listQueueItems,
  queueTrip,
  restartSession,
  startSession,
  submitListing,
} from "../support/session";

const DAMAGED_KEY = "peela/partner-1/queue/damaged";

let session;

beforeEach(async () => {
  setConnected(false);
  session = await startSession();
});

describe("with full storage", () => {
  test("a draft stays in memory and is reported as unwritten", async () => {
    storage.isFull = true;
    await session.drafts.save(DRAFT);
    expect(session.drafts.store.getState()).toMatchObject({
      drafts: { [DRAFT.id]: DRAFT },
      hasWriteFailed: true,
    });
  });

  test.each([
    ["it is written", false, (drafts) => drafts.save(DRAFT)],
    ["it is removed", false, (drafts) => drafts.remove(DRAFT.id)],
    ["another draft is written", true, (drafts) => drafts.save({ ...DRAFT, id: "other" })],
  ])("after a draft fails and then %s, hasWriteFailed is %s", async (_, expected, changeDrafts) => {
    storage.isFull = true;
    await session.drafts.save(DRAFT);
    storage.isFull = false;
    await changeDrafts(session.drafts);
    expect(session.drafts.store.getState().hasWriteFailed).toBe(expected);
  });

  test("a save fails by name and keeps its draft", async () => {
    await fillListing(session);
    storage.isFull = true;
    await expect(submitListing(session)).rejects.toMatchObject({ code: "storage_full" });
    expect(listDrafts(session)).toHaveLength(1);
    expect(listQueueItems(session).map(({ task }) => task.name)).not.toContain("saveVehicle");
  });

  test("reopening a queued save fails and leaves it only in the queue", async () => {
    await fillListing(session);
    await submitListing(session);
    const item = listQueueItems(session).at(-1);
    storage.isFull = true;
    await expect(restoreDraft(session, item, item.task.draft)).rejects.toMatchObject({
      code: "storage_full",
    });
    expect(listDrafts(session)).toEqual([]);
    expect(listQueueItems(session)).toContain(item);
  });

  test("what is already queued is still sent", async () => {
    await queueTrip(session);
    storage.isFull = true;
    setConnected(true);
    await advanceTime();
    expect(listCallNames(server.appliedCalls)).toEqual(["start", "end", "payment"]);
  });
});

describe("with damaged storage", () => {
  const item = { id: "damaged", sequence: 0, status: "waiting", error: null };
  const task = { name: "saveVehicle", input: {}, draft: DRAFT };

  test.each([
    ["truncated JSON", '{"version":1,"value":{"id"'],
    ["null", "null"],
    ["a later format", JSON.stringify({ version: 99, value: { ...item, task } })],
    [
      "an empty draft",
      JSON.stringify({ version: 1, value: { ...item, task: { ...task, draft: {} } } }),
    ],
  ])("an entry with %s is kept and reported, and the others load", async (_, text) => {
    await queueTrip(session);
    storage.entries[DAMAGED_KEY] = text;
    session = await restartSession(session);
    expect(listQueueItems(session)).toHaveLength(3);
    expect(session.queue.store.getState().unreadableIds).toEqual(["damaged"]);
    expect(storage.entries[DAMAGED_KEY]).toBe(text);
  });

  test("a row that the database cannot read is reported, and the others load", async () => {
    await queueTrip(session);
    storage.entries[DAMAGED_KEY] = "";
    storage.unreadableKeys = [DAMAGED_KEY];
    session = await restartSession(session);
    expect(listQueueItems(session)).toHaveLength(3);
    expect(session.queue.store.getState().unreadableIds).toEqual(["damaged"]);
  });

  test("the app starts and reaches the server although the database does not open", async () => {
    storage.isCorrupt = true;
    setConnected(true);
    session = await restartSession(session);
    await session.callFunction("syncAccount", {});
    expect(listCallNames(server.requests)).toEqual(["syncAccount"]);
  });

  test("a damaged saved list is removed", async () => {
    storage.entries["peela/partner-1/lists/damaged"] = "{";
    await restartSession(session);
    await advanceTime();
    expect(Object.keys(storage.entries)).toEqual(["peela/device/preferences/current"]);
  });
});
