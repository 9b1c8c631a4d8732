import { deleteField, doc, setDoc, updateDoc } from "firebase/firestore";
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from "@/constants/limits";
import { STATE_CODES } from "@/constants/states";
import { addVehicle, registerPartner, sendDocument, uploadPage } from "@/dev/seed/listings";
import { parseUpi } from "@/domain/identity";
import { createPhone, createPlate } from "../../support/identifiers";
import { setUpBookableVehicle } from "../support/scenarios";
import { createTicket, uploadTicketPhoto } from "../support/tickets";
import { isAllowed, openClients } from "./rules-client";

let server, partner, vehicleId, environment, clients;

beforeAll(async () => {
  ({ server, partner, vehicleId } = await setUpBookableVehicle());
  ({ environment, clients } = await openClients(server, { partner }));
});

afterAll(() => environment.cleanup());

function canUpdate(path, fields) {
  return isAllowed(updateDoc(doc(clients.partner, path), fields));
}

function canCreateTicket(overrides) {
  const ticket = createTicket(partner, overrides);
  return isAllowed(setDoc(doc(clients.partner, "supportTickets", ticket.id), ticket));
}

describe("profile", () => {
  test.each([
    ["a Hindi name at the length limit", { name: "क".repeat(MAX_NAME_LENGTH) }],
    ["a parsed UPI ID", { upiId: parseUpi(" Sample.Owner-1_a@OkBank ").value }],
    ["no UPI ID", { upiId: null }],
    ["Hindi", { language: "hi" }],
  ])("accepts %s", async (_, fields) => {
    expect(await canUpdate(`partners/${partner.id}`, fields)).toBe(true);
  });

  test("accepts every state that the form offers", async () => {
    for (const state of STATE_CODES) {
      expect([state, await canUpdate(`partners/${partner.id}`, { state })]).toEqual([state, true]);
    }
  });

  test.each([
    ["a verification", { verification: "pending" }],
    ["a partner type", { type: "fleet", businessName: "Sample Travels" }],
    ["a role", { role: "staff" }],
    ["a paid feature", { isPremium: true }],
    ["a phone number", { phone: "9000000010" }],
    ["a name past the limit", { name: "a".repeat(MAX_NAME_LENGTH + 1) }],
    ["a blank name", { name: "  " }],
    ["a removed field", { upiId: deleteField() }],
    ["a solo partner's business name", { businessName: "Sample Travels" }],
    ["a state code with a suffix", { state: "KAX" }],
    ["a malformed UPI ID", { upiId: "no handle" }],
    ["an unknown language", { language: "fr" }],
  ])("refuses %s", async (_, fields) => {
    expect(await canUpdate(`partners/${partner.id}`, fields)).toBe(false);
  });
});

test("an owner cannot grant their account a role", async () => {
  expect(await canUpdate(`accounts/${partner.id}`, { role: "staff" })).toBe(false);
});

test("an owner cannot approve their own document", async () => {
  const documentId = await sendDocument(server, partner, vehicleId, "permit");
  expect(await canUpdate(`documents/${documentId}`, { status: "approved" })).toBe(false);
});

test.each([{ text: "Changed." }, { read: "yes" }])("a notification refuses %j", async (fields) => {
  const [{ id }] = await server.listNotifications(partner, "vehicle_verified");
  expect(await canUpdate(`notifications/${id}`, fields)).toBe(false);
});

describe("offer", () => {
  test("of a verified vehicle switches off and on", async () => {
    const path = `serviceOffers/${vehicleId}_one_way`;
    expect(await canUpdate(path, { enabled: false })).toBe(true);
    expect(await canUpdate(path, { enabled: true })).toBe(true);
  });

  test("of an unverified vehicle switches off but not on", async () => {
    const id = await addVehicle(server, partner, { regNumber: createPlate() });
    const rates = { type: "one_way", perKmRate: 14, minKm: 100 };
    await partner.call("saveOffer", { vehicleId: id, rates });
    expect(await canUpdate(`serviceOffers/${id}_one_way`, { enabled: true })).toBe(false);
    expect(await canUpdate(`serviceOffers/${id}_one_way`, { enabled: false })).toBe(true);
  });

  test.each([{ perKmRate: 99 }, { enabled: 1 }])("refuses %j", async (fields) => {
    expect(await canUpdate(`serviceOffers/${vehicleId}_one_way`, fields)).toBe(false);
  });
});

describe("ticket", () => {
  test.each([
    ["Hindi text at the length limit", { text: "क".repeat(MAX_TEXT_LENGTH) }],
    ["a disputed plate", { disputedPlate: "DL01RTB1234" }],
    ["a disputed plate with no series", { disputedPlate: "TG090001" }],
  ])("accepts %s", async (_, fields) => {
    expect(await canCreateTicket(fields)).toBe(true);
  });

  test.each([
    ["text past the limit", { text: "a".repeat(MAX_TEXT_LENGTH + 1) }],
    ["an answer", { answer: "Approved." }],
    ["a status", { status: "closed" }],
    ["an unknown topic", { topic: "refund" }],
    ["an extra field", { priority: "high" }],
    ["a photo that was never uploaded", { photoKey: "missing.jpg" }],
  ])("refuses %s", async (_, fields) => {
    expect(await canCreateTicket(fields)).toBe(false);
  });

  test("accepts the owner's photo", async () => {
    expect(await canCreateTicket({ photoKey: await uploadTicketPhoto(partner) })).toBe(true);
  });

  test("refuses another partner's photo", async () => {
    const otherPartner = await registerPartner(server, createPhone(), "solo");
    expect(await canCreateTicket({ photoKey: await uploadTicketPhoto(otherPartner) })).toBe(false);
  });

  test("refuses a document's page as the photo", async () => {
    expect(await canCreateTicket({ photoKey: await uploadPage(partner) })).toBe(false);
  });
});
