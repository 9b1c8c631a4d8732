import * as v from "valibot";
import { AppError } from "@/domain/app-error";
import { getBookingWindow, quoteFare } from "@/domain/bookings";
import { getOfferRates } from "@/domain/offers";
import { stateSchema } from "@/domain/schemas/account";
import { pickVehicleDetails } from "@/domain/vehicle-details";
import type { BookableVehicle, TripPlan } from "@/types/contracts/staff";
import type { ServiceOffer } from "@/types/fares";
import { VEHICLE_CATEGORIES } from "@/types/vehicles";
import { defineCallable } from "../core/callable";
import type { Context } from "../core/context";
import { cursorSchema, readPage } from "../core/paging";
import { selectEnabledOffers } from "../core/queries";
import { requireAvailableVehicle } from "./availability";
import { assertValidTimes, tripPlanEntries } from "./trip-plan";

/** Resolves to null if `createBookingRequest` would refuse the offer's vehicle for `plan`. */
async function quoteOffer(
  { database, now }: Context,
  offer: ServiceOffer,
  plan: TripPlan,
): Promise<BookableVehicle | null> {
  const { partnerId, vehicleId } = offer;
  const rates = getOfferRates(offer);
  try {
    const reservation = { partnerId, vehicleId, ...getBookingWindow(plan, rates) };
    const { vehicle, partner } = await requireAvailableVehicle(database, reservation, now);
    const { id, ac, photoKeys } = vehicle;
    const { city, state } = partner;
    const quotedFare = quoteFare(plan, rates);
    return {
      ...pickVehicleDetails(vehicle),
      id,
      partnerId,
      ac,
      photoKeys,
      city,
      state,
      rates,
      quotedFare,
    };
  } catch (error) {
    if (error instanceof AppError) return null;
    throw error;
  }
}

export const findBookableVehicles = defineCallable<"findBookableVehicles">({
  role: "staff",
  schema: v.strictObject({
    ...tripPlanEntries,
    category: v.optional(v.picklist(VEHICLE_CATEGORIES)),
    state: v.optional(stateSchema),
    cursor: cursorSchema,
  }),
  async handle(context, { category, state, cursor, ...plan }) {
    assertValidTimes(plan, context.now);
    const page = await readPage(context, selectEnabledOffers(plan.service, category), cursor);
    const quotes = await Promise.all(page.items.map((offer) => quoteOffer(context, offer, plan)));
    const items = quotes
      .filter((quote) => quote !== null)
      .filter((quote) => !state || quote.state === state);
    return { items, nextCursor: page.nextCursor };
  },
});
