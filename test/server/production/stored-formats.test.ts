import AsyncStorage from "@react-native-async-storage/async-storage";
import { DAY_MS } from "@/constants/time";
import { createAcceptedBooking } from "@/dev/seed/bookings";
import { parseVehicleDraft } from "@/domain/vehicle-draft";
import { getVehicleState } from "@/domain/vehicle-status";
import { loadQueue } from "@/services/queue/queue-store";
import { loadDrafts } from "@/services/storage/drafts";
import { loadPreferences } from "@/services/storage/preferences";
import { loadSavedLists } from "@/services/storage/saved-lists";
import { expectConsistentRecords } from "../support/consistency";
import { PLATE, recordTripAction } from "../support/scenarios";
import { TestServer } from "../support/test-server";
import fixture from "./format-1.json";

// The fixture is what the first release stored. If a test fails, add a migration and leave it as is.

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));

const { partnerId, vehicleId, bookingId } = fixture;

beforeAll(() => AsyncStorage.multiSet(Object.entries(fixture.asyncStorage)));

describe("the phone opens format-1", () => {
  test("preferences", async () => {
    expect((await loadPreferences()).getState()).toMatchObject({
      language: "hi",
      accountId: partnerId,
    });
  });

  test("drafts", async () => {
    const { drafts } = (await loadDrafts(partnerId)).store.getState();
    expect(parseVehicleDraft(drafts[vehicleId], "2027-03-01")).toMatchObject({
      details: { regNumber: PLATE },
      ac: false,
    });
  });

  test("saved lists", async () => {
    const vehicle = (await loadSavedLists(partnerId)).findRecord("vehicles", vehicleId);
    expect(getVehicleState(vehicle, "2027-03-01")).toMatchObject({
      status: "verified",
      validThrough: "2027-03-05",
    });
  });

  test("queue items", async () => {
    const { items } = (await loadQueue(partnerId)).store.getState();
    expect(items.map(({ task }) => task.name)).toEqual([
      "upload",
      "saveVehicle",
      "submitDocument",
      "recordTripAction",
    ]);
  });
});

describe("the server, on format-1 records,", () => {
  let server, partner;

  beforeEach(async () => {
    server = new TestServer();
    await server.importRecords(fixture.firestore);
    partner = await server.signIn("9000000010");
  });

  test("signs the number in to its account", () => {
    expect(partner.id).toBe(partnerId);
  });

  test("accepts the queued calls", async () => {
    for (const { task } of (await loadQueue(partnerId)).store.getState().items) {
      if (task.name !== "upload") await partner.call(task.name, task.input);
    }
    await recordTripAction({ server, bookingId }, partner, "end");

    expect(await server.getRecord("vehicles", vehicleId)).toMatchObject({
      ac: false,
      urgency: "in_review",
    });
    expect((await server.getRecord("bookings", bookingId)).finalAmount).toBe(2100);
    await expectConsistentRecords(server);
  });

  test("quotes a new booking from the stored fares", async () => {
    const id = await createAcceptedBooking(server, partner, vehicleId, {
      startAt: server.getNow() + DAY_MS,
    });
    expect((await server.getRecord("bookings", id)).quotedFare).toBe(2100);
  });

  test("runs the jobs", async () => {
    for (const dayCount of [0, 1, 4]) {
      server.advanceClock(dayCount * DAY_MS);
      await server.runAllJobs();
    }
    expect(server.sentSms.map(({ template }) => template)).toEqual([
      "request",
      "final_warning",
      "suspension",
    ]);
  });
});
