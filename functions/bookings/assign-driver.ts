import * as v from "valibot";
import { getBookingPhase, setBookingDriver } from "@/domain/bookings";
import { idSchema } from "@/domain/schemas/fields";
import { defineCallable } from "../core/callable";
import { requireAvailableDriver } from "./availability";
import {
  bookingCallEntries,
  createStatusError,
  notifyFleetDriver,
  updateOwnBooking,
} from "./booking-store";

export const assignDriver = defineCallable<"assignDriver">({
  role: "partner",
  schema: v.strictObject({ ...bookingCallEntries, driverId: idSchema }),
  handle: (callContext, input) =>
    updateOwnBooking(callContext, input, async (context, booking) => {
      const { transaction, now } = context;
      if (getBookingPhase(booking, now) !== "upcoming") throw createStatusError(booking, now);
      if (booking.driverId === input.driverId) return booking;

      const assigned = setBookingDriver(
        booking,
        await requireAvailableDriver(transaction, booking, input.driverId, now),
      );
      notifyFleetDriver(context, booking, "trip_unassigned");
      notifyFleetDriver(context, assigned, "trip_assigned");
      return assigned;
    }),
});
