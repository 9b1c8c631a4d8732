import { MINUTE_MS } from "@/constants/time";
import { selectVehicles } from "@/services/live/queries";
import { stopSession } from "@/services/session";
import { storage } from "../fakes/async-storage";
import { failListeners, firestore, setReachable, setRecords } from "../fakes/firestore";
import { PARTNER_ID } from "../support/records";
import { advanceTime, restartSession, startSession } from "../support/session";

const VEHICLES = Array.from({ length: 70 }, (_, index) => ({
  id: `vehicle-${index}`,
  partnerId: PARTNER_ID,
  sortKey: index,
}));

let session;

beforeEach(async () => {
  setRecords("vehicles", VEHICLES);
  session = await startSession();
});

async function openList(pageCount = 1) {
  const list = session.liveLists.get(selectVehicles(PARTNER_ID));
  const unsubscribe = list.subscribe(() => {});
  await advanceTime();
  for (let pageIndex = 1; pageIndex < pageCount; pageIndex += 1) {
    list.loadMore();
    await advanceTime();
  }
  return { ...list, unsubscribe };
}

describe("a paged list", () => {
  test("loads 20 records at first", async () => {
    expect((await openList()).getState()).toEqual({
      items: VEHICLES.slice(0, 20),
      hasMore: true,
      connection: "live",
    });
  });

  test("reads each record once on the way to its end", async () => {
    expect((await openList(4)).getState()).toMatchObject({ items: VEHICLES, hasMore: false });
    expect(firestore.readCount).toBe(70);
  });

  test("ignores loadMore while a page is loading", async () => {
    const list = await openList();
    list.loadMore();
    list.loadMore();
    expect(firestore.listeners.size).toBe(2);
  });

  test.each([
    ["an insertion", [{ ...VEHICLES[0], id: "new", sortKey: -1 }, ...VEHICLES]],
    ["a deletion", VEHICLES.slice(1)],
    ["a move between pages", [{ ...VEHICLES[45], sortKey: -1 }, ...VEHICLES.toSpliced(45, 1)]],
    ["shrinking to one page", VEHICLES.slice(0, 5)],
  ])("has no gap or repeat after %s", async (_, vehicles) => {
    const list = await openList(3);
    setRecords("vehicles", vehicles);
    await advanceTime();
    expect(list.getState().items).toEqual(vehicles.slice(0, 60));
  });

  test("shares its listeners until the last subscriber leaves", async () => {
    const [first, second] = [await openList(2), await openList()];
    first.unsubscribe();
    expect(firestore.listeners.size).toBe(2);
    second.unsubscribe();
    expect(firestore.listeners.size).toBe(0);
  });

  test("keeps its items after a listener error, and recovers on restart", async () => {
    const list = await openList();
    failListeners();
    expect(list.getState()).toMatchObject({ items: VEHICLES.slice(0, 20), connection: "failed" });
    list.restart();
    await advanceTime();
    expect(list.getState().connection).toBe("live");
  });

  test("listens again by itself a minute after a listener error", async () => {
    const list = await openList();
    failListeners();
    await advanceTime(MINUTE_MS);
    expect(list.getState().connection).toBe("live");
  });

  test("does not listen again after an error once its last subscriber has left", async () => {
    const list = await openList();
    failListeners();
    list.unsubscribe();
    await advanceTime(MINUTE_MS);
    expect(firestore.listeners.size).toBe(0);
  });
});

describe("a saved list", () => {
  async function reopenOffline() {
    session = await restartSession(session);
    setReachable(false);
    return (await openList()).getState();
  }

  test("is not replaced by a snapshot from the cache, on screen or in storage", async () => {
    await openList();
    await reopenOffline();
    expect(await reopenOffline()).toMatchObject({
      items: VEHICLES.slice(0, 20),
      connection: "unreachable",
    });
  });

  test("is replaced by an empty snapshot from the server", async () => {
    await openList();
    setRecords("vehicles", []);
    expect((await reopenOffline()).items).toEqual([]);
  });

  test("is not changed by a snapshot that arrives after sign-out", async () => {
    await openList();
    stopSession(session);
    setRecords("vehicles", []);
    expect((await reopenOffline()).items).toHaveLength(20);
  });

  test("holds at most 60 items", async () => {
    await openList(4);
    expect((await reopenOffline()).items).toEqual(VEHICLES.slice(0, 60));
  });

  test("is evicted, oldest first, once all lists exceed 1.5 million characters", async () => {
    for (const key of ["a", "b", "c", "a", "d"])
      session.savedLists.set(key, "vehicles", [{ id: "x".repeat(400_000) }]);
    await advanceTime();
    const listKeys = Object.keys(storage.entries).filter((key) => key.includes("/lists/"));
    expect(listKeys.map((key) => key.at(-1)).sort()).toEqual(["a", "c", "d"]);
  });

  test("yields the newest copy of a record", () => {
    session.savedLists.set("older", "vehicles", [{ id: "vehicle-1", revision: 1 }]);
    session.savedLists.set("newer", "vehicles", [{ id: "vehicle-1", revision: 2 }]);
    expect(session.savedLists.findRecord("vehicles", "vehicle-1").revision).toBe(2);
  });
});
