import { DAY_MS, SECOND_MS } from "@/constants/time";
import {
  completeTrip,
  createAcceptedBooking,
  addConfirmedDriver,
  requestBooking,
} from "@/dev/seed/bookings";
import {
  addVehicle,
  decidePendingVersions,
  prepareDocument,
  prepareVehicle,
  registerVerifiedPartner,
  sendDocument,
} from "@/dev/seed/listings";
import { createPhone } from "../../support/identifiers";
import { expectConsistentRecords } from "../support/consistency";
import { countValues } from "../support/outcomes";
import {
  callWithRequestId,
  createEdit,
  decideLatestVersion,
  PLATE,
  REJECTION,
  REVOCATION,
  setUpBookableVehicle,
  setUpPartner,
} from "../support/scenarios";
import { TestServer } from "../support/test-server";

/** Makes each client created from now on send every call twice and expect the same result. */
function repeatEveryCall(server) {
  const createClient = server.createClient.bind(server);
  server.staff = null;
  server.createClient = (uid) => async (name, input) => {
    const { serverTime, ...firstResult } = await createClient(uid)(name, input);
    server.advanceClock(SECOND_MS);
    const result = await createClient(uid)(name, input);
    expect(result).toMatchObject(firstResult);
    return result;
  };
}

/** Counts records by collection, status and code, which ignores their random ids. */
async function summarizeRecords(server) {
  const entries = Object.entries(await server.exportRecords());
  return countValues(
    entries.map(([path, { status, code, revision, decisions, conflicts, finalAmount }]) =>
      [
        path.split("/")[0],
        status,
        code,
        revision,
        decisions?.length,
        conflicts,
        finalAmount,
      ].join(),
    ),
  );
}

async function runListing(prepareServer) {
  const server = new TestServer();
  prepareServer(server);
  const partner = await registerVerifiedPartner(server, createPhone(), "solo");
  const vehicleId = await addVehicle(server, partner, { regNumber: PLATE });
  await decidePendingVersions(server, partner, vehicleId, REJECTION, "permit");
  await sendDocument(server, partner, vehicleId, "permit");
  await decidePendingVersions(server, partner, vehicleId, {
    outcome: "approved",
    expiryDate: "2028-01-01",
  });
  await partner.call(
    "saveVehicle",
    createEdit(await server.getRecord("vehicles", vehicleId), { details: { seats: 5 } }),
  );
  await decideLatestVersion(server, vehicleId, "fitness", REVOCATION);
  await expectConsistentRecords(server);
  return summarizeRecords(server);
}

async function runTrips(prepareServer) {
  const { server, partner, vehicleId } = await setUpBookableVehicle({ type: "fleet" });
  prepareServer(server);
  const owner = await server.signIn(partner.phone);
  const driver = await addConfirmedDriver(server, owner, createPhone());
  const bookingId = await createAcceptedBooking(server, owner, vehicleId);
  await callWithRequestId(owner, "assignDriver", { bookingId, driverId: driver.id });
  await completeTrip(driver, bookingId, server.getNow());

  const trip = { startAt: server.getNow() + DAY_MS };
  const reason = "A reason.";
  await callWithRequestId(owner, "declineBooking", {
    bookingId: await requestBooking(server, vehicleId, trip),
    reason,
  });
  await callWithRequestId(owner, "cancelBooking", {
    bookingId: await createAcceptedBooking(server, owner, vehicleId, trip),
    reason,
  });
  await server.callAsStaff("cancelBookingRequest", {
    bookingId: await requestBooking(server, vehicleId, trip),
    reason,
  });
  await driver.call("leaveFleet", {});
  await owner.call("deleteVehicle", { vehicleId });
  await expectConsistentRecords(server);
  return summarizeRecords(server);
}

test.each([
  ["a listing", runListing],
  ["a fleet's trips", runTrips],
])("repeating every call of %s leaves the records of a single run", async (_, runScenario) => {
  const [repeated, single] = await Promise.all([
    runScenario(repeatEveryCall),
    runScenario(() => {}),
  ]);
  expect(repeated).toEqual(single);
});

test("a late repeat of an upload does not supersede a newer version", async () => {
  const { server, partner } = await setUpPartner();
  const input = { ownerId: partner.id, document: await prepareDocument(server, partner, "pan") };
  await partner.call("submitDocument", input);
  const newerId = await sendDocument(server, partner, partner.id, "pan");
  await partner.call("submitDocument", input);
  expect(await server.listRecords("documents", { status: "under_review" })).toMatchObject([
    { id: newerId },
  ]);
});

test("a late repeat of a save does not restore a deleted vehicle", async () => {
  const { server, partner } = await setUpPartner();
  const input = await prepareVehicle(server, partner, { regNumber: PLATE });
  await partner.call("saveVehicle", input);
  await partner.call("deleteVehicle", { vehicleId: input.vehicleId });
  await partner.call("saveVehicle", input);
  expect(await server.listRecords("vehicles")).toEqual([]);
});

test("a save repeated after one of its documents expired returns the first result", async () => {
  const { server, partner } = await setUpPartner();
  const documents = { permit: { printedExpiryDate: server.getDay(0) } };
  const input = await prepareVehicle(server, partner, { regNumber: PLATE, documents });
  await partner.call("saveVehicle", input);
  server.advanceClock(DAY_MS);
  expect(await partner.call("saveVehicle", input)).toMatchObject({ revision: 1 });
});
