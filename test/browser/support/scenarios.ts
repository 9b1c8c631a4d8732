import { randomUUID } from "node:crypto";
import { backdateDocument } from "@/dev/emulator/backdate";
import { enableServices } from "@/dev/seed/bookings";
import { addVerifiedVehicle, registerVerifiedPartner } from "@/dev/seed/listings";
import { createDateFormatter } from "@/domain/format";
import { selectMatching } from "@/functions/core/queries";
import { createPhone, createPlate } from "../../support/identifiers";

export const REJECTION = {
  outcome: "rejected",
  code: "unreadable",
  reason: "Glare hides the dates",
};

/** `documents` overrides the default documents, which are valid for 300 days. */
export async function createPartnerWithVehicle(server, documents = {}, type = "solo") {
  const partner = await registerVerifiedPartner(server, createPhone(), type);
  const plate = createPlate();
  const vehicleId = await addVerifiedVehicle(server, partner, { regNumber: plate, documents });
  return { partner, plate, vehicleId };
}

export async function createBookablePartner(server, type, documents = {}) {
  const scenario = await createPartnerWithVehicle(server, documents, type);
  await enableServices(server, scenario.partner, scenario.vehicleId);
  return scenario;
}

export function startTrip(driver, bookingId, odoStart) {
  const action = { type: "start", tappedAt: Date.now(), odoStart, wasOffline: false };
  return driver.call("recordTripAction", { requestId: randomUUID(), bookingId, action });
}

export function findRecords(server, collection, fields) {
  return server.ports.database.query(selectMatching(collection, fields));
}

export async function expireDocument(server, ownerId, kind) {
  const [version] = await findRecords(server, "documents", { ownerId, kind });
  await backdateDocument(server.createContext(), version.id, server.getDay(-1));
}

/** Returns the day `dayCount` days from today, as the app shows it. */
export function formatShownDay(server, dayCount) {
  return createDateFormatter("day", "en")(server.getDay(dayCount));
}
