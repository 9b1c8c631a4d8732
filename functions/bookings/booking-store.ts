import { AppError } from "@/domain/app-error";
import { getBookingStatus, updateBookingPhase } from "@/domain/bookings";
import { idSchema, requestIdSchema } from "@/domain/schemas/fields";
import type { Booking } from "@/types/bookings";
import type { EpochMs, NoFields } from "@/types/common";
import type { NotificationCode } from "@/types/notifications";
import { type CallContext, requireOwnRecord } from "../core/callable";
import type { TransactionContext } from "../core/context";
import { runIdempotent } from "../core/idempotency";
import { sendNotification } from "../notifications/send-notification";

export const bookingCallEntries = { requestId: requestIdSchema, bookingId: idSchema };

export function writeBooking({ transaction, now }: TransactionContext, booking: Booking): void {
  transaction.set("bookings", booking.id, updateBookingPhase(booking, now));
}

/** Replaces one of the caller's bookings with the result of `update`, once for each `requestId`. */
export function updateOwnBooking(
  callContext: CallContext,
  { requestId, bookingId }: { requestId: string; bookingId: string },
  update: (context: TransactionContext, booking: Booking) => Promise<Booking> | Booking,
): Promise<NoFields> {
  return runIdempotent(callContext, requestId, async (context) => {
    const booking = requireOwnRecord(
      await context.transaction.get("bookings", bookingId),
      callContext.caller,
      "bookingId",
    );
    writeBooking(context, await update(context, booking));
    return {};
  });
}

/** Creates the error for an action that the booking's current status does not allow. */
export function createStatusError(booking: Booking, now: EpochMs): AppError {
  const status = getBookingStatus(booking, now);
  const message = `the action is not allowed for a booking with status ${status}`;
  if (status === "expired") return new AppError("request_expired", message);
  return new AppError(status === "cancelled" ? "booking_cancelled" : "booking_changed", message);
}

export function sendBookingNotification(
  context: TransactionContext,
  booking: Booking,
  code: NotificationCode,
  recipient: { recipientId?: string; isSilent?: boolean } = {},
): void {
  const { id, partnerId, vehicle, startAt, finalAmount, quotedFare } = booking;
  sendNotification(
    context,
    { partnerId, ...recipient },
    {
      code,
      params: { plate: vehicle?.regNumber ?? "", startAt, amount: finalAmount ?? quotedFare },
      target: { screen: "booking", bookingId: id },
    },
  );
}

/** Notifies the booking's driver, unless there is none or the owner drives. */
export function notifyFleetDriver(
  context: TransactionContext,
  booking: Booking,
  code: NotificationCode,
): void {
  if (booking.driverId !== null && booking.driverId !== booking.partnerId) {
    sendBookingNotification(context, booking, code, { recipientId: booking.driverId });
  }
}
