import { getOutcome } from "../support/outcomes";
import { setUpPartner } from "../support/scenarios";
import { storeTicket } from "../support/tickets";

let server, partner;

beforeEach(async () => {
  ({ server, partner } = await setUpPartner());
});

function answerTicket(ticketId, status = "answered") {
  return server.callAsStaff("answerTicket", { ticketId, answer: "Send part B too.", status });
}

test("listOpenTickets lists unanswered tickets, oldest first", async () => {
  const newerId = await storeTicket(server, partner, { createdAt: 3 });
  const olderId = await storeTicket(server, partner, { createdAt: 2 });
  await answerTicket(await storeTicket(server, partner));
  expect((await server.callAsStaff("listOpenTickets", {})).items).toMatchObject([
    { id: olderId },
    { id: newerId },
  ]);
});

test("an answer notifies once, even when the ticket is then closed with it", async () => {
  const ticketId = await storeTicket(server, partner);
  await answerTicket(ticketId);
  await answerTicket(ticketId, "closed");
  expect(await server.getRecord("supportTickets", ticketId)).toMatchObject({
    answer: "Send part B too.",
    status: "closed",
  });
  expect(await server.listNotifications(partner, "ticket_answered")).toHaveLength(1);
});

test("an unknown ticket cannot be answered", async () => {
  expect(await getOutcome(answerTicket("unknown"))).toBe("not_found");
});
