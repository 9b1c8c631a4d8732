import * as v from "valibot";
import { AppError } from "@/domain/app-error";
import { getDriverKey } from "@/domain/drivers";
import { tripActionSchema } from "@/domain/schemas/trip";
import {
  applyTripAction,
  getEarliestStartTime,
  matchesRecordedValues,
  isStepRecorded,
} from "@/domain/trips";
import type { Account } from "@/types/accounts";
import type { Booking, TripAction, TripConflict } from "@/types/bookings";
import { defineCallable } from "../core/callable";
import type { TransactionContext } from "../core/context";
import { runIdempotent } from "../core/idempotency";
import { getMembershipEnd } from "../drivers/deactivate-driver";
import { bookingCallEntries, sendBookingNotification, writeBooking } from "./booking-store";
import { startTrip } from "./start-trip";

const MAX_DUPLICATE_ACTIONS = 30;
const NOTIFICATION_BY_STEP = {
  start: "trip_started",
  end: "trip_completed",
  payment: "payment_received",
} as const;

function hasStarted(booking: Booking, accountId: string): boolean {
  return (
    booking.startedBy === accountId ||
    booking.duplicateActions.some((action) => action.accountId === accountId)
  );
}

/** A former driver can only report a trip of their own; a removed one, a trip begun before removal. */
async function canRecord(
  { transaction }: TransactionContext,
  booking: Booking,
  caller: Account,
  action: TripAction,
): Promise<boolean> {
  if (caller.id === booking.partnerId) return caller.role === "partner";
  if (!booking.assignedDriverIds.includes(caller.id)) return false;
  if (hasStarted(booking, caller.id)) return true;

  const isInFleet = caller.role === "driver" && caller.partnerId === booking.partnerId;
  const isOwnTrip =
    booking.driverId === caller.id && (isInFleet || isStepRecorded(booking, "start"));
  const isTimelyStart = action.type === "start" && action.tappedAt >= getEarliestStartTime(booking);
  if (!isOwnTrip && !isTimelyStart) return false;
  if (isInFleet) return true;
  const driver = await transaction.get(
    "drivers",
    getDriverKey({ partnerId: booking.partnerId, id: caller.id }),
  );
  return action.tappedAt < (getMembershipEnd(driver) ?? 0);
}

function flagBooking(
  context: TransactionContext,
  booking: Booking,
  conflicts: TripConflict[],
): Booking {
  const newConflicts = conflicts.filter((conflict) => !booking.conflicts.includes(conflict));
  if (newConflicts.length === 0) return booking;
  sendBookingNotification(context, booking, "trip_flagged");
  return { ...booking, conflicts: [...booking.conflicts, ...newConflicts], flaggedAt: context.now };
}

/** Keeps a second report of a step beside the first, for the owner and staff to settle. */
function recordDuplicate(
  context: TransactionContext,
  booking: Booking,
  action: TripAction,
  accountId: string,
): Booking {
  if (booking.duplicateActions.length >= MAX_DUPLICATE_ACTIONS) {
    throw new AppError(
      "booking_changed",
      `the booking has ${MAX_DUPLICATE_ACTIONS} duplicate actions`,
    );
  }
  const duplicateActions = [...booking.duplicateActions, { ...action, accountId }];
  return flagBooking(context, { ...booking, duplicateActions }, ["recorded_twice"]);
}

async function recordStep(
  context: TransactionContext,
  booking: Booking,
  action: TripAction,
  callerId: string,
): Promise<Booking> {
  if (action.type === "start") {
    const result = await startTrip(context, booking, action, callerId);
    return flagBooking(context, result.booking, result.conflicts);
  }
  const previousStep = action.type === "end" ? "start" : "end";
  if (!isStepRecorded(booking, previousStep)) {
    throw new AppError(
      "booking_changed",
      `action.type ${action.type} requires a recorded ${previousStep}`,
    );
  }
  return applyTripAction(booking, action);
}

export const recordTripAction = defineCallable<"recordTripAction">({
  role: "any",
  schema: v.strictObject({ ...bookingCallEntries, action: tripActionSchema }),
  handle: (callContext, input) =>
    runIdempotent(callContext, input.requestId, async (context) => {
      const { caller } = callContext;
      const action = { ...input.action, tappedAt: Math.min(input.action.tappedAt, context.now) };
      const booking = await context.transaction.get("bookings", input.bookingId);
      if (!booking || !(await canRecord(context, booking, caller, action))) {
        throw new AppError("not_found", "bookingId matches no record");
      }

      const isParticipant = [booking.partnerId, booking.driverId].includes(caller.id);
      const isSecondTrip = isStepRecorded(booking, "start") && !isParticipant;
      if (
        isSecondTrip ||
        (isStepRecorded(booking, action.type) && !matchesRecordedValues(booking, action))
      ) {
        writeBooking(context, recordDuplicate(context, booking, action, caller.id));
      } else if (!isStepRecorded(booking, action.type)) {
        const updated = await recordStep(context, booking, action, caller.id);
        writeBooking(context, updated);
        const isSilent = caller.id === booking.partnerId;
        sendBookingNotification(context, updated, NOTIFICATION_BY_STEP[action.type], { isSilent });
      }
      return {};
    }),
});
