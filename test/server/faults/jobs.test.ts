import { MINUTE_MS } from "@/constants/time";
import { requestBooking } from "@/dev/seed/bookings";
import { addVerifiedVehicle } from "@/dev/seed/listings";
import { expectConsistentRecords } from "../support/consistency";
import { countValues, createList } from "../support/outcomes";
import {
  decideLatestVersion,
  getLatestVersion,
  REVOCATION,
  setUpBookableVehicle,
} from "../support/scenarios";
import { shareScenario } from "../support/shared-scenario";
import { takeLoggedFailures } from "../support/test-server";

const DAYS_UNTIL_LAPSE = 41;

let server, partner, vehicleId, getVehicle;

shareScenario(async () => {
  const documents = { insurance: { printedExpiryDate: "2027-04-10" } };
  ({ server, partner, vehicleId, getVehicle } = await setUpBookableVehicle({ documents }));
  await addVerifiedVehicle(server, partner, { regNumber: "KA01AB0002", documents });
  return server;
});

/** Stores copies of the first vehicle and its insurance, each with the same `nextCheckOn`. */
async function copyVehicle(copyCount, overrides) {
  const vehicle = await getVehicle();
  const insurance = await getLatestVersion(server, vehicleId, "insurance");
  const entries = createList(copyCount, (index) => `copy-${index}`).flatMap((id) => [
    [`vehicles/${id}`, { ...vehicle, ...overrides, id }],
    [`documents/${id}`, { ...insurance, id, ownerId: id }],
  ]);
  await server.importRecords(Object.fromEntries(entries));
}

async function countStatuses() {
  return countValues((await server.listRecords("vehicles")).map(({ status }) => status));
}

function runJobTwice(name) {
  return Promise.all([server.runJob(name), server.runJob(name)]);
}

describe("two concurrent runs", () => {
  test("of expireDocuments suspend each vehicle once", async () => {
    server.setClock(DAYS_UNTIL_LAPSE, 0);
    await runJobTwice("expireDocuments");
    expect(await server.listNotifications(partner, "vehicle_suspended")).toHaveLength(2);
    await expectConsistentRecords(server);
  });

  test("of sendDigests send one digest", async () => {
    await server.advanceDays(10);
    server.setClock(1, 9);
    await runJobTwice("sendDigests");
    expect(await server.listNotifications(partner, "early_digest")).toMatchObject([
      { params: { warningCount: 2 } },
    ]);
  });

  test("of expireRequests expire a request once", async () => {
    await requestBooking(server, vehicleId);
    server.advanceClock(15 * MINUTE_MS);
    await runJobTwice("expireRequests");
    expect(await server.listNotifications(partner, "request_expired")).toHaveLength(1);
  });

  test("of retrySms send a message once", async () => {
    await requestBooking(server, vehicleId);
    await runJobTwice("retrySms");
    expect(server.sentSms).toHaveLength(1);
  });
});

test("expireDocuments passes a damaged record, and handles it once it is repaired", async () => {
  const { sentWarnings } = await getVehicle();
  await server.mergeRecord("vehicles", vehicleId, { sentWarnings: null });
  await server.advanceDays(DAYS_UNTIL_LAPSE);
  expect(takeLoggedFailures()).toEqual([expect.stringContaining(`vehicles/${vehicleId}`)]);
  expect(await countStatuses()).toEqual({ verified: 1, suspended: 1 });

  await server.mergeRecord("vehicles", vehicleId, { sentWarnings });
  await server.runJob("expireDocuments");
  expect(await countStatuses()).toEqual({ suspended: 2 });
});

test("expireDocuments finishes what a run cut off after its first page left", async () => {
  await copyVehicle(103);
  const { database } = server.ports;
  const { queryPage } = database;
  const spy = jest
    .spyOn(database, "queryPage")
    .mockImplementation((spec, cursor) =>
      cursor ? Promise.reject(new Error("timeout")) : queryPage(spec, cursor),
    );
  await expect(server.advanceDays(DAYS_UNTIL_LAPSE)).rejects.toThrow("timeout");
  spy.mockRestore();
  expect(await countStatuses()).toEqual({ suspended: 100, verified: 5 });

  await server.runJob("expireDocuments");
  expect(await countStatuses()).toEqual({ suspended: 105 });
  expect(await server.listNotifications(partner, "vehicle_suspended")).toHaveLength(105);
});

test("expireDocuments opens only the vehicles that are due", async () => {
  await copyVehicle(20, { nextCheckOn: "2030-01-01" });
  const spy = jest.spyOn(server.ports.database, "runTransaction");
  await server.advanceDays(DAYS_UNTIL_LAPSE);
  await server.runJob("expireDocuments");
  expect(spy).toHaveBeenCalledTimes(2);
  spy.mockRestore();
});

test("a partner's lost verification stays flagged until it has reached every vehicle", async () => {
  jest.spyOn(server.ports.database, "queryPage").mockRejectedValueOnce(new Error("unavailable"));
  await decideLatestVersion(server, partner.id, "pan", REVOCATION);
  expect(takeLoggedFailures()).toHaveLength(1);
  expect((await server.getRecord("partners", partner.id)).isPropagationPending).toBe(true);
  await expect(requestBooking(server, vehicleId)).rejects.toMatchObject({
    code: "vehicle_not_verified",
  });

  await server.runJob("expireDocuments");
  expect(await countStatuses()).toEqual({ suspended: 2 });
  expect((await server.getRecord("partners", partner.id)).isPropagationPending).toBe(false);
});
