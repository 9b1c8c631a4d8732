import { randomUUID } from "node:crypto";
import { createAcceptedBooking, enableServices, addConfirmedDriver } from "@/dev/seed/bookings";
import {
  addVehicle,
  decidePendingVersions,
  registerPartner,
  registerVerifiedPartner,
  sendDocument,
} from "@/dev/seed/listings";
import { SAMPLE_MARKET_RANGES } from "@/dev/seed/market-ranges";
import { pickVehicleDetails } from "@/domain/vehicle-details";
import { createPhone } from "../../support/identifiers";
import { TestServer } from "./test-server";

export const PLATE = "KA01AB1234";
export const APPROVAL = { outcome: "approved" };
export const REJECTION = { outcome: "rejected", code: "unreadable", reason: "Glare." };
export const REVOCATION = { outcome: "revoked", code: "wrong_document", reason: "" };

export async function setUpPartner(type = "solo") {
  const server = new TestServer();
  return { server, partner: await registerPartner(server, createPhone(), type) };
}

export async function setUpVerifiedPartner({ type = "solo", licenceDays } = {}) {
  const server = new TestServer();
  const partner = await registerVerifiedPartner(server, createPhone(), type, licenceDays);
  return { server, partner };
}

/** A verified partner's vehicle, with its documents in review. */
export async function setUpVehicle({ documents, ...partnerOptions } = {}) {
  const { server, partner } = await setUpVerifiedPartner(partnerOptions);
  const vehicleId = await addVehicle(server, partner, { regNumber: PLATE, documents });
  return { server, partner, vehicleId, getVehicle: () => server.getRecord("vehicles", vehicleId) };
}

export async function setUpVerifiedVehicle(options) {
  const scenario = await setUpVehicle(options);
  await decidePendingVersions(scenario.server, scenario.partner, scenario.vehicleId);
  return scenario;
}

export function setRanges(server, category = "sedan") {
  const ranges = SAMPLE_MARKET_RANGES.filter((range) => range.category === category);
  return server.callAsStaff("setMarketRanges", { ranges });
}

export async function setUpBookableVehicle(options) {
  const scenario = await setUpVerifiedVehicle(options);
  await setRanges(scenario.server);
  await enableServices(scenario.server, scenario.partner, scenario.vehicleId);
  return scenario;
}

/** An accepted booking that starts in an hour, unless `trip` differs. */
export async function setUpBooking({ trip, ...options } = {}) {
  const scenario = await setUpBookableVehicle(options);
  const { server, partner, vehicleId } = scenario;
  const bookingId = await createAcceptedBooking(server, partner, vehicleId, trip);
  return { ...scenario, bookingId, getBooking: () => server.getRecord("bookings", bookingId) };
}

/** A fleet's booking, assigned to a driver who has joined the fleet. */
export async function setUpAssignedBooking(options) {
  const scenario = await setUpBooking({ ...options, type: "fleet" });
  const { server, partner, bookingId } = scenario;
  const driver = await addConfirmedDriver(server, partner, createPhone());
  await callWithRequestId(partner, "assignDriver", { bookingId, driverId: driver.id });
  return { ...scenario, driver };
}

export function callWithRequestId(caller, name, input) {
  return caller.call(name, { requestId: randomUUID(), ...input });
}

export function decideDocument(server, documentId, decision = APPROVAL) {
  return server.callAsStaff("decideDocument", { documentId, decision });
}

export async function getLatestVersion(server, ownerId, kind) {
  const versions = await server.listRecords("documents", { ownerId, kind });
  return versions.sort((left, right) => left.createdAt - right.createdAt).at(-1);
}

export async function decideLatestVersion(server, ownerId, kind, decision) {
  return decideDocument(server, (await getLatestVersion(server, ownerId, kind)).id, decision);
}

/** Sends and approves a version. Resolves to its id. */
export async function renewDocument(server, partner, ownerId, kind, overrides) {
  const documentId = await sendDocument(server, partner, ownerId, kind, overrides);
  await decideDocument(server, documentId);
  return documentId;
}

/** Creates the `saveVehicle` input that applies `changes` to the stored `vehicle`. */
export function createEdit(vehicle, { details, ...changes } = {}) {
  return {
    requestId: randomUUID(),
    vehicleId: vehicle.id,
    baseRevision: vehicle.revision,
    details: { ...pickVehicleDetails(vehicle), ...details },
    ac: vehicle.ac,
    photoKeys: vehicle.photoKeys,
    documents: [],
    ...changes,
  };
}

const TRIP_ACTION_DEFAULTS = {
  start: { odoStart: 1000, wasOffline: false },
  end: { odoStart: 1000, odoEnd: 1150, tolls: 0, interstateTax: 0, correctedMinutes: null },
  payment: { method: "cash" },
};

export function createTripAction(server, type, overrides) {
  return { type, tappedAt: server.getNow(), ...TRIP_ACTION_DEFAULTS[type], ...overrides };
}

export function recordTripAction({ server, bookingId }, caller, type, overrides) {
  const action = createTripAction(server, type, overrides);
  return callWithRequestId(caller, "recordTripAction", { bookingId, action });
}
