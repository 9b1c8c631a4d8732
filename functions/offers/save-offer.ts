import * as v from "valibot";
import { AppError } from "@/domain/app-error";
import { getOfferId, listRangeViolations } from "@/domain/offers";
import { idSchema } from "@/domain/schemas/fields";
import { ratesSchema } from "@/domain/schemas/rates";
import type { MarketRange, Rates } from "@/types/fares";
import { defineCallable, requireOwnRecord } from "../core/callable";
import { selectMarketRanges } from "../core/queries";

function assertWithinRanges(rates: Rates, ranges: MarketRange[]): void {
  const [violation] = listRangeViolations(rates, ranges);
  if (!violation) return;
  const { field, range } = violation;
  if (!range)
    throw new AppError("range_missing", `no market range is set for rates.${field}`, { field });
  const { min, max } = range;
  throw new AppError("fare_out_of_range", `rates.${field} is outside ${min}-${max}`, {
    field,
    min,
    max,
  });
}

export const saveOffer = defineCallable<"saveOffer">({
  role: "partner",
  schema: v.strictObject({ vehicleId: idSchema, rates: ratesSchema }),
  handle: ({ database, caller, now }, { vehicleId, rates }) =>
    database.runTransaction(async (transaction) => {
      const id = getOfferId(vehicleId, rates.type);
      const { category } = requireOwnRecord(
        await transaction.get("vehicles", vehicleId),
        caller,
        "vehicleId",
      );
      const [offer, ranges] = await Promise.all([
        transaction.get("serviceOffers", id),
        database.query(selectMarketRanges(category, rates.type)),
      ]);
      assertWithinRanges(rates, ranges);

      const enabled = offer?.enabled ?? false;
      transaction.set("serviceOffers", id, {
        ...rates,
        id,
        partnerId: caller.id,
        vehicleId,
        category,
        enabled,
        updatedAt: now,
      });
      return {};
    }),
});
