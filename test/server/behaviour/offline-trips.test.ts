import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/constants/time";
import { createAcceptedBooking, addConfirmedDriver, addDriver } from "@/dev/seed/bookings";
import { createPhone } from "../../support/identifiers";
import { getOutcome } from "../support/outcomes";
import {
  callWithRequestId,
  decideLatestVersion,
  recordTripAction,
  REVOCATION,
  setUpAssignedBooking,
} from "../support/scenarios";
import { shareScenario } from "../support/shared-scenario";
import { START_TIME } from "../support/test-server";

const OFFLINE_START = { tappedAt: START_TIME, wasOffline: true };

let scenario, server, partner, driver, secondDriver, vehicleId, bookingId, getBooking;

shareScenario(async () => {
  scenario = await setUpAssignedBooking();
  ({ server, partner, driver, vehicleId, bookingId, getBooking } = scenario);
  secondDriver = await addConfirmedDriver(server, partner, createPhone());
  server.advanceClock(10 * MINUTE_MS);
  return server;
});

/** Sends, a day late, the three actions of a trip that `driver` began at `START_TIME`. */
async function syncOfflineTrip() {
  server.advanceClock(DAY_MS);
  await server.runJob("expireRequests");
  const tappedAt = START_TIME + 4 * HOUR_MS;
  await recordTripAction(scenario, driver, "start", OFFLINE_START);
  await recordTripAction(scenario, driver, "end", { tappedAt });
  await recordTripAction(scenario, driver, "payment", { tappedAt });
}

function cancelBooking() {
  return server.callAsStaff("cancelBookingRequest", { bookingId, reason: "Plans changed." });
}

function reassignBooking() {
  return callWithRequestId(partner, "assignDriver", { bookingId, driverId: secondDriver.id });
}

function removeDriver() {
  return partner.call("removeDriver", { driverId: driver.id });
}

test("a trip that arrives after its window is recorded without a flag", async () => {
  await syncOfflineTrip();
  expect(await getBooking()).toMatchObject({
    startedAt: START_TIME,
    paymentStatus: "paid",
    conflicts: [],
  });
  expect((await server.callAsStaff("listFlaggedTrips", {})).items).toEqual([]);
});

test.each([
  ["booking_cancelled", cancelBooking],
  ["driver_reassigned", reassignBooking],
  ["driver_unassigned", removeDriver],
  ["vehicle_not_verified", () => decideLatestVersion(server, vehicleId, "permit", REVOCATION)],
])(
  "a trip that conflicts by %s is recorded, and flagged to the owner and staff",
  async (conflict, causeConflict) => {
    await causeConflict();
    await syncOfflineTrip();

    expect((await server.callAsStaff("listFlaggedTrips", {})).items).toMatchObject([
      {
        status: "completed",
        driverId: driver.id,
        finalAmount: 2100,
        paymentStatus: "paid",
        conflicts: [conflict],
      },
    ]);
    expect(await server.listNotifications(partner, "trip_flagged")).toHaveLength(1);
  },
);

test("a trip is recorded after its vehicle was deleted", async () => {
  await cancelBooking();
  await partner.call("deleteVehicle", { vehicleId });
  await syncOfflineTrip();
  expect((await getBooking()).paymentStatus).toBe("paid");
});

test("a trip is recorded after its removed driver was invited again", async () => {
  await removeDriver();
  await addDriver(server, partner, { name: "A", phone: driver.phone });
  await syncOfflineTrip();
  expect((await getBooking()).paymentStatus).toBe("paid");
});

describe("a driver who is removed after a trip that the owner started", () => {
  beforeEach(async () => {
    await recordTripAction(scenario, partner, "start");
    await recordTripAction(scenario, driver, "end");
    server.advanceClock(HOUR_MS);
    await removeDriver();
  });

  test("can report a Payment tapped before the removal", async () => {
    await recordTripAction(scenario, driver, "payment", { tappedAt: server.getNow() - MINUTE_MS });
    expect((await getBooking()).paymentStatus).toBe("paid");
  });

  test("cannot report a Payment tapped after the removal", async () => {
    expect(await getOutcome(recordTripAction(scenario, driver, "payment"))).toBe("not_found");
  });
});

test("the replacement driver is told when the first driver's Start takes the trip back", async () => {
  await reassignBooking();
  await recordTripAction(scenario, driver, "start", OFFLINE_START);
  expect(await server.listNotifications(secondDriver, "trip_unassigned")).toHaveLength(1);
});

test.each([
  ["booking_cancelled", cancelBooking],
  ["driver_reassigned", reassignBooking],
])("a live Start is refused with %s", async (expected, causeConflict) => {
  await causeConflict();
  expect(await getOutcome(recordTripAction(scenario, driver, "start"))).toBe(expected);
});

test("a removed driver cannot report a Start from after the removal", async () => {
  await removeDriver();
  server.advanceClock(MINUTE_MS);
  expect(await getOutcome(recordTripAction(scenario, driver, "start", { wasOffline: true }))).toBe(
    "not_found",
  );
});

test("a removed driver cannot take next week's booking with a backdated Start", async () => {
  const laterId = await createAcceptedBooking(server, partner, vehicleId, {
    startAt: START_TIME + 7 * DAY_MS,
  });
  await callWithRequestId(partner, "assignDriver", { bookingId: laterId, driverId: driver.id });
  await removeDriver();
  const call = recordTripAction({ server, bookingId: laterId }, driver, "start", OFFLINE_START);
  expect(await getOutcome(call)).toBe("not_found");
});

test("when two drivers drove one booking, the second trip is kept beside the first", async () => {
  await reassignBooking();
  await recordTripAction(scenario, secondDriver, "start", { odoStart: 5000 });
  await syncOfflineTrip();
  expect(await getBooking()).toMatchObject({
    status: "started",
    driverId: secondDriver.id,
    conflicts: ["recorded_twice"],
    duplicateActions: ["start", "end", "payment"].map((type) => ({ type, accountId: driver.id })),
  });
});

test.each([
  [{}, []],
  [{ odoEnd: 1200 }, ["recorded_twice"]],
  [{ correctedMinutes: 600 }, ["recorded_twice"]],
])(
  "a second End that differs by %j keeps the bill and has the conflicts %j",
  async (overrides, conflicts) => {
    await recordTripAction(scenario, driver, "start");
    await recordTripAction(scenario, driver, "end");
    await recordTripAction(scenario, partner, "end", overrides);
    expect(await getBooking()).toMatchObject({ finalAmount: 2100, conflicts });
  },
);

test("a replaced driver cannot take over a future booking", async () => {
  const futureId = await createAcceptedBooking(server, partner, vehicleId, {
    startAt: START_TIME + 7 * DAY_MS,
  });
  for (const { id: driverId } of [driver, secondDriver]) {
    await callWithRequestId(partner, "assignDriver", { bookingId: futureId, driverId });
  }
  const start = recordTripAction({ server, bookingId: futureId }, driver, "start", OFFLINE_START);
  expect(await getOutcome(start)).toBe("not_found");
});
