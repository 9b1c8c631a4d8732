import { requestBooking } from "@/dev/seed/bookings";
import {
  addVehicle,
  addVerifiedVehicle,
  decidePendingVersions,
  prepareVehicle,
  uploadPhoto,
} from "@/dev/seed/listings";
import { createPlate } from "../../support/identifiers";
import { countValues, createList, getOutcome } from "../support/outcomes";
import {
  callWithRequestId,
  createEdit,
  decideLatestVersion,
  getLatestVersion,
  PLATE,
  REJECTION,
  setUpBookableVehicle,
  setUpBooking,
  setUpPartner,
  setUpVerifiedPartner,
} from "../support/scenarios";

describe("saveVehicle", () => {
  let server, partner;

  beforeAll(async () => {
    ({ server, partner } = await setUpVerifiedPartner());
  });

  function getVehicle(vehicleId) {
    return server.getRecord("vehicles", vehicleId);
  }

  async function editVehicle(vehicleId, changes) {
    await partner.call("saveVehicle", createEdit(await getVehicle(vehicleId), changes));
    return getVehicle(vehicleId);
  }

  test("normalises what was typed and sends the vehicle for review", async () => {
    const options = { regNumber: "dl 1rt b 1234", makeModel: " मारुति  डिज़ायर ", seats: "4+1" };
    expect(await getVehicle(await addVehicle(server, partner, options))).toMatchObject({
      regNumber: "DL01RTB1234",
      makeModel: "मारुति डिज़ायर",
      seats: 4,
      revision: 1,
      status: "under_review",
      searchTokens: expect.arrayContaining(["1234"]),
    });
  });

  test.each([
    ["details.regNumber", { details: { regNumber: "XX12" } }],
    ["details.category", { details: { category: "truck" } }],
    ["details.makeModel", { details: { makeModel: "a".repeat(121) } }],
    ["details.year", { details: { year: 2029 } }],
    ["details.seats", { details: { seats: 0 } }],
    ["photoKeys", { photoKeys: [] }],
    ["photoKeys", { photoKeys: createList(9, (index) => `${index}.jpg`) }],
  ])("names %s when it is invalid", async (field, { details, ...changes }) => {
    const input = await prepareVehicle(server, partner, { regNumber: PLATE, ...details });
    await expect(partner.call("saveVehicle", { ...input, ...changes })).rejects.toMatchObject({
      code: "invalid_input",
      params: { field },
    });
  });

  test("accepts an unusual seat count and a far-off expiry", async () => {
    const options = {
      regNumber: createPlate(),
      seats: 40,
      documents: { insurance: { printedExpiryDate: "2060-01-01" } },
    };
    expect(await getOutcome(addVehicle(server, partner, options))).toBe("ok");
  });

  test("changes photos and AC without a review", async () => {
    const vehicleId = await addVerifiedVehicle(server, partner, { regNumber: createPlate() });
    const changes = {
      ac: false,
      photoKeys: await Promise.all(createList(8, () => uploadPhoto(partner))),
    };
    expect(await editVehicle(vehicleId, changes)).toMatchObject({
      ...changes,
      status: "verified",
      urgency: "fine",
    });
  });

  test("keeps a replaced photo for 30 days", async () => {
    const vehicleId = await addVehicle(server, partner, { regNumber: createPlate() });
    const [oldKey] = (await getVehicle(vehicleId)).photoKeys;
    await editVehicle(vehicleId, { photoKeys: [await uploadPhoto(partner)] });
    expect(await server.getRecord("files", oldKey)).toMatchObject({
      usedBy: null,
      eraseOn: "2027-03-31",
    });
  });

  test("applies edited details at once while no RC is approved", async () => {
    const vehicleId = await addVehicle(server, partner, { regNumber: createPlate() });
    expect(await editVehicle(vehicleId, { details: { seats: 5 } })).toMatchObject({
      seats: 5,
      pendingDetails: null,
    });
    expect(await getLatestVersion(server, vehicleId, "rc")).toMatchObject({
      status: "under_review",
      vehicleDetails: { seats: 5 },
    });
  });

  test("applies edited details on approval once an RC is approved", async () => {
    const vehicleId = await addVerifiedVehicle(server, partner, { regNumber: createPlate() });
    expect(await editVehicle(vehicleId, { details: { seats: 5 } })).toMatchObject({
      seats: 4,
      status: "verified",
      pendingDetails: { seats: 5 },
    });
    await decidePendingVersions(server, partner, vehicleId);
    expect(await getVehicle(vehicleId)).toMatchObject({ seats: 5, pendingDetails: null });
  });

  test("keeps the approved details when an edit is rejected", async () => {
    const vehicleId = await addVerifiedVehicle(server, partner, { regNumber: createPlate() });
    await editVehicle(vehicleId, { details: { seats: 5 } });
    await decidePendingVersions(server, partner, vehicleId, REJECTION);
    expect(await getVehicle(vehicleId)).toMatchObject({ seats: 4, status: "verified" });
  });

  test("drops an edit that does not match the RC", async () => {
    const vehicleId = await addVerifiedVehicle(server, partner, { regNumber: createPlate() });
    await editVehicle(vehicleId, { details: { seats: 7 } });
    await decidePendingVersions(server, partner, vehicleId, {
      ...REJECTION,
      code: "details_mismatch",
    });
    expect(await getVehicle(vehicleId)).toMatchObject({ seats: 4, pendingDetails: null });
  });

  test("sends every document for review again after a change of plate", async () => {
    const vehicleId = await addVehicle(server, partner, { regNumber: createPlate() });
    await decideLatestVersion(server, vehicleId, "insurance");
    await editVehicle(vehicleId, { details: { regNumber: createPlate() } });
    const versions = await server.listRecords("documents", { ownerId: vehicleId });
    expect(countValues(versions.map(({ status }) => status))).toEqual({
      superseded: 4,
      under_review: 4,
    });
  });

  test("refuses a change of plate once an RC is approved", async () => {
    const vehicleId = await addVehicle(server, partner, { regNumber: createPlate() });
    await decideLatestVersion(server, vehicleId, "rc");
    expect(
      await getOutcome(editVehicle(vehicleId, { details: { regNumber: createPlate() } })),
    ).toBe("plate_locked");
  });

  test("refuses an edit of a deleted vehicle", async () => {
    const vehicleId = await addVehicle(server, partner, { regNumber: createPlate() });
    const edit = createEdit(await getVehicle(vehicleId));
    await partner.call("deleteVehicle", { vehicleId });
    expect(await getOutcome(partner.call("saveVehicle", edit))).toBe("vehicle_deleted");
  });
});

