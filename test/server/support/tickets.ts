import { randomUUID } from "node:crypto";
import { uploadFile } from "@/release/adapters/media-store";
import { JPEG_HEADER } from "./test-server";

export function createTicket(partner, overrides) {
  return {
    id: randomUUID(),
    partnerId: partner.id,
    topic: "documents",
    text: "My permit was rejected.",
    photoKey: null,
    disputedPlate: null,
    status: "open",
    answer: null,
    createdAt: 1,
    ...overrides,
  };
}

/** Stores a ticket as the app's direct write does. Resolves to its id. */
export async function storeTicket(server, partner, overrides) {
  const ticket = createTicket(partner, overrides);
  await server.mergeRecord("supportTickets", ticket.id, ticket);
  return ticket.id;
}

export function uploadTicketPhoto(partner) {
  return uploadFile(partner.call, { fileKey: `${randomUUID()}.jpg`, bytes: JPEG_HEADER }, "ticket");
}
