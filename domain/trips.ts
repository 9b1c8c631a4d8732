import { HOUR_MS, MINUTE_MS } from "@/constants/time";
import type { Driver } from "@/types/accounts";
import type { Booking, StartBlocker, TripAction } from "@/types/bookings";
import type { EpochMs } from "@/types/common";
import type { Vehicle } from "@/types/vehicles";
import { isAwaitingStart } from "./bookings";
import { dayInIndia } from "./calendar";
import { hasCoverageIfApproved } from "./document-state";
import { computeBill } from "./fare";
import { canVehicleStartTrip } from "./vehicle-status";

const EARLY_START_MS = 2 * HOUR_MS;
const DISTANCE_TOLERANCE_KM = 100;

export function getEarliestStartTime(booking: Booking): EpochMs {
  return booking.startAt - EARLY_START_MS;
}

/** The records that decide whether a trip may start. One that the caller cannot read is null. */
interface TripResources {
  vehicle: Vehicle | null;
  driver: Driver | null;
}

export function listStartBlockers(
  booking: Booking,
  { vehicle, driver }: TripResources,
  time: EpochMs,
): StartBlocker[] {
  const day = dayInIndia(time);
  const conditions: [StartBlocker, boolean][] = [
    ["booking_cancelled", booking.status === "cancelled"],
    ["driver_unassigned", booking.status === "accepted"],
    ["booking_changed", booking.status !== "cancelled" && !isAwaitingStart(booking)],
    ["start_too_late", time >= booking.windowEndAt],
    ["vehicle_not_verified", vehicle !== null && !canVehicleStartTrip(vehicle, day)],
    ["licence_not_valid", driver !== null && !hasCoverageIfApproved(driver.documents.licence, day)],
    ["start_too_early", time < getEarliestStartTime(booking)],
  ];
  return conditions.filter(([, isBlocked]) => isBlocked).map(([blocker]) => blocker);
}

/** Counts whole minutes from the later of Start and the booked time. */
export function measureTripMinutes(booking: Booking, endTime: EpochMs): number {
  const startTime = Math.max(booking.startedAt ?? 0, booking.startAt);
  return Math.max(0, Math.floor((endTime - startTime) / MINUTE_MS));
}

/** True if `km` is so far from the quote that a reading was probably mistyped. */
export function isDistanceUnusual({ quotedKm }: Booking, km: number): boolean {
  return km > 2 * quotedKm + DISTANCE_TOLERANCE_KM || km < quotedKm / 4;
}

/** True if tolls and tax exceed the fare, as when two tolls are typed as `120,150`. */
export function areChargesUnusual({ quotedFare }: Booking, charges: number): boolean {
  return charges > quotedFare;
}

export function isStepRecorded(booking: Booking, step: TripAction["type"]): boolean {
  const stepTimes = { start: booking.startedAt, end: booking.endedAt, payment: booking.paidAt };
  return stepTimes[step] !== null;
}

/** True if recording `action` would leave the booking's figures as they are. */
export function matchesRecordedValues(booking: Booking, action: TripAction): boolean {
  if (action.type === "start") return action.odoStart === booking.firstOdoStart;
  if (action.type === "payment") return action.method === booking.paymentMethod;
  const fields = ["odoStart", "odoEnd", "tolls", "interstateTax"] as const;
  const hasSameMinutes =
    action.correctedMinutes === null || action.correctedMinutes === booking.billedMinutes;
  return hasSameMinutes && fields.every((field) => action[field] === booking[field]);
}

function endTrip(booking: Booking, action: Extract<TripAction, { type: "end" }>): Booking {
  const { odoStart, odoEnd, tolls, interstateTax } = action;
  const minutes = action.correctedMinutes ?? measureTripMinutes(booking, action.tappedAt);
  const { quotedKm, days } = booking;
  const bill = computeBill(booking.rates, {
    km: odoEnd - odoStart,
    quotedKm,
    minutes,
    days,
    tolls,
    interstateTax,
  });
  return {
    ...booking,
    status: "completed",
    endedAt: action.tappedAt,
    odoStart,
    odoEnd,
    tolls,
    interstateTax,
    billedMinutes: minutes,
    billLines: bill.lines,
    finalAmount: bill.total,
  };
}

/** Applies an action once. The server stores the result, and the app shows it while it is queued. */
export function applyTripAction(booking: Booking, action: TripAction): Booking {
  if (isStepRecorded(booking, action.type)) return booking;
  if (action.type === "end") return endTrip(booking, action);
  if (action.type === "payment") {
    return {
      ...booking,
      paymentStatus: "paid",
      paymentMethod: action.method,
      paidAt: action.tappedAt,
    };
  }
  const { odoStart, tappedAt } = action;
  return { ...booking, status: "started", startedAt: tappedAt, odoStart, firstOdoStart: odoStart };
}
