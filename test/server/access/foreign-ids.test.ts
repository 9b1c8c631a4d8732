import { addConfirmedDriver } from "@/dev/seed/bookings";
import {
  addVehicle,
  prepareDocument,
  prepareVehicle,
  registerPartner,
  sendDocument,
  uploadPage,
  uploadPhoto,
} from "@/dev/seed/listings";
import { uploadFile } from "@/release/adapters/media-store";
import { createPhone, createPlate } from "../../support/identifiers";
import { getOutcome } from "../support/outcomes";
import {
  callWithRequestId,
  createEdit,
  decideDocument,
  getLatestVersion,
  setUpBooking,
} from "../support/scenarios";
import { JPEG_HEADER } from "../support/test-server";

let server, partner, vehicleId, bookingId, getVehicle, otherPartner, otherVehicleId;

beforeAll(async () => {
  ({ server, partner, vehicleId, bookingId, getVehicle } = await setUpBooking({ type: "fleet" }));
  otherPartner = await registerPartner(server, createPhone(), "fleet");
  otherVehicleId = await addVehicle(server, otherPartner, { regNumber: createPlate() });
});

test("another partner's file cannot be a document's page", async () => {
  const pageKeys = [await uploadPage(otherPartner)];
  const call = sendDocument(server, partner, vehicleId, "permit", { pageKeys });
  expect(await getOutcome(call)).toBe("file_incomplete");
});

test("another partner's file cannot be a vehicle's photo", async () => {
  const edit = createEdit(await getVehicle(), { photoKeys: [await uploadPhoto(otherPartner)] });
  expect(await getOutcome(partner.call("saveVehicle", edit))).toBe("file_incomplete");
});

test("another partner's file key cannot be uploaded to", async () => {
  const file = { fileKey: await uploadPage(otherPartner), bytes: JPEG_HEADER };
  expect(await getOutcome(uploadFile(partner.call, file, "document"))).toBe("not_found");
});

test("another partner's document id cannot name a new version", async () => {
  const version = await getLatestVersion(server, otherVehicleId, "permit");
  const call = sendDocument(server, partner, vehicleId, "permit", { id: version.id });
  expect(await getOutcome(call)).toBe("invalid_input");
  expect(await server.getRecord("documents", version.id)).toEqual(version);
});

test("another partner's vehicle id cannot name a new vehicle", async () => {
  const input = await prepareVehicle(server, partner, { regNumber: createPlate() });
  const call = partner.call("saveVehicle", { ...input, vehicleId: otherVehicleId });
  expect(await getOutcome(call)).toBe("not_found");
});

test("another fleet's driver cannot be assigned", async () => {
  const { id: driverId } = await addConfirmedDriver(server, otherPartner, createPhone());
  const call = callWithRequestId(partner, "assignDriver", { bookingId, driverId });
  expect(await getOutcome(call)).toBe("not_found");
});

test("another partner's request id does not return their result", async () => {
  const edit = createEdit(await getVehicle());
  await partner.call("saveVehicle", edit);
  expect(await getOutcome(otherPartner.call("saveVehicle", edit))).toBe("not_found");
});

test("inviting another partner's number changes neither their role nor their documents", async () => {
  const { id, phone } = otherPartner;
  const ownDriver = await server.getRecord("drivers", `${id}_${id}`);
  const licence = await prepareDocument(server, partner, "licence");
  await callWithRequestId(partner, "addDriver", { name: "A", phone, licence });
  await decideDocument(server, licence.id);

  expect(await server.getRecord("accounts", id)).toMatchObject({ role: "partner", partnerId: id });
  expect(await server.getRecord("drivers", `${id}_${id}`)).toEqual(ownDriver);
});

test.each(["a/b/c", "a_b", "..", ""])("the id %j is refused", async (id) => {
  expect(await getOutcome(partner.call("deleteVehicle", { vehicleId: id }))).toBe("invalid_input");
});