test.each([
  ["an unverified", 50, "unverified_vehicle_limit", setUpPartner],
  ["a verified", 2000, "vehicle_limit", setUpVerifiedPartner],
])("%s partner can list %d vehicles", async (_, max, code, setUp) => {
  const { server, partner } = await setUp();
  await server.mergeRecord("vehicleCounts", partner.id, { action_needed: max - 1 });
  await addVehicle(server, partner, { regNumber: createPlate() });
  await expect(addVehicle(server, partner, { regNumber: createPlate() })).rejects.toMatchObject({
    code,
    params: { max },
  });
});

describe("deleteVehicle", () => {
  test("erases the documents, files, offers and plate claim", async () => {
    const { server, partner, vehicleId } = await setUpBookableVehicle();
    await partner.call("deleteVehicle", { vehicleId });

    for (const collection of ["vehicles", "serviceOffers", "plates"])
      expect(await server.listRecords(collection)).toEqual([]);
    expect(await server.listRecords("documents", { ownerId: vehicleId })).toEqual([]);
    // The owner's licence and PAN remain.
    expect(await server.listRecords("fileChunks")).toHaveLength(2);
  });

  test("declines open requests, which keep the vehicle's details", async () => {
    const { server, partner, vehicleId } = await setUpBookableVehicle();
    const bookingId = await requestBooking(server, vehicleId);
    await partner.call("deleteVehicle", { vehicleId });
    expect(await server.getRecord("bookings", bookingId)).toMatchObject({
      status: "declined",
      reason: null,
      phase: "past",
      vehicle: { regNumber: PLATE },
    });
  });

  test("is refused until the upcoming booking is cancelled", async () => {
    const { partner, vehicleId, bookingId } = await setUpBooking();
    expect(await getOutcome(partner.call("deleteVehicle", { vehicleId }))).toBe(
      "bookings_block_deletion",
    );
    await callWithRequestId(partner, "cancelBooking", { bookingId, reason: "Sold." });
    expect(await getOutcome(partner.call("deleteVehicle", { vehicleId }))).toBe("ok");
  });
});
