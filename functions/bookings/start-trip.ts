import { MINUTE_MS } from "@/constants/time";
import { AppError } from "@/domain/app-error";
import { setBookingDriver } from "@/domain/bookings";
import { getDriverKey } from "@/domain/drivers";
import { applyTripAction, getEarliestStartTime, listStartBlockers } from "@/domain/trips";
import type { Booking, StartBlocker, TripAction } from "@/types/bookings";
import type { TransactionContext } from "../core/context";
import { notifyFleetDriver } from "./booking-store";

/** A Start that takes longer than this to arrive is treated like one tapped offline. */
const MAX_LIVE_DELAY_MS = MINUTE_MS;

/**
 * Refuses a blocked Start while the driver can still see the refusal. After that the trip may have
 * been driven, so it is recorded, and the blockers are returned as conflicts.
 */
export async function startTrip(
  context: TransactionContext,
  booking: Booking,
  action: Extract<TripAction, { type: "start" }>,
  callerId: string,
): Promise<{ booking: Booking; conflicts: StartBlocker[] }> {
  const { transaction, now } = context;
  const { partnerId } = booking;
  const driverId = callerId === partnerId ? (booking.driverId ?? callerId) : callerId;
  const [vehicle, driver] = await Promise.all([
    transaction.get("vehicles", booking.vehicleId),
    transaction.get("drivers", getDriverKey({ partnerId, id: driverId })),
  ]);
  // Removal erases a driver's licence, which does not show that it was invalid at the tap.
  const activeDriver = driver?.status === "active" ? driver : null;
  const blockers = listStartBlockers(booking, { vehicle, driver: activeDriver }, action.tappedAt);
  if (booking.driverId !== null && booking.driverId !== driverId)
    blockers.push("driver_reassigned");

  const [firstBlocker] = blockers;
  const isDelayed = action.wasOffline || now - action.tappedAt > MAX_LIVE_DELAY_MS;
  const wasEverAssigned = booking.assignedDriverIds.length > 0;
  if (firstBlocker && !(isDelayed && wasEverAssigned)) {
    const params = { earliestStartAt: getEarliestStartTime(booking) };
    throw new AppError(firstBlocker, `the trip cannot start: ${blockers.join(", ")}`, params);
  }
  if (booking.status === "assigned" && booking.driverId !== driverId)
    notifyFleetDriver(context, booking, "trip_unassigned");
  const started = applyTripAction(setBookingDriver(booking, driver), action);
  return { booking: { ...started, startedBy: callerId }, conflicts: blockers };
}
