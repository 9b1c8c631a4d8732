import { prepareDocument } from "@/dev/seed/listings";
import { SAMPLE_TRIP } from "@/dev/seed/sample-trip";
import { CALLABLES } from "@/functions/callables";
import { getOutcome } from "../support/outcomes";
import { APPROVAL, createEdit, createTripAction, PLATE } from "../support/scenarios";
import { JPEG_HEADER } from "../support/test-server";
import { CALLER_NAMES, setUpAccessScenario } from "./access-scenario";

// An outcome is an error code, `write` for a success that changes records, or `ok` for one that
// changes none. `rest` is the outcome of every caller that a row does not name.
const SIGNED_IN = { signedOut: "unauthenticated", deletedAccount: "unauthenticated" };
const OWNER = { ...SIGNED_IN, owner: "write", otherPartner: "not_found", rest: "forbidden" };
/** Deleting a record that the caller does not have succeeds, as a repeated call must. */
const OWNER_DELETE = { ...OWNER, otherPartner: "ok" };
const ANY_PARTNER = { ...OWNER, otherPartner: "write" };
const STAFF_READ = { ...SIGNED_IN, staff: "ok", rest: "forbidden" };
const STAFF_WRITE = { ...STAFF_READ, staff: "write" };

const EXPECTED_OUTCOMES = {
  requestOtp: { rest: "write" },
  verifyOtp: { rest: "write" },
  createPartner: {
    ...SIGNED_IN,
    noRole: "write",
    removedDriver: "write",
    owner: "ok",
    otherPartner: "ok",
    rest: "forbidden",
  },
  upgradeToFleet: ANY_PARTNER,
  syncAccount: { ...SIGNED_IN, rest: "ok" },
  deleteAccount: {
    ...SIGNED_IN,
    owner: "bookings_block_deletion",
    assignedDriver: "bookings_block_deletion",
    rest: "write",
  },
  uploadFileChunk: ANY_PARTNER,
  downloadFileChunk: { ...SIGNED_IN, owner: "ok", staff: "ok", rest: "not_found" },
  deleteFile: OWNER_DELETE,
  saveVehicle: OWNER,
  deleteVehicle: { ...OWNER_DELETE, owner: "bookings_block_deletion" },
  releasePlate: STAFF_WRITE,
  submitDocument: OWNER,
  listReviewQueue: STAFF_READ,
  findDocuments: STAFF_READ,
  decideDocument: STAFF_WRITE,
  saveOffer: OWNER,
  setMarketRanges: STAFF_WRITE,
  findBookableVehicles: STAFF_READ,
  createBookingRequest: STAFF_WRITE,
  cancelBookingRequest: STAFF_WRITE,
  acceptBooking: OWNER,
  declineBooking: OWNER,
  cancelBooking: OWNER,
  assignDriver: OWNER,
  recordTripAction: { ...SIGNED_IN, owner: "write", assignedDriver: "write", rest: "not_found" },
  listFlaggedTrips: STAFF_READ,
  addDriver: { ...OWNER, otherPartner: "file_incomplete" },
  removeDriver: OWNER_DELETE,
  answerInvitation: { ...SIGNED_IN, assignedDriver: "ok", otherDriver: "ok", rest: "not_found" },
  leaveFleet: { ...SIGNED_IN, assignedDriver: "write", otherDriver: "write", rest: "ok" },
  listOpenTickets: STAFF_READ,
  answerTicket: STAFF_WRITE,
};

