import * as v from "valibot";
import { getBookingStatus } from "@/domain/bookings";
import { textSchema } from "@/domain/schemas/fields";
import { defineCallable } from "../core/callable";
import { bookingCallEntries, createStatusError, updateOwnBooking } from "./booking-store";

export const declineBooking = defineCallable<"declineBooking">({
  role: "partner",
  schema: v.strictObject({ ...bookingCallEntries, reason: textSchema }),
  handle: (context, input) =>
    updateOwnBooking(context, input, ({ now }, booking) => {
      if (getBookingStatus(booking, now) !== "requested") throw createStatusError(booking, now);
      return { ...booking, status: "declined", reason: input.reason };
    }),
});
