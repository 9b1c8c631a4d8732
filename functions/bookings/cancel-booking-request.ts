import * as v from "valibot";
import { getBookingStatus, isAwaitingStart } from "@/domain/bookings";
import { idSchema, textSchema } from "@/domain/schemas/fields";
import { defineCallable, requireRecord } from "../core/callable";
import { runInTransaction } from "../core/context";
import {
  createStatusError,
  notifyFleetDriver,
  sendBookingNotification,
  writeBooking,
} from "./booking-store";

/** The customer's cancellation, of a request or of an accepted booking that has not started. */
export const cancelBookingRequest = defineCallable<"cancelBookingRequest">({
  role: "staff",
  schema: v.strictObject({ bookingId: idSchema, reason: textSchema }),
  handle: (callContext, { bookingId, reason }) =>
    runInTransaction(callContext, async (context) => {
      const booking = requireRecord(
        await context.transaction.get("bookings", bookingId),
        "bookingId",
      );
      const status = getBookingStatus(booking, context.now);
      if (status === "cancelled") return {};
      if (status !== "requested" && !isAwaitingStart(booking))
        throw createStatusError(booking, context.now);

      writeBooking(context, { ...booking, status: "cancelled", cancelledBy: "customer", reason });
      sendBookingNotification(context, booking, "booking_cancelled");
      notifyFleetDriver(context, booking, "booking_cancelled");
      return {};
    }),
});
