import { HOUR_MS, MINUTE_MS } from "@/constants/time";
import { discardItem, restoreDraft } from "@/services/queue/unsent-work";
import {
  dropConnection,
  failWithStatus,
  listRequests,
  refuseCall,
  server,
} from "../fakes/functions-server";
import { setConnected } from "../fakes/network";
import { NOW } from "../support/records";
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
  takePhoto,
} from "../support/session";

const TRIP_CALLS = ["start", "end", "payment"];

let session;

beforeEach(async () => {
  setConnected(false);
  session = await startSession();
});

async function queueListing() {
  await fillListing(session);
  await submitListing(session);
}

async function reconnect(durationMs = MINUTE_MS) {
  setConnected(true);
  await advanceTime(durationMs);
}

function dropReply(handle) {
  handle();
  dropConnection();
}

test("nothing is sent while offline", async () => {
  await queueTrip(session);
  await advanceTime(MINUTE_MS);
  expect(server.requests).toEqual([]);
});

test("a listing is saved once, after all of its files", async () => {
  await queueListing();
  await reconnect();
  expect(listCallNames(server.requests)).toEqual([
    ...Array(5).fill("uploadFileChunk"),
    "saveVehicle",
  ]);
});

describe.each([
  ["request", dropConnection],
  ["reply", dropReply],
])("after a dropped %s", (_, injectFault) => {
  function failRequest(requestNumber) {
    server.intercept = (_request, handle) =>
      server.requests.length === requestNumber ? injectFault(handle) : handle();
  }

  test.each([1, 2, 3])("at step %d, a trip takes effect once and in order", async (step) => {
    failRequest(step);
    await queueTrip(session);
    await reconnect();
    expect(server.requests).toHaveLength(4);
    expect(listCallNames(server.appliedCalls)).toEqual(TRIP_CALLS);
    expect(listQueueItems(session)).toEqual([]);
  });

  test.each([1, 2, 3, 4, 5, 6])("at step %d, a listing takes effect once", async (step) => {
    failRequest(step);
    await queueListing();
    await reconnect();
    expect(server.requests.length).toBeGreaterThan(6);
    expect(listCallNames(server.appliedCalls)).toEqual(["saveVehicle"]);
    expect(listQueueItems(session)).toEqual([]);
  });
});

describe("retries", () => {
  test.each([
    ["a captive portal's page", () => ({ status: 200, data: "<html>Log in to Wi-Fi</html>" })],
    ["a proxy's error page", () => failWithStatus(502, "Bad Gateway")],
    ["a crashed function", () => failWithStatus(500, { error: { status: "INTERNAL" } })],
  ])("%s counts as neither success nor refusal", async (_, intercept) => {
    server.intercept = intercept;
    await queueTrip(session);
    await reconnect();
    expect(listQueueItems(session).map(({ status }) => status)).toEqual([
      "attempted",
      "waiting",
      "waiting",
    ]);
  });

  test("the delay doubles from 1 second to at most 30", async () => {
    const attemptSeconds = [];
    server.intercept = () => {
      attemptSeconds.push((Date.now() - NOW) / 1000);
      dropConnection();
    };
    await queueTrip(session);
    await reconnect(2 * MINUTE_MS);
    expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
  });

  test("a failing trip does not delay another", async () => {
    server.intercept = ({ input }, handle) =>
      input.bookingId === "booking-1" ? dropConnection() : handle();
    await queueTrip(session, "booking-1");
    await queueTrip(session, "booking-2");
    await reconnect(0);
    expect(listCallNames(server.appliedCalls)).toEqual(TRIP_CALLS);
  });

  test("uploads that hang do not delay a trip", async () => {
    server.intercept = ({ name }, handle) =>
      name === "uploadFileChunk" ? new Promise(() => {}) : handle();
    await queueListing();
    await queueTrip(session);
    await reconnect(0);
    expect(listCallNames(server.appliedCalls)).toEqual(TRIP_CALLS);
  });

  test("files that the server erased are uploaded again for the save", async () => {
    await fillListing(session);
    await reconnect();
    server.files = {};
    await submitListing(session);
    await advanceTime();
    expect(listCallNames(server.appliedCalls)).toEqual(["saveVehicle"]);
  });
});

