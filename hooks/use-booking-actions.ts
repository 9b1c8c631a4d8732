import { randomUUID } from "expo-crypto";
import { useRef } from "react";
import { useAccount } from "@/context/account-context";
import { useSession } from "@/context/session-context";
import { listExpirableDocuments } from "@/domain/owned-documents";
import { isTripUncovered } from "@/domain/trip-coverage";
import { listStartBlockers } from "@/domain/trips";
import type { Booking, StartBlocker, TripAction } from "@/types/bookings";
import type { EpochMs } from "@/types/common";
import type { FunctionInput } from "@/types/contracts";
import type { OwnedDocument } from "@/types/documents";
import { type Action, useAction } from "./use-action";
import { useClock, useToday } from "./use-clock";
import { useDriver } from "./use-drivers";
import { useVehicle } from "./use-vehicles";

type BookingFunction = "acceptBooking" | "declineBooking" | "cancelBooking" | "assignDriver";
type BookingFields<Name extends BookingFunction> = Omit<
  FunctionInput<Name>,
  "requestId" | "bookingId"
>;

/** Calls a booking function. Repeating a failed call reuses its id, in case only the reply was lost. */
export function useBookingFunction<Name extends BookingFunction>(
  name: Name,
  bookingId: string,
): Action<[fields: BookingFields<Name>]> {
  const { callFunction } = useSession();
  const unconfirmedCall = useRef<{ signature: string; requestId: string } | null>(null);
  return useAction(async (fields: BookingFields<Name>) => {
    const signature = JSON.stringify([bookingId, fields]);
    const requestId =
      unconfirmedCall.current?.signature === signature
        ? unconfirmedCall.current.requestId
        : randomUUID();
    unconfirmedCall.current = { signature, requestId };
    await callFunction(name, { ...fields, requestId, bookingId } as FunctionInput<Name>);
    unconfirmedCall.current = null;
  });
}

/** Queues the action that `createAction` builds from the corrected time of the tap. */
export function useTripAction(
  booking: Booking,
): Action<[createAction: (tappedAt: EpochMs) => TripAction]> {
  const { queue, clock } = useSession();
  return useAction((createAction: (tappedAt: EpochMs) => TripAction) => {
    const input = {
      requestId: randomUUID(),
      bookingId: booking.id,
      action: createAction(clock.getNow()),
    };
    return queue.add({ name: "recordTripAction", input, booking });
  });
}

/** A fleet driver cannot read the vehicle or driver records, so for them the server checks those. */
export function useStartBlocker(booking: Booking): StartBlocker | null {
  const { partner } = useAccount();
  const vehicle = useVehicle(partner ? booking.vehicleId : null).record;
  const driver = useDriver(partner ? booking.driverId : null).record;
  return useClock((now) => listStartBlockers(booking, { vehicle, driver }, now)[0] ?? null);
}

/** Lists the documents that do not cover the whole trip. */
export function useUncoveredDocuments(booking: Booking): OwnedDocument[] {
  const { partner } = useAccount();
  const driverId = partner?.type === "solo" ? partner.id : booking.driverId;
  const vehicle = useVehicle(partner ? booking.vehicleId : null).record;
  const driver = useDriver(partner ? driverId : null).record;
  return listExpirableDocuments(
    vehicle ? [vehicle] : [],
    driver ? [driver] : [],
    useToday(),
  ).filter(({ state }) => isTripUncovered(state, booking));
}
