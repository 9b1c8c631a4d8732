import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/constants/time";
import { createAcceptedBooking, enableServices, requestBooking } from "@/dev/seed/bookings";
import { addVerifiedVehicle } from "@/dev/seed/listings";
import { createList, getOutcome } from "../support/outcomes";
import {
  callWithRequestId,
  setUpAssignedBooking,
  setUpBookableVehicle,
  setUpBooking,
} from "../support/scenarios";
import { shareScenario } from "../support/shared-scenario";
import { START_TIME } from "../support/test-server";

const PICKUP_TIME = START_TIME + HOUR_MS;

describe("a solo partner's vehicle", () => {
  let server, partner, vehicleId;

  shareScenario(async () => {
    ({ server, partner, vehicleId } = await setUpBookableVehicle());
    return server;
  });

  function getBooking(bookingId) {
    return server.getRecord("bookings", bookingId);
  }

  function acceptBooking(bookingId) {
    return callWithRequestId(partner, "acceptBooking", { bookingId });
  }

  test.each([
    [{ service: "one_way", quotedKm: 200 }, 2800, 5],
    [{ service: "one_way", quotedKm: 20 }, 1820, 2],
    [{ service: "round_trip", quotedKm: 400, days: 2 }, 6000, 48],
    [{ service: "hourly", quotedKm: 60 }, 1800, 8],
    [{ service: "hourly", quotedKm: 90, endAt: PICKUP_TIME + 9.5 * HOUR_MS }, 2230, 9.5],
  ])("quotes %j at ₹%d for a window of %d hours", async (trip, quotedFare, windowHours) => {
    expect(await getBooking(await requestBooking(server, vehicleId, trip))).toMatchObject({
      status: "requested",
      quotedFare,
      windowEndAt: PICKUP_TIME + windowHours * HOUR_MS,
      respondBy: START_TIME + 15 * MINUTE_MS,
    });
  });

  test.each([
    ["startAt", { startAt: START_TIME - 1 }],
    ["endAt", { endAt: PICKUP_TIME }],
    ["days", { days: 91 }],
    ["quotedKm", { quotedKm: 50_001 }],
    ["maskedPhone", { maskedPhone: "*123#" }],
    ["pickup.lat", { pickup: { lat: 91, lng: 77, address: "A" } }],
  ])("refuses a request with an invalid %s", async (field, trip) => {
    await expect(requestBooking(server, vehicleId, trip)).rejects.toMatchObject({
      code: "invalid_input",
      params: { field },
    });
  });

  test("has its owner told of a request by alert and SMS", async () => {
    const bookingId = await requestBooking(server, vehicleId);
    expect(await server.listNotifications(partner, "request_received")).toMatchObject([
      { refId: bookingId, isAlert: true },
    ]);
    expect(await server.flushSms("request")).toMatchObject([
      { phone: partner.phone, variables: ["KA 01 AB 1234", "1 Mar, 11:00 am"] },
    ]);
  });

  test("is assigned to its owner on accept, with the owner's UPI ID", async () => {
    await server.mergeRecord("partners", partner.id, { upiId: "sample@bank" });
    expect(await getBooking(await createAcceptedBooking(server, partner, vehicleId))).toMatchObject(
      { status: "assigned", phase: "upcoming", driverId: partner.id, upiId: "sample@bank" },
    );
  });

  test.each([
    [15 * MINUTE_MS - 1, "ok"],
    [15 * MINUTE_MS, "request_expired"],
  ])("answers an accept after %d ms with %s, without the job", async (delayMs, expected) => {
    const bookingId = await requestBooking(server, vehicleId);
    server.advanceClock(delayMs);
    expect(await getOutcome(acceptBooking(bookingId))).toBe(expected);
  });

  test("has an unanswered request expired by the job", async () => {
    const bookingId = await requestBooking(server, vehicleId);
    server.advanceClock(15 * MINUTE_MS);
    await server.runJob("expireRequests");
    expect(await getBooking(bookingId)).toMatchObject({
      status: "expired",
      phase: "past",
      phaseEndsAt: null,
    });
  });

  test("keeps a decline's reason, and cannot accept afterwards", async () => {
    const bookingId = await requestBooking(server, vehicleId);
    await callWithRequestId(partner, "declineBooking", { bookingId, reason: "In service." });
    expect(await getOutcome(acceptBooking(bookingId))).toBe("booking_changed");
    expect(await getBooking(bookingId)).toMatchObject({
      status: "declined",
      reason: "In service.",
    });
  });

  test.each([
    [0, "invalid_input"],
    [2000, "ok"],
    [2001, "invalid_input"],
  ])("answers a decline whose reason has %d characters with %s", async (length, expected) => {
    const input = {
      bookingId: await requestBooking(server, vehicleId),
      reason: "क".repeat(length),
    };
    expect(await getOutcome(callWithRequestId(partner, "declineBooking", input))).toBe(expected);
  });

  test("can accept a request made before the service was switched off", async () => {
    const bookingId = await requestBooking(server, vehicleId);
    await server.mergeRecord("serviceOffers", `${vehicleId}_one_way`, { enabled: false });
    expect(await getOutcome(acceptBooking(bookingId))).toBe("ok");
  });

  test("cannot accept a request that the customer cancelled", async () => {
    const bookingId = await requestBooking(server, vehicleId);
    await server.callAsStaff("cancelBookingRequest", { bookingId, reason: "Plans changed." });
    expect(await getOutcome(acceptBooking(bookingId))).toBe("booking_cancelled");
  });

  test.each([
    [0, "ok"],
    [1, "vehicle_busy"],
  ])("answers an accept that overlaps by %d ms with %s", async (overlapMs, expected) => {
    const endAt = PICKUP_TIME + 4 * HOUR_MS;
    const laterId = await requestBooking(server, vehicleId, { startAt: endAt - overlapMs });
    await createAcceptedBooking(server, partner, vehicleId, { endAt });
    expect(await getOutcome(acceptBooking(laterId))).toBe(expected);
  });

  test("cannot be accepted while its owner drives another vehicle", async () => {
    const secondVehicleId = await addVerifiedVehicle(server, partner, { regNumber: "KA01AB0002" });
    await enableServices(server, partner, secondVehicleId);
    const bookingId = await requestBooking(server, vehicleId);
    await createAcceptedBooking(server, partner, secondVehicleId);
    expect(await getOutcome(acceptBooking(bookingId))).toBe("driver_busy");
  });

  test.each([
    [0, "ok"],
    [1, "cancel_too_late"],
  ])("answers a cancellation %d ms after startAt with %s", async (delayMs, expected) => {
    const bookingId = await createAcceptedBooking(server, partner, vehicleId);
    server.advanceClock(HOUR_MS + delayMs);
    const call = callWithRequestId(partner, "cancelBooking", { bookingId, reason: "Flat tyre." });
    expect(await getOutcome(call)).toBe(expected);
  });

  test("is no longer blocked by a booking whose window ended unstarted", async () => {
    const bookingId = await createAcceptedBooking(server, partner, vehicleId);
    server.advanceClock(DAY_MS);
    expect(await getOutcome(partner.call("deleteVehicle", { vehicleId }))).toBe("ok");
    await server.runJob("expireRequests");
    expect(await getBooking(bookingId)).toMatchObject({ status: "assigned", phase: "past" });
  });
});

