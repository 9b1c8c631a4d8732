import { runTransaction, setRecords } from "../fakes/firestore";
import { setConnected } from "../fakes/network";
import { PARTNER_ID } from "../support/records";
import { startSession } from "../support/session";

const TICKET = { id: "ticket-1", partnerId: PARTNER_ID };

let directWrites;

beforeEach(async () => {
  ({ directWrites } = await startSession());
});

test("offline, a write fails without reaching Firestore's memory", async () => {
  setConnected(false);
  await expect(directWrites.createTicket(TICKET)).rejects.toMatchObject({ code: "offline" });
  expect(runTransaction).not.toHaveBeenCalled();
});

test.each([
  ["unavailable", "network"],
  ["permission-denied", "forbidden"],
])("Firestore's %s is reported as %s", async (firestoreCode, code) => {
  runTransaction.mockRejectedValueOnce({ code: firestoreCode });
  await expect(directWrites.createTicket(TICKET)).rejects.toMatchObject({ code });
});

test("a ticket repeated after a dropped reply succeeds, although the rules deny it", async () => {
  setRecords("supportTickets", [TICKET]);
  runTransaction.mockRejectedValueOnce({ code: "permission-denied" });
  await expect(directWrites.createTicket(TICKET)).resolves.toBeUndefined();
});
