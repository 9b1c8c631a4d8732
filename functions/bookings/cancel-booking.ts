import * as v from "valibot";
import { AppError } from "@/domain/app-error";
import { canPartnerCancel, getBookingPhase } from "@/domain/bookings";
import { textSchema } from "@/domain/schemas/fields";
import { defineCallable } from "../core/callable";
import {
  bookingCallEntries,
  createStatusError,
  notifyFleetDriver,
  updateOwnBooking,
} from "./booking-store";

export const cancelBooking = defineCallable<"cancelBooking">({
  role: "partner",
  schema: v.strictObject({ ...bookingCallEntries, reason: textSchema }),
  handle: (callContext, input) =>
    updateOwnBooking(callContext, input, (context, booking) => {
      if (getBookingPhase(booking, context.now) !== "upcoming")
        throw createStatusError(booking, context.now);
      if (!canPartnerCancel(booking, context.now))
        throw new AppError("cancel_too_late", "the booking's startAt has passed");
      notifyFleetDriver(context, booking, "booking_cancelled");
      return { ...booking, status: "cancelled", cancelledBy: "partner", reason: input.reason };
    }),
});
