import { EventEmitter, once } from "node:events";
import { DAY_MS, MINUTE_MS } from "@/constants/time";
import { requestBooking } from "@/dev/seed/bookings";
import { sendDocument } from "@/dev/seed/listings";
import {
  decideDocument,
  decideLatestVersion,
  REJECTION,
  REVOCATION,
  setUpBookableVehicle,
} from "../support/scenarios";
import { shareScenario } from "../support/shared-scenario";
import { takeLoggedFailures } from "../support/test-server";

let server, partner, vehicleId, getVehicle;

shareScenario(async () => {
  ({ server, partner, vehicleId, getVehicle } = await setUpBookableVehicle());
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
