import * as v from "valibot";
import { getBookingStatus, setBookingDriver } from "@/domain/bookings";
import { defineCallable } from "../core/callable";
import { requireAvailableVehicle } from "./availability";
import { bookingCallEntries, createStatusError, updateOwnBooking } from "./booking-store";

export const acceptBooking = defineCallable<"acceptBooking">({
  role: "partner",
  schema: v.strictObject(bookingCallEntries),
  handle: (context, input) =>
    updateOwnBooking(context, input, async ({ transaction, now }, booking) => {
      if (getBookingStatus(booking, now) !== "requested") throw createStatusError(booking, now);
      // The overlap query also reads the competing requests, so concurrent accepts are serialised.
      const { partner, soloDriver } = await requireAvailableVehicle(transaction, booking, now);
      return { ...setBookingDriver(booking, soloDriver), upiId: partner.upiId };
    }),
});
