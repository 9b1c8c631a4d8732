import { EventEmitter, once } from "node:events";
import { DAY_MS, MINUTE_MS } from "@/constants/time";
import { addConfirmedDriver, createAcceptedBooking, requestBooking } from "@/dev/seed/bookings";
import { sendDocument } from "@/dev/seed/listings";
import { createPhone } from "../../support/identifiers";
import {
  callWithRequestId,
  decideDocument,
  decideLatestVersion,
  REJECTION,
  REVOCATION,
  setUpBookableVehicle,
} from "../support/scenarios";
import { shareScenario } from "../support/shared-scenario";
import { takeLoggedFailures } from "../support/test-server";

let server, partner, driver, vehicleId, getVehicle;

shareScenario(async () => {
  ({ server, partner, vehicleId, getVehicle } = await setUpBookableVehicle({ type: "fleet" }));
  driver = await addConfirmedDriver(server, partner, createPhone());
  return server;
});

async function rejectLicence() {
  const documentId = await sendDocument(server, partner, partner.id, "licence");
  await decideDocument(server, documentId, REJECTION);
  return documentId;
}

async function failNextSend() {
  server.ports.sms.send.mockRejectedValueOnce(new Error("status 503"));
  await server.runJob("retrySms");
  expect(takeLoggedFailures()).toHaveLength(1);
}

test("a failed send undoes nothing, and is delivered once by a later run", async () => {
  const documentId = await rejectLicence();
  await failNextSend();
  expect((await server.getRecord("documents", documentId)).status).toBe("rejected");

  server.advanceClock(MINUTE_MS);
  expect(await server.flushSms("rejection")).toMatchObject([{ phone: partner.phone }]);
  expect(await server.listRecords("smsOutbox")).toEqual([]);
});

test("the retry delay doubles from a minute up to an hour", async () => {
  await rejectLicence();
  for (const delayMinutes of [1, 2, 4, 8, 16, 32, 60, 60]) {
    await failNextSend();
    server.advanceClock(delayMinutes * MINUTE_MS - 1);
    expect(await server.flushSms("rejection")).toEqual([]);
    server.advanceClock(1);
  }
  expect(await server.flushSms("rejection")).toHaveLength(1);
});

test("a hanging send blocks neither a status nor other messages, and is not sent twice", async () => {
  const gateway = new EventEmitter();
  server.ports.sms.send.mockImplementationOnce(() => {
    gateway.emit("request");
    return once(gateway, "response");
  });
  await requestBooking(server, vehicleId);
  const hangingRun = server.runJob("retrySms");
  await once(gateway, "request");

  await decideLatestVersion(server, vehicleId, "permit", REVOCATION);
  await server.runJob("retrySms");
  expect((await getVehicle()).status).toBe("suspended");
  expect(server.sentSms.map(({ template }) => template).sort()).toEqual([
    "rejection",
    "suspension",
  ]);

  gateway.emit("response");
  await hangingRun;
  expect(await server.listRecords("smsOutbox")).toEqual([]);
});

test.each([
  ["request", 15 * MINUTE_MS, () => requestBooking(server, vehicleId)],
  ["rejection", 3 * DAY_MS, rejectLicence],
])("a %s message is dropped after %d ms", async (template, ageMs, causeMessage) => {
  await causeMessage();
  server.advanceClock(ageMs);
  expect(await server.flushSms(template)).toEqual([]);
  expect(await server.listRecords("smsOutbox")).toEqual([]);
});

describe("a booking's failed message", () => {
  function cancelBooking(bookingId) {
    return server.callAsStaff("cancelBookingRequest", { bookingId, reason: "Plans changed." });
  }

  function assignDriver(bookingId, { id: driverId }) {
    return callWithRequestId(partner, "assignDriver", { bookingId, driverId });
  }

  /** Resolves to the booking's id, with only the assignment left in the outbox. */
  async function createAssignedBooking() {
    const bookingId = await createAcceptedBooking(server, partner, vehicleId);
    await server.runJob("retrySms");
    await assignDriver(bookingId, driver);
    return bookingId;
  }

  function retrySms(template) {
    server.advanceClock(MINUTE_MS);
    return server.flushSms(template);
  }

  test("is retried while it is true", async () => {
    await createAssignedBooking();
    await failNextSend();
    expect(await retrySms("assignment")).toMatchObject([{ phone: driver.phone }]);
  });

  test("does not announce a request after its cancellation", async () => {
    const bookingId = await requestBooking(server, vehicleId);
    await failNextSend();
    await cancelBooking(bookingId);
    expect(await retrySms("request")).toEqual([]);
  });

  test("does not announce an assignment after its cancellation", async () => {
    const bookingId = await createAssignedBooking();
    await failNextSend();
    await cancelBooking(bookingId);
    expect(await retrySms("assignment")).toEqual([]);
  });

  test("does not announce a cancellation to a driver who was assigned again", async () => {
    const bookingId = await createAssignedBooking();
    await server.runJob("retrySms");
    await assignDriver(bookingId, partner);
    await failNextSend();
    await assignDriver(bookingId, driver);
    expect(await retrySms("cancellation")).toEqual([]);
  });
});

test("a message has the partner's language, and variables of at most 30 characters", async () => {
  await server.mergeRecord("partners", partner.id, { language: "hi" });
  await server.mergeRecord("drivers", `${partner.id}_${partner.id}`, { name: "क".repeat(40) });
  await rejectLicence();
  expect(await server.flushSms("rejection")).toMatchObject([
    {
      language: "hi",
      variables: ["क".repeat(30), expect.stringMatching(/\p{Script=Devanagari}/u)],
    },
  ]);
});

test("a name that looks like a template is sent as typed", async () => {
  const name = "A $& {{kind}} $t(errors)";
  await server.mergeRecord("drivers", `${partner.id}_${partner.id}`, { name });
  await rejectLicence();
  expect((await server.flushSms("rejection"))[0].variables[0]).toBe(name);
  expect((await server.listNotifications(partner, "document_rejected"))[0].text).toContain(name);
});
