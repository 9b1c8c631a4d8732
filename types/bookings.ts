import type { Coordinates, EpochMs } from "./common";
import type { BillLine, Rates, ServiceType } from "./fares";
import type { VehicleDetails } from "./vehicles";

export type BookingStatus =
  | "requested"
  | "accepted"
  | "declined"
  | "expired"
  | "assigned"
  | "started"
  | "completed"
  | "cancelled";

/** The list that a booking appears in. */
export type BookingPhase = "request" | "upcoming" | "ongoing" | "past";

export const PAYMENT_METHODS = ["cash", "upi", "other"] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export interface Location extends Coordinates {
  address: string;
}

export interface TripEndValues {
  /** The start reading, which the driver can correct at the end. */
  odoStart: number;
  odoEnd: number;
  tolls: number;
  interstateTax: number;
  /** A corrected duration, or null to bill the measured one. */
  correctedMinutes: number | null;
}

/** `tappedAt` is the device's time at the tap, corrected by the last known server offset. */
export type TripAction = { tappedAt: EpochMs } & (
  | { type: "start"; odoStart: number; wasOffline: boolean }
  | ({ type: "end" } & TripEndValues)
  | { type: "payment"; method: PaymentMethod }
);

/** Why a trip cannot be started. */
export type StartBlocker =
  | "booking_cancelled"
  | "booking_changed"
  | "driver_unassigned"
  | "driver_reassigned"
  | "start_too_early"
  | "start_too_late"
  | "vehicle_not_verified"
  | "licence_not_valid";

/** What was wrong with a trip that the server recorded because it had already been driven. */
export type TripConflict = StartBlocker | "recorded_twice";

/** `bookings/{id}` */
export interface Booking {
  id: string;
  partnerId: string;
  vehicleId: string;
  /** A copy that outlives the vehicle; null once anonymised. */
  vehicle: VehicleDetails | null;
  driverId: string | null;
  driverName: string | null;
  /** Every driver who was ever assigned. Any of them may have started the trip offline. */
  assignedDriverIds: string[];
  /** The partner's UPI ID, copied because a fleet driver cannot read the partner. */
  upiId: string | null;

  customerFirstName: string;
  maskedPhone: string;
  service: ServiceType;
  pickup: Location;
  drop: Location | null;
  routePolyline: string | null;
  startAt: EpochMs;
  endAt: EpochMs | null;
  /** `endAt`, or its estimate. The booking blocks its vehicle and driver until then. */
  windowEndAt: EpochMs;
  days: number;
  quotedKm: number;
  quotedFare: number;
  rates: Rates;

  status: BookingStatus;
  phase: BookingPhase;
  /** When the expiry job moves the booking to `past`; null if time alone never does. */
  phaseEndsAt: EpochMs | null;
  respondBy: EpochMs;
  /** The reason for a decline or a cancellation. */
  reason: string | null;
  cancelledBy: "partner" | "customer" | null;

  startedBy: string | null;
  startedAt: EpochMs | null;
  endedAt: EpochMs | null;
  odoStart: number | null;
  /** The reading entered at Start, before any correction at End. */
  firstOdoStart: number | null;
  odoEnd: number | null;
  billedMinutes: number | null;
  tolls: number;
  interstateTax: number;
  billLines: BillLine[];
  finalAmount: number | null;
  paymentStatus: "unpaid" | "paid";
  paymentMethod: PaymentMethod | null;
  paidAt: EpochMs | null;

  conflicts: TripConflict[];
  flaggedAt: EpochMs | null;
  /** Actions that arrived after the same step had been recorded with other figures. */
  duplicateActions: (TripAction & { accountId: string })[];
  createdAt: EpochMs;
}
