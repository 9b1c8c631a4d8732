import { MINUTE_MS } from "@/constants/time";
import {
  createAcceptedBooking,
  enableServices,
  addConfirmedDriver,
  requestBooking,
} from "@/dev/seed/bookings";
import {
  addVerifiedVehicle,
  prepareDocument,
  prepareVehicle,
  registerPartner,
} from "@/dev/seed/listings";
import { createPhone, createPlate } from "../../support/identifiers";
import { expectConsistentRecords } from "../support/consistency";
import { countConcurrentOutcomes, countValues, createList, getOutcome } from "../support/outcomes";
import {
  callWithRequestId,
  createEdit,
  PLATE,
  renewDocument,
  setUpBookableVehicle,
  setUpBooking,
  setUpPartner,
  setUpVehicle,
  setUpVerifiedVehicle,
} from "../support/scenarios";
import { TestServer } from "../support/test-server";

const NO_DOCUMENTS = { rc: null, insurance: null, fitness: null, permit: null };

test("of 20 overlapping accepts, exactly one wins", async () => {
  const { server, partner, vehicleId } = await setUpBookableVehicle();
  const bookingIds = [];
  for (let index = 1; index <= 20; index++) {
    const startAt = server.getNow() + index * MINUTE_MS;
    bookingIds.push(await requestBooking(server, vehicleId, { startAt }));
  }
  const outcomes = await countConcurrentOutcomes(bookingIds, (bookingId) =>
    callWithRequestId(partner, "acceptBooking", { bookingId }),
  );

  expect(outcomes).toEqual({ ok: 1, vehicle_busy: 19 });
  expect(await server.listRecords("bookings", { phase: "upcoming" })).toHaveLength(1);
});

test("of 20 partners who claim one plate, exactly one gets it", async () => {
  const server = new TestServer();
  const claims = await Promise.all(
    createList(20, async () => {
      const partner = await registerPartner(server, createPhone(), "solo");
      const options = { regNumber: PLATE, documents: NO_DOCUMENTS };
      return { partner, input: await prepareVehicle(server, partner, options) };
    }),
  );
  const outcomes = await countConcurrentOutcomes(claims, ({ partner, input }) =>
    partner.call("saveVehicle", input),
  );

  expect(outcomes).toEqual({ ok: 1, plate_taken: 19 });
  expect(await server.listRecords("vehicles")).toHaveLength(1);
  await expectConsistentRecords(server);
});

describe("two phones on one account", () => {
  test("that edit one revision: the second is told that it is stale", async () => {
    const { partner, getVehicle } = await setUpVehicle();
    const vehicle = await getVehicle();
    const outcomes = await countConcurrentOutcomes([5, 6], (seats) =>
      partner.call("saveVehicle", createEdit(vehicle, { details: { seats } })),
    );
    expect(outcomes).toEqual({ ok: 1, stale_revision: 1 });
    expect((await getVehicle()).revision).toBe(2);
  });

  test("that renew one document: one version waits for review", async () => {
    const { server, partner, vehicleId } = await setUpVerifiedVehicle();
    const documents = await Promise.all(
      createList(2, () => prepareDocument(server, partner, "permit")),
    );
    await Promise.all(
      documents.map((document) => partner.call("submitDocument", { ownerId: vehicleId, document })),
    );

    const versions = await server.listRecords("documents", { kind: "permit" });
    expect(countValues(versions.map(({ status }) => status))).toEqual({
      approved: 1,
      superseded: 1,
      under_review: 1,
    });
    await expectConsistentRecords(server);
  });

  test("that assign one driver to overlapping trips: one is refused", async () => {
    const { server, partner, bookingId } = await setUpBooking({ type: "fleet" });
    const secondVehicleId = await addVerifiedVehicle(server, partner, { regNumber: createPlate() });
    await enableServices(server, partner, secondVehicleId);
    const bookingIds = [bookingId, await createAcceptedBooking(server, partner, secondVehicleId)];
    const { id: driverId } = await addConfirmedDriver(server, partner, createPhone());

    const outcomes = await countConcurrentOutcomes(bookingIds, (id) =>
      callWithRequestId(partner, "assignDriver", { bookingId: id, driverId }),
    );
    expect(outcomes).toEqual({ ok: 1, driver_busy: 1 });
  });

  test("a save in flight while the account is deleted leaves no vehicle", async () => {
    const { server, partner } = await setUpPartner();
    const input = await prepareVehicle(server, partner, { regNumber: PLATE });
    const { database } = server.ports;
    // The deletion commits after the save's role check, and its erasure has not reached the files.
    jest.spyOn(database, "runTransaction").mockImplementationOnce(async (callback) => {
      await database.delete("accounts", partner.id);
      await database.delete("partners", partner.id);
      return database.runTransaction(callback);
    });

    expect(await getOutcome(partner.call("saveVehicle", input))).toBe("forbidden");
    expect(await server.listRecords("plates")).toEqual([]);
  });
});

test("a retry that overlaps the first attempt saves once", async () => {
  const { server, partner } = await setUpPartner();
  const input = await prepareVehicle(server, partner, { regNumber: PLATE });
  const results = await Promise.all(createList(2, () => partner.call("saveVehicle", input)));

  expect(results).toMatchObject([{ revision: 1 }, { revision: 1 }]);
  expect(await server.listRecords("documents")).toHaveLength(4);
  await expectConsistentRecords(server);
});

test("a call that began before midnight does not undo the job's suspension", async () => {
  const { server, partner, getVehicle } = await setUpVerifiedVehicle({
    documents: { insurance: { printedExpiryDate: "2027-03-01" } },
  });
  server.setClock(1, 0);
  await server.runJob("expireDocuments");
  server.advanceClock(-1);
  await partner.call("saveVehicle", createEdit(await getVehicle(), { ac: false }));

  expect((await getVehicle()).status).toBe("suspended");
  expect(await server.listNotifications(partner, "final_warning")).toHaveLength(1);
});

test("a call that began before midnight does not suspend a vehicle whose renewal has started", async () => {
  const { server, partner, vehicleId, getVehicle } = await setUpVerifiedVehicle({
    documents: { insurance: { printedExpiryDate: "2027-03-01" } },
  });
  await renewDocument(server, partner, vehicleId, "insurance", { validFrom: "2027-03-03" });
  server.setClock(2, 0);
  await server.runJob("expireDocuments");
  server.advanceClock(-1);
  await partner.call("saveVehicle", createEdit(await getVehicle(), { ac: false }));

  expect((await getVehicle()).status).toBe("verified");
});
