import { DAY_MS } from "@/constants/time";
import { createFunctions } from "@/functions/create-functions";
import { createList } from "../support/outcomes";
import { recordTripAction, setUpBooking } from "../support/scenarios";
import { shareScenario } from "../support/shared-scenario";
import { START_TIME } from "../support/test-server";
import { storeTicket, uploadTicketPhoto } from "../support/tickets";

let scenario, server, partner, getBooking, functions;

shareScenario(async () => {
  scenario = await setUpBooking();
  ({ server, partner, getBooking } = scenario);
  functions = createFunctions(server.ports);
  return server;
});

describe("onPartnerUpdated", () => {
  async function updateProfile(fields) {
    const reference = server.ports.firestore.doc(`partners/${partner.id}`);
    const before = await reference.get();
    await reference.update(fields);
    const data = { before, after: await reference.get() };
    await functions.onPartnerUpdated.run({ params: { id: partner.id }, data });
  }

  test("copies the name to the owner's driver record", async () => {
    await updateProfile({ name: "Renamed Owner" });
    expect(await server.listRecords("drivers")).toMatchObject([{ name: "Renamed Owner" }]);
  });

  test.each([
    [[], "sample@bank"],
    [["start"], "sample@bank"],
    [["start", "end"], "sample@bank"],
    [["start", "end", "payment"], null],
  ])("after the actions %j leaves the booking's UPI ID as %s", async (actionTypes, expected) => {
    for (const type of actionTypes) await recordTripAction(scenario, partner, type);
    await updateProfile({ upiId: "sample@bank" });
    expect((await getBooking()).upiId).toBe(expected);
  });

  test("copies the UPI ID past the first page of open bookings", async () => {
    const { partnerId, phase } = await getBooking();
    const copies = createList(1000, (index) => [
      `bookings/${index}`,
      { id: String(index), partnerId, phase, windowEndAt: 0, upiId: "sample@bank" },
    ]);
    await server.importRecords(Object.fromEntries(copies));
    await updateProfile({ upiId: "sample@bank" });
    expect((await getBooking()).upiId).toBe("sample@bank");
  });
});

describe("onTicketCreated", () => {
  async function deliverEvent(id) {
    await functions.onTicketCreated.run({
      params: { id },
      time: new Date(START_TIME).toISOString(),
    });
    return server.getRecord("supportTickets", id);
  }

  test("replaces the phone's time with the write's, however often it is delivered", async () => {
    const ticketId = await storeTicket(server, partner, {
      photoKey: await uploadTicketPhoto(partner),
    });
    const ticket = await deliverEvent(ticketId);
    expect(ticket.createdAt).toBe(START_TIME);
    expect(await deliverEvent(ticketId)).toEqual(ticket);
  });

  test("keeps the photo past the 30 days of an unused file", async () => {
    const fileKey = await uploadTicketPhoto(partner);
    await deliverEvent(await storeTicket(server, partner, { photoKey: fileKey }));
    server.advanceClock(31 * DAY_MS);
    await server.runJob("eraseUnusedFiles");
    expect(await server.callAsStaff("downloadFileChunk", { fileKey, chunkIndex: 0 })).toMatchObject(
      { chunkCount: 1 },
    );
  });

  test("drops a photo that was erased first, instead of failing on every retry", async () => {
    const photoKey = await uploadTicketPhoto(partner);
    const ticketId = await storeTicket(server, partner, { photoKey });
    await partner.call("deleteFile", { fileKey: photoKey });
    expect(await deliverEvent(ticketId)).toMatchObject({ photoKey: null, createdAt: START_TIME });
  });
});
