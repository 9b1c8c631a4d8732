import type { TripAction } from "../bookings";
import type { NoFields } from "../common";
import type { DocumentInput } from "../documents";
import type { Rates } from "../fares";

interface BookingCall {
  requestId: string;
  bookingId: string;
}

export interface AddDriverInput {
  requestId: string;
  name: string;
  phone: string;
  licence: DocumentInput;
}

/** Fares, bookings, trips, drivers and account deletion. */
export interface OperationsContracts {
  saveOffer: { input: { vehicleId: string; rates: Rates }; output: NoFields };

  acceptBooking: { input: BookingCall; output: NoFields };
  declineBooking: { input: BookingCall & { reason: string }; output: NoFields };
  cancelBooking: { input: BookingCall & { reason: string }; output: NoFields };
  assignDriver: { input: BookingCall & { driverId: string }; output: NoFields };
  recordTripAction: { input: BookingCall & { action: TripAction }; output: NoFields };

  addDriver: { input: AddDriverInput; output: { driverId: string } };
  removeDriver: { input: { driverId: string }; output: NoFields };
  answerInvitation: { input: { partnerId: string; isAccepted: boolean }; output: NoFields };
  leaveFleet: { input: NoFields; output: NoFields };

  deleteAccount: { input: NoFields; output: NoFields };
}
