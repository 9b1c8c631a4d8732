import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/constants/time";
import type { Driver } from "@/types/accounts";
import type { Booking, BookingPhase, BookingStatus } from "@/types/bookings";
import type { EpochMs } from "@/types/common";
import type { BookingRequestInput, TripPlan } from "@/types/contracts/staff";
import type { Rates } from "@/types/fares";
import type { Vehicle } from "@/types/vehicles";
import { computeBill } from "./fare";
import { pickVehicleDetails } from "./vehicle-details";

export const RESPONSE_TIMEOUT_MS = 15 * MINUTE_MS;
const ONE_WAY_KM_PER_HOUR = 40;
const MIN_ONE_WAY_HOURS = 2;

export type BookingWindow = Pick<Booking, "startAt" | "windowEndAt">;

function estimateDuration(plan: TripPlan, rates: Rates): number {
  if (rates.type === "hourly") return rates.packageHours * HOUR_MS;
  if (rates.type === "round_trip") return plan.days * DAY_MS;
  return Math.round(Math.max(MIN_ONE_WAY_HOURS, plan.quotedKm / ONE_WAY_KM_PER_HOUR) * HOUR_MS);
}

export function getBookingWindow(plan: TripPlan, rates: Rates): BookingWindow {
  return {
    startAt: plan.startAt,
    windowEndAt: plan.endAt ?? plan.startAt + estimateDuration(plan, rates),
  };
}

/** Windows that only touch do not overlap. */
export function areWindowsOverlapping(left: BookingWindow, right: BookingWindow): boolean {
  return left.startAt < right.windowEndAt && right.startAt < left.windowEndAt;
}

export function quoteFare(plan: TripPlan, rates: Rates): number {
  const { startAt, windowEndAt } = getBookingWindow(plan, rates);
  const { quotedKm, days } = plan;
  const minutes = (windowEndAt - startAt) / MINUTE_MS;
  return computeBill(rates, { km: quotedKm, quotedKm, minutes, days, tolls: 0, interstateTax: 0 })
    .total;
}

/** Returns the status at `now`, whether or not the expiry job has run. */
export function getBookingStatus(booking: Booking, now: EpochMs): BookingStatus {
  return booking.status === "requested" && now >= booking.respondBy ? "expired" : booking.status;
}

export function isAwaitingStart({ status }: Booking): boolean {
  return status === "accepted" || status === "assigned";
}

export function isPaymentDue({ status, paymentStatus }: Booking): boolean {
  return status === "completed" && paymentStatus === "unpaid";
}

export function getBookingPhase(booking: Booking, now: EpochMs): BookingPhase {
  const status = getBookingStatus(booking, now);
  if (status === "requested") return "request";
  if (status === "started") return "ongoing";
  return isAwaitingStart(booking) && now < booking.windowEndAt ? "upcoming" : "past";
}

/** Sets `status`, `phase` and `phaseEndsAt` to their values at `now`. */
export function updateBookingPhase(booking: Booking, now: EpochMs): Booking {
  const phase = getBookingPhase(booking, now);
  const phaseEnds = {
    request: booking.respondBy,
    upcoming: booking.windowEndAt,
    ongoing: null,
    past: null,
  };
  return {
    ...booking,
    status: getBookingStatus(booking, now),
    phase,
    phaseEndsAt: phaseEnds[phase],
  };
}

/** True while the booking reserves its vehicle and its driver. */
export function isBlocking(booking: Booking, now: EpochMs): boolean {
  return ["upcoming", "ongoing"].includes(getBookingPhase(booking, now));
}

export function canPartnerCancel(booking: Booking, now: EpochMs): boolean {
  return getBookingPhase(booking, now) === "upcoming" && now <= booking.startAt;
}

export function setBookingDriver(
  booking: Booking,
  driver: Pick<Driver, "id" | "name"> | null,
): Booking {
  if (!driver) return { ...booking, status: "accepted", driverId: null, driverName: null };
  return {
    ...booking,
    status: "assigned",
    driverId: driver.id,
    driverName: driver.name,
    assignedDriverIds: [...new Set([...booking.assignedDriverIds, driver.id])],
  };
}

export function createBooking(
  { bookingId, ...request }: BookingRequestInput,
  vehicle: Vehicle,
  rates: Rates,
  now: EpochMs,
): Booking {
  const respondBy = now + RESPONSE_TIMEOUT_MS;
  return {
    ...request,
    ...getBookingWindow(request, rates),
    id: bookingId,
    partnerId: vehicle.partnerId,
    vehicle: pickVehicleDetails(vehicle),
    driverId: null,
    driverName: null,
    assignedDriverIds: [],
    upiId: null,
    quotedFare: quoteFare(request, rates),
    rates,
    status: "requested",
    phase: "request",
    phaseEndsAt: respondBy,
    respondBy,
    reason: null,
    cancelledBy: null,
    startedBy: null,
    startedAt: null,
    endedAt: null,
    odoStart: null,
    firstOdoStart: null,
    odoEnd: null,
    billedMinutes: null,
    tolls: 0,
    interstateTax: 0,
    billLines: [],
    finalAmount: null,
    paymentStatus: "unpaid",
    paymentMethod: null,
    paidAt: null,
    conflicts: [],
    flaggedAt: null,
    duplicateActions: [],
    createdAt: now,
  };
}

/** Removes every field that identifies the partner, the vehicle, the driver or the customer. */
export function anonymizeBooking(booking: Booking): Booking {
  return {
    ...booking,
    partnerId: "",
    vehicleId: "",
    vehicle: null,
    driverId: null,
    driverName: null,
    assignedDriverIds: [],
    startedBy: null,
    upiId: null,
    customerFirstName: "",
    maskedPhone: "",
    pickup: { lat: 0, lng: 0, address: "" },
    drop: null,
    routePolyline: null,
    reason: null,
    duplicateActions: [],
  };
}
