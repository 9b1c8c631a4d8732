import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/constants/time";
import { createAcceptedBooking } from "@/dev/seed/bookings";
import { sendDocument } from "@/dev/seed/listings";
import { getOutcome } from "../support/outcomes";
import {
  decideLatestVersion,
  recordTripAction,
  REVOCATION,
  setUpBookableVehicle,
  setUpBooking,
} from "../support/scenarios";
import { shareScenario } from "../support/shared-scenario";
import { START_TIME } from "../support/test-server";

let server, partner, vehicleId;

shareScenario(async () => {
  ({ server, partner, vehicleId } = await setUpBookableVehicle());
  return server;
});

/** Accepts a booking, and returns a function that records an action and resolves to the booking. */
async function createTripRecorder(trip) {
  const bookingId = await createAcceptedBooking(server, partner, vehicleId, trip);
  return async (type, overrides) => {
    await recordTripAction({ server, bookingId }, partner, type, overrides);
    return server.getRecord("bookings", bookingId);
  };
}

test("a trip goes from started through completed to paid", async () => {
  const recordAction = await createTripRecorder();
  expect(await recordAction("start")).toMatchObject({ status: "started", phase: "ongoing" });
  expect(await recordAction("end")).toMatchObject({ status: "completed", paymentStatus: "unpaid" });
  expect(await recordAction("payment", { method: "upi" })).toMatchObject({
    paymentStatus: "paid",
    paymentMethod: "upi",
    conflicts: [],
  });
});

describe("the bill", () => {
  test("of a 2-day, 400 km round trip at ₹12 with ₹800 of charges is ₹6,800", async () => {
    const recordAction = await createTripRecorder({
      service: "round_trip",
      days: 2,
      quotedKm: 400,
    });
    await recordAction("start");
    const booking = await recordAction("end", { odoEnd: 1400, tolls: 300, interstateTax: 500 });
    expect(booking.finalAmount).toBe(6800);
    expect(booking.billLines.map(({ amount }) => amount)).toEqual([6000, 300, 500]);
  });

  test("uses the rates of the quote, not later ones", async () => {
    const recordAction = await createTripRecorder();
    await partner.call("saveOffer", {
      vehicleId,
      rates: { type: "one_way", perKmRate: 16, minKm: 130 },
    });
    await recordAction("start");
    expect((await recordAction("end")).finalAmount).toBe(150 * 14);
  });

  test.each([
    ["startAt, after an early Start", 0, 9 * HOUR_MS, 1800],
    ["a late Start", 2 * HOUR_MS, 8 * HOUR_MS, 1800],
    ["Start, rounding a part hour up", HOUR_MS, 8 * HOUR_MS + MINUTE_MS, 1950],
  ])("counts hours from %s", async (_, startDelayMs, durationMs, expected) => {
    const recordAction = await createTripRecorder({ service: "hourly", quotedKm: 80 });
    server.advanceClock(startDelayMs);
    await recordAction("start");
    server.advanceClock(durationMs);
    expect((await recordAction("end", { odoEnd: 1080 })).finalAmount).toBe(expected);
  });

  test("counts hours to the tap, not to its arrival", async () => {
    const recordAction = await createTripRecorder({ service: "hourly" });
    await recordAction("start");
    server.advanceClock(DAY_MS);
    expect((await recordAction("end", { tappedAt: START_TIME + 5 * HOUR_MS })).billedMinutes).toBe(
      240,
    );
  });

  test("uses the corrected reading and hours, and keeps the first reading", async () => {
    const recordAction = await createTripRecorder({ service: "hourly" });
    await recordAction("start", { odoStart: 100 });
    expect(await recordAction("end", { odoEnd: 1080, correctedMinutes: 600 })).toMatchObject({
      firstOdoStart: 100,
      odoStart: 1000,
      finalAmount: 2100,
    });
  });
});

describe("Start", () => {
  test.each([
    [2 * HOUR_MS, "ok"],
    [2 * HOUR_MS + 1, "start_too_early"],
  ])("%d ms before startAt gives %s", async (leadMs, expected) => {
    const recordAction = await createTripRecorder({ startAt: START_TIME + leadMs });
    expect(await getOutcome(recordAction("start"))).toBe(expected);
  });

  test("from a phone whose clock is a day ahead is judged by the server's time", async () => {
    const tomorrow = START_TIME + DAY_MS;
    const recordAction = await createTripRecorder({ startAt: tomorrow });
    expect(await getOutcome(recordAction("start", { tappedAt: tomorrow }))).toBe("start_too_early");
  });

  test("is refused after the window ends", async () => {
    const recordAction = await createTripRecorder();
    server.advanceClock(DAY_MS);
    expect(await getOutcome(recordAction("start"))).toBe("start_too_late");
  });

  test("is refused for a fleet's booking with no driver, even offline", async () => {
    const scenario = await setUpBooking({ type: "fleet" });
    const call = recordTripAction(scenario, scenario.partner, "start", { wasOffline: true });
    expect(await getOutcome(call)).toBe("driver_unassigned");
  });

  test.each([
    ["2027-03-01", "ok"],
    ["2027-03-02", "vehicle_not_verified"],
  ])(
    "of a suspended vehicle with a renewal from %s in review gives %s",
    async (validFrom, expected) => {
      const recordAction = await createTripRecorder();
      await decideLatestVersion(server, vehicleId, "insurance", REVOCATION);
      await sendDocument(server, partner, vehicleId, "insurance", { validFrom });
      expect(await getOutcome(recordAction("start"))).toBe(expected);
    },
  );
});

test("a suspension blocks neither End nor Payment", async () => {
  const recordAction = await createTripRecorder();
  await recordAction("start");
  await decideLatestVersion(server, vehicleId, "insurance", REVOCATION);
  await recordAction("end");
  expect(await recordAction("payment")).toMatchObject({ paymentStatus: "paid", conflicts: [] });
});

test("an end reading below the start reading is refused", async () => {
  const recordAction = await createTripRecorder();
  await recordAction("start");
  await expect(recordAction("end", { odoEnd: 999 })).rejects.toMatchObject({
    params: { field: "action.odoEnd" },
  });
});

test.each(["end", "payment"])("%s is refused before the step that precedes it", async (type) => {
  const recordAction = await createTripRecorder();
  expect(await getOutcome(recordAction(type))).toBe("booking_changed");
});

test("a started trip cannot be cancelled by the customer", async () => {
  const recordAction = await createTripRecorder();
  const { id: bookingId } = await recordAction("start");
  const call = server.callAsStaff("cancelBookingRequest", { bookingId, reason: "Plans changed." });
  expect(await getOutcome(call)).toBe("booking_changed");
});
