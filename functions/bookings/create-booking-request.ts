import * as v from "valibot";
import { AppError } from "@/domain/app-error";
import { createBooking, getBookingStatus, getBookingWindow } from "@/domain/bookings";
import { getOfferId, getOfferRates } from "@/domain/offers";
import { idSchema, nameSchema, shortStringSchema, textSchema } from "@/domain/schemas/fields";
import { normalizeInput } from "@/domain/text";
import type { Booking } from "@/types/bookings";
import type { BookingRequestInput } from "@/types/contracts/staff";
import { defineCallable } from "../core/callable";
import { runInTransaction, type TransactionContext } from "../core/context";
import { requireAvailableVehicle } from "./availability";
import { sendBookingNotification, writeBooking } from "./booking-store";
import { assertValidTimes, tripPlanEntries } from "./trip-plan";

const MAX_POLYLINE_LENGTH = 8000;

const locationSchema = v.strictObject({
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lng: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
  address: textSchema,
});

const schema = v.strictObject({
  ...tripPlanEntries,
  bookingId: idSchema,
  vehicleId: idSchema,
  customerFirstName: nameSchema,
  // A masking service's number can be a landline, followed by pauses and a PIN.
  maskedPhone: v.pipe(
    shortStringSchema,
    v.transform((text) => normalizeInput(text).replace(/[ ()-]/g, "")),
    v.regex(/^\+?\d{6,15}(,+\d{1,10})?$/),
  ),
  pickup: locationSchema,
  drop: v.nullish(locationSchema, null),
  routePolyline: v.nullish(
    v.pipe(v.string(), v.maxLength(MAX_POLYLINE_LENGTH), v.regex(/^[?-~]+$/)),
    null,
  ),
});

async function writeRequest(
  context: TransactionContext,
  input: BookingRequestInput,
): Promise<Booking> {
  const { transaction, now } = context;
  assertValidTimes(input, now);
  const offer = await transaction.get("serviceOffers", getOfferId(input.vehicleId, input.service));
  if (!offer?.enabled)
    throw new AppError("service_off", `vehicleId has no enabled ${input.service} offer`);

  const rates = getOfferRates(offer);
  const reservation = {
    partnerId: offer.partnerId,
    vehicleId: offer.vehicleId,
    ...getBookingWindow(input, rates),
  };
  // A request reserves nothing, so its overlap query need not lock out other requests.
  const reader = { ...transaction, query: transaction.unlocked.query };
  const { vehicle } = await requireAvailableVehicle(reader, reservation, now);
  const booking = createBooking(input, vehicle, rates, now);
  writeBooking(context, booking);
  sendBookingNotification(context, booking, "request_received");
  return booking;
}

export const createBookingRequest = defineCallable<"createBookingRequest">({
  role: "staff",
  schema,
  handle: (callContext, input) =>
    runInTransaction(callContext, async (context) => {
      const booking =
        (await context.transaction.get("bookings", input.bookingId)) ??
        (await writeRequest(context, input));
      return {
        quotedFare: booking.quotedFare,
        respondBy: booking.respondBy,
        status: getBookingStatus(booking, context.now),
      };
    }),
});
