import { getBookingPhase } from "@/domain/bookings";
import { type Context, runInTransaction, type TransactionContext } from "../core/context";
import { processRecords } from "../core/paging";
import { selectDueBookings } from "../core/queries";
import { sendBookingNotification, writeBooking } from "./booking-store";

async function closeBooking(context: TransactionContext, bookingId: string): Promise<void> {
  const booking = await context.transaction.get("bookings", bookingId);
  if (!booking || getBookingPhase(booking, context.now) === booking.phase) return;
  writeBooking(context, booking);
  if (booking.status === "requested") sendBookingNotification(context, booking, "request_expired");
}

/** Expires unanswered requests, and moves bookings that were never started to `past`. */
export async function expireRequests(context: Context): Promise<void> {
  await processRecords(context, selectDueBookings(context.now), ({ id }) =>
    runInTransaction(context, (transactionContext) => closeBooking(transactionContext, id)),
  );
}
