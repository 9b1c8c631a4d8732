import { AppError } from "@/domain/app-error";
import { areWindowsOverlapping, type BookingWindow, isBlocking } from "@/domain/bookings";
import { dayInIndia } from "@/domain/calendar";
import { canDrive, getDriverKey } from "@/domain/drivers";
import { getVehicleState } from "@/domain/vehicle-status";
import type { Driver, Partner } from "@/types/accounts";
import type { Booking } from "@/types/bookings";
import type { EpochMs } from "@/types/common";
import type { Vehicle } from "@/types/vehicles";
import type { Reader } from "../core/database";
import { MAX_OPEN_BOOKINGS, selectOpenBookings } from "../core/queries";

/** A window to reserve. `id` is set when it belongs to an existing booking. */
type Reservation = BookingWindow & Pick<Booking, "partnerId" | "vehicleId"> & { id?: string };

export function assertNoBlockingBookings(bookings: Booking[], now: EpochMs): void {
  const startTimes = bookings
    .filter((booking) => isBlocking(booking, now))
    .map(({ startAt }) => startAt);
  if (startTimes.length === 0) return;
  const params = { bookingCount: startTimes.length, startAt: Math.min(...startTimes) };
  throw new AppError(
    "bookings_block_deletion",
    `${startTimes.length} bookings are upcoming or ongoing`,
    params,
  );
}

function assertNoOverlap(
  bookings: Booking[],
  reservation: Reservation,
  code: "vehicle_busy" | "driver_busy",
  now: EpochMs,
): void {
  if (bookings.length >= MAX_OPEN_BOOKINGS) {
    throw new AppError(
      "booking_limit",
      `the limit of ${MAX_OPEN_BOOKINGS} open bookings is reached`,
    );
  }
  const overlap = bookings.find(
    (booking) =>
      booking.id !== reservation.id &&
      isBlocking(booking, now) &&
      areWindowsOverlapping(booking, reservation),
  );
  if (overlap)
    throw new AppError(code, `the window overlaps booking ${overlap.id}`, {
      startAt: overlap.startAt,
    });
}

export async function requireAvailableDriver(
  reader: Reader,
  reservation: Reservation,
  driverId: string,
  now: EpochMs,
): Promise<Driver> {
  const { partnerId } = reservation;
  const [driver, bookings] = await Promise.all([
    reader.get("drivers", getDriverKey({ partnerId, id: driverId })),
    reader.query(selectOpenBookings({ partnerId, driverId })),
  ]);
  if (driver?.status !== "active")
    throw new AppError("not_found", "driverId matches no active driver");
  if (!canDrive(driver, dayInIndia(now))) {
    throw new AppError("licence_not_valid", "the driver has no approved, unexpired licence");
  }
  assertNoOverlap(bookings, reservation, "driver_busy", now);
  return driver;
}

interface AvailableVehicle {
  vehicle: Vehicle;
  partner: Partner;
  /** The owner of a solo partner, who drives every trip; null for a fleet. */
  soloDriver: Driver | null;
}

/** Derives the vehicle's status at `now`, so the result does not depend on the expiry job. */
export async function requireAvailableVehicle(
  reader: Reader,
  reservation: Reservation,
  now: EpochMs,
): Promise<AvailableVehicle> {
  const { partnerId, vehicleId } = reservation;
  const [vehicle, partner, bookings] = await Promise.all([
    reader.get("vehicles", vehicleId),
    reader.get("partners", partnerId),
    reader.query(selectOpenBookings({ partnerId, vehicleId })),
  ]);
  const isPartnerVerified = partner?.verification === "verified";
  if (
    !vehicle ||
    !partner ||
    getVehicleState({ ...vehicle, isPartnerVerified }, dayInIndia(now)).status !== "verified"
  ) {
    throw new AppError("vehicle_not_verified", "the vehicle is not verified today");
  }
  assertNoOverlap(bookings, reservation, "vehicle_busy", now);
  const soloDriver =
    partner.type === "solo"
      ? await requireAvailableDriver(reader, reservation, partnerId, now)
      : null;
  return { vehicle, partner, soloDriver };
}