test.each([
  [
    "insurance",
    "vehicle_not_verified",
    { documents: { insurance: { printedExpiryDate: "2027-03-01" } } },
  ],
  ["a solo partner's licence", "licence_not_valid", { licenceDays: 0 }],
  ["a fleet owner's licence", "ok", { licenceDays: 0, type: "fleet" }],
])("an accept just after %s lapses gives %s, without the job", async (_, expected, options) => {
  const { server, partner, vehicleId } = await setUpBookableVehicle(options);
  server.fixedNow = Date.parse("2027-03-01T23:59:00+05:30");
  const bookingId = await requestBooking(server, vehicleId);
  server.advanceClock(MINUTE_MS);
  expect(await getOutcome(callWithRequestId(partner, "acceptBooking", { bookingId }))).toBe(
    expected,
  );
});

test("a customer's cancellation reaches the owner and the driver by SMS", async () => {
  const { server, partner, driver, bookingId, getBooking } = await setUpAssignedBooking();
  await server.callAsStaff("cancelBookingRequest", { bookingId, reason: "Plans changed." });
  expect(await getBooking()).toMatchObject({ status: "cancelled", cancelledBy: "customer" });
  const phones = (await server.flushSms("cancellation")).map(({ phone }) => phone);
  expect(phones.sort()).toEqual([partner.phone, driver.phone].sort());
});

test("a vehicle with 1,000 open bookings gets no more requests", async () => {
  const { server, vehicleId, getBooking } = await setUpBooking();
  const { partnerId, phase } = await getBooking();
  const copies = createList(999, (index) => [
    `bookings/${index}`,
    { partnerId, vehicleId, phase, windowEndAt: 0 },
  ]);
  await server.importRecords(Object.fromEntries(copies));
  expect(
    await getOutcome(requestBooking(server, vehicleId, { startAt: PICKUP_TIME + DAY_MS })),
  ).toBe("booking_limit");
});