/** Creates one valid input for each function. Every id in them is the owner's. */
async function createInputs(scenario) {
  const { server, callers, vehicleId, bookingId, documentId, ticketId } = scenario;
  const licence = await prepareDocument(server, callers.owner, "licence");
  const [fileKey] = licence.pageKeys;
  const requestId = "request-1";
  const reason = "A reason.";
  const request = { requestId, bookingId: scenario.requestedBookingId };
  const startAt = Date.parse("2027-03-10T10:00:00+05:30");
  await callers.signedOut.call("requestOtp", { phone: "9000000010" });
  return {
    requestOtp: { phone: "9000000011" },
    verifyOtp: { phone: "9000000010", code: server.sentSms.at(-1).variables[0] },
    createPartner: {
      type: "solo",
      name: "A",
      businessName: null,
      city: "B",
      state: "KA",
      language: "en",
    },
    upgradeToFleet: { businessName: "Renamed Travels" },
    syncAccount: {},
    deleteAccount: {},
    uploadFileChunk: {
      fileKey: "new.jpg",
      kind: "document",
      byteCount: JPEG_HEADER.length,
      chunkIndex: 0,
      base64: JPEG_HEADER.toString("base64"),
    },
    downloadFileChunk: { fileKey, chunkIndex: 0 },
    deleteFile: { fileKey },
    saveVehicle: createEdit(await scenario.getVehicle(), { ac: false }),
    deleteVehicle: { vehicleId },
    releasePlate: { requestId, plate: PLATE },
    submitDocument: { ownerId: callers.assignedDriver.id, document: licence },
    listReviewQueue: {},
    findDocuments: { plate: PLATE },
    decideDocument: { documentId, decision: APPROVAL },
    saveOffer: { vehicleId, rates: { type: "one_way", perKmRate: 15, minKm: 100 } },
    setMarketRanges: {
      ranges: [{ category: "bus", type: "one_way", field: "minKm", min: 1, max: 2 }],
    },
    findBookableVehicles: { service: "one_way", startAt, quotedKm: 100 },
    createBookingRequest: { ...SAMPLE_TRIP, bookingId: "new", vehicleId, startAt },
    cancelBookingRequest: { bookingId, reason },
    acceptBooking: request,
    declineBooking: { ...request, reason },
    cancelBooking: { requestId, bookingId, reason },
    assignDriver: { requestId, bookingId, driverId: callers.otherDriver.id },
    recordTripAction: { requestId, bookingId, action: createTripAction(server, "start") },
    listFlaggedTrips: {},
    addDriver: { requestId, name: "A", phone: "9000000012", licence },
    removeDriver: { driverId: callers.assignedDriver.id },
    answerInvitation: { partnerId: callers.owner.id, isAccepted: true },
    leaveFleet: {},
    listOpenTickets: {},
    answerTicket: { ticketId, answer: "An answer.", status: "answered" },
  };
}

let server, callers, inputs, initialRecords;

beforeAll(async () => {
  const scenario = await setUpAccessScenario();
  ({ server, callers } = scenario);
  inputs = await createInputs(scenario);
  initialRecords = await server.exportRecords();
});

test("every function has a row", () => {
  expect(Object.keys(EXPECTED_OUTCOMES).sort()).toEqual(Object.keys(CALLABLES).sort());
});

describe.each(Object.entries(EXPECTED_OUTCOMES))("%s", (name, { rest, ...namedOutcomes }) => {
  const expected = Object.fromEntries(
    CALLER_NAMES.map((callerName) => [callerName, namedOutcomes[callerName] ?? rest]),
  );

  test("gives each caller the expected outcome", async () => {
    const outcomes = {};
    for (const callerName of CALLER_NAMES) {
      const outcome = await getOutcome(callers[callerName].call(name, inputs[name]));
      const hasWritten =
        outcome === "ok" && (await server.restoreRecords(initialRecords)).length > 0;
      outcomes[callerName] = hasWritten ? "write" : outcome;
    }
    expect(outcomes).toEqual(expected);
  });

  test("refuses an extra field", async () => {
    const caller = expected.owner === "forbidden" ? callers.staff : callers.owner;
    const input = { ...inputs[name], role: "staff" };
    expect(await getOutcome(caller.call(name, input))).toBe("invalid_input");
  });
});

test("no refused call changes a record", async () => {
  for (const [name, outcomes] of Object.entries(EXPECTED_OUTCOMES)) {
    const refusedNames = CALLER_NAMES.filter(
      (callerName) => !["ok", "write"].includes(outcomes[callerName] ?? outcomes.rest),
    );
    await Promise.all(
      refusedNames.map((callerName) => getOutcome(callers[callerName].call(name, inputs[name]))),
    );
  }
  expect(await server.restoreRecords(initialRecords)).toEqual([]);
});

test.each([
  ["submitDocument", "document", { status: "approved" }],
  ["addDriver", "licence", { status: "approved" }],
  ["saveVehicle", "details", { status: "verified" }],
  ["saveOffer", "rates", { isPromoted: true }],
  ["recordTripAction", "action", { finalAmount: 1 }],
])("%s refuses an extra field in %s", async (name, field, extraFields) => {
  const input = { ...inputs[name], [field]: { ...inputs[name][field], ...extraFields } };
  expect(await getOutcome(callers.owner.call(name, input))).toBe("invalid_input");
});