describe("past the upload quota", () => {
  beforeEach(async () => {
    const retryAt = NOW + HOUR_MS;
    server.intercept = (_request, handle) =>
      Date.now() < retryAt ? refuseCall("upload_quota_exceeded", { retryAt }) : handle();
    await takePhoto(session, "rc");
    await reconnect(HOUR_MS - 1);
  });

  test("an upload waits and carries the reason", () => {
    expect(server.requests).toHaveLength(1);
    expect(listQueueItems(session)).toMatchObject([{ error: { code: "upload_quota_exceeded" } }]);
  });

  test("a change of signal quality does not end the wait", async () => {
    await reconnect(0);
    expect(server.requests).toHaveLength(1);
  });

  test("the upload is sent when the quota resets", async () => {
    await advanceTime(1);
    expect(Object.keys(server.files)).toHaveLength(1);
  });
});

describe("a refused call", () => {
  beforeEach(() => {
    server.intercept = ({ name }, handle) =>
      ["uploadFileChunk", "deleteFile"].includes(name)
        ? handle()
        : refuseCall("stale_revision", { revision: 3 });
  });

  test("keeps its reason across a restart and is not sent again", async () => {
    await queueListing();
    await reconnect();
    session = await restartSession(session);
    await advanceTime(MINUTE_MS);
    expect(listQueueItems(session)).toMatchObject([
      { status: "refused", error: { code: "stale_revision" } },
    ]);
    expect(listRequests("saveVehicle")).toHaveLength(1);
  });

  test("becomes a draft again, with its input and the server's revision", async () => {
    await queueListing();
    await reconnect();
    const [item] = listQueueItems(session);
    await restoreDraft(session, item, item.task.draft);
    session = await restartSession(session);
    expect(listDrafts(session)).toMatchObject([
      { forms: DRAFT.forms, fileKeys: item.task.draft.fileKeys, subject: { baseRevision: 3 } },
    ]);
    expect(listQueueItems(session)).toEqual([]);
  });

  test("is discarded together with its files", async () => {
    await queueListing();
    await reconnect();
    await discardItem(session, listQueueItems(session)[0]);
    await advanceTime();
    expect(await session.localFiles.list()).toEqual([]);
    expect(server.files).toEqual({});
  });

  test("is discarded together with the trip's later actions, which are never sent", async () => {
    await queueTrip(session);
    await reconnect();
    await discardItem(session, listQueueItems(session)[0]);
    await advanceTime();
    expect(listQueueItems(session)).toEqual([]);
    expect(listCallNames(server.requests)).toEqual(["start"]);
  });
});

test("a call that starts while it is being reopened does not also become a draft", async () => {
  await fillListing(session);
  await reconnect();
  setConnected(false);
  await submitListing(session);
  const [item] = listQueueItems(session);

  const restoration = restoreDraft(session, item, item.task.draft);
  setConnected(true);

  await expect(restoration).rejects.toThrow("already being sent");
  expect(listDrafts(session)).toEqual([]);
});

test.each([
  ["aadhaar", 0],
  ["licence", 1],
])("a sent %s leaves %d of its pages on the device", async (kind, expectedCount) => {
  await takePhoto(session, kind);
  const [draft] = listDrafts(session);
  const input = {
    ownerId: session.accountId,
    document: { id: "version-1", kind, pageKeys: draft.fileKeys[kind] },
  };
  await session.queue.add({ name: "submitDocument", input, draft });
  await reconnect();
  expect(await session.localFiles.list()).toHaveLength(expectedCount);
});
