import { randomUUID } from "node:crypto";
import { HOUR_MS } from "@/constants/time";
import { getOfferId } from "@/domain/offers";
import type { TripAction } from "@/types/bookings";
import type { EpochMs } from "@/types/common";
import type { BookingRequestInput } from "@/types/contracts/staff";
import type { DocumentInput } from "@/types/documents";
import type { DriverValues } from "@/types/drafts";
import type { Rates } from "@/types/fares";
import type { Caller, LocalServer } from "../emulator/local-server";
import { decidePendingVersions, prepareDocument } from "./listings";
import { SAMPLE_TRIP } from "./sample-trip";
import { SAMPLE_MARKET_RANGES } from "./market-ranges";

const SEDAN_RATES: Rates[] = [
  {
    type: "hourly",
    perKmRate: 13,
    extraKmRate: 13,
    packageHours: 8,
    packageKm: 80,
    packageFare: 1800,
    extraHourRate: 150,
  },
  { type: "one_way", perKmRate: 14, extraKmRate: 14, minKm: 130 },
  { type: "round_trip", perKmRate: 12, extraKmRate: 12, minKmPerDay: 250 },
];

export async function setSampleRanges(server: LocalServer): Promise<void> {
  await (await server.getStaff()).call("setMarketRanges", { ranges: SAMPLE_MARKET_RANGES });
}

/** Saves a sedan's fares and switches all three services on. The market ranges must be set. */
export async function enableServices(
  server: LocalServer,
  partner: Caller,
  vehicleId: string,
): Promise<void> {
  for (const rates of SEDAN_RATES) {
    await partner.call("saveOffer", { vehicleId, rates });
    await server.ports.database.merge("serviceOffers", getOfferId(vehicleId, rates.type), {
      enabled: true,
    });
  }
}

/** Creates a one-way request that starts in an hour, unless `overrides` differ. Resolves to its id. */
export async function requestBooking(
  server: LocalServer,
  vehicleId: string,
  overrides: Partial<BookingRequestInput> = {},
): Promise<string> {
  const input = {
    ...SAMPLE_TRIP,
    bookingId: randomUUID(),
    vehicleId,
    startAt: server.getNow() + HOUR_MS,
    ...overrides,
  };
  await (await server.getStaff()).call("createBookingRequest", input);
  return input.bookingId;
}

export async function createAcceptedBooking(
  server: LocalServer,
  partner: Caller,
  vehicleId: string,
  overrides?: Partial<BookingRequestInput>,
): Promise<string> {
  const bookingId = await requestBooking(server, vehicleId, overrides);
  await partner.call("acceptBooking", { requestId: randomUUID(), bookingId });
  return bookingId;
}

export async function completeTrip(
  driver: Caller,
  bookingId: string,
  tappedAt: EpochMs,
): Promise<void> {
  const actions: TripAction[] = [
    { type: "start", tappedAt, odoStart: 42_000, wasOffline: false },
    {
      type: "end",
      tappedAt,
      odoStart: 42_000,
      odoEnd: 42_158,
      tolls: 330,
      interstateTax: 0,
      correctedMinutes: null,
    },
    { type: "payment", tappedAt, method: "upi" },
  ];
  for (const action of actions)
    await driver.call("recordTripAction", { requestId: randomUUID(), bookingId, action });
}

/** Invites a driver, whose licence is then in review. Resolves to the driver's id. */
export async function addDriver(
  server: LocalServer,
  fleet: Caller,
  driver: DriverValues,
  licenceOverrides?: Partial<DocumentInput>,
): Promise<string> {
  const licence = await prepareDocument(server, fleet, "licence", licenceOverrides);
  const { driverId } = await fleet.call("addDriver", {
    ...driver,
    requestId: randomUUID(),
    licence,
  });
  return driverId;
}

/** Adds a driver with an approved licence, who accepts the invitation. */
export async function addConfirmedDriver(
  server: LocalServer,
  fleet: Caller,
  phone: string,
  name = "Sample Driver",
  licenceDays = 900,
): Promise<Caller> {
  const driverId = await addDriver(
    server,
    fleet,
    { name, phone },
    { printedExpiryDate: server.getDay(licenceDays) },
  );
  await decidePendingVersions(server, fleet, driverId);
  const driver = await server.signIn(phone);
  await driver.call("answerInvitation", { partnerId: fleet.id, isAccepted: true });
  return driver;
}
