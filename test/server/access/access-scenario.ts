import { addConfirmedDriver, requestBooking } from "@/dev/seed/bookings";
import { registerPartner, sendDocument } from "@/dev/seed/listings";
import { createPhone } from "../../support/identifiers";
import { callWithRequestId, setUpBooking } from "../support/scenarios";
import { storeTicket } from "../support/tickets";

export const CALLER_NAMES = [
  "signedOut",
  "noRole",
  "owner",
  "otherPartner",
  "assignedDriver",
  "otherDriver",
  "removedDriver",
  "deletedAccount",
  "staff",
];

/** One fleet with a record of every kind, and one caller for each of `CALLER_NAMES`. */
export async function setUpAccessScenario() {
  const scenario = await setUpBooking({
    type: "fleet",
    documents: { insurance: { printedExpiryDate: "2027-03-20" } },
  });
  const { server, partner: owner, vehicleId, bookingId } = scenario;
  const callers = {
    signedOut: { id: null, call: server.createClient(null) },
    noRole: await server.signIn(createPhone()),
    owner,
    otherPartner: await registerPartner(server, createPhone(), "fleet"),
    assignedDriver: await addConfirmedDriver(server, owner, createPhone()),
    otherDriver: await addConfirmedDriver(server, owner, createPhone()),
    removedDriver: await addConfirmedDriver(server, owner, createPhone()),
    deletedAccount: await registerPartner(server, createPhone(), "solo"),
    staff: await server.getStaff(),
  };
  for (const { id } of [callers.removedDriver, callers.assignedDriver]) {
    await callWithRequestId(owner, "assignDriver", { bookingId, driverId: id });
  }
  await owner.call("removeDriver", { driverId: callers.removedDriver.id });
  await callers.deletedAccount.call("deleteAccount", {});

  return {
    ...scenario,
    callers,
    requestedBookingId: await requestBooking(server, vehicleId, {
      startAt: Date.parse("2027-03-05T10:00:00+05:30"),
    }),
    documentId: await sendDocument(server, owner, vehicleId, "permit"),
    ticketId: await storeTicket(server, owner),
  };
}
