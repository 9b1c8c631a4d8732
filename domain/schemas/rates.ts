import * as v from "valibot";
import type { Rates } from "@/types/fares";
import { allowBlank, createIntegerSchema, rupeesSchema } from "./fields";

const kmSchema = createIntegerSchema(0, 10_000);
const distanceRateEntries = {
  perKmRate: rupeesSchema,
  extraKmRate: v.optional(allowBlank(rupeesSchema), null),
};

export const ratesSchema = v.pipe(
  v.variant("type", [
    v.strictObject({
      type: v.literal("hourly"),
      packageHours: createIntegerSchema(1, 24),
      packageKm: kmSchema,
      packageFare: rupeesSchema,
      extraHourRate: rupeesSchema,
      extraKmRate: rupeesSchema,
      perKmRate: v.optional(rupeesSchema),
    }),
    v.strictObject({ type: v.literal("one_way"), minKm: kmSchema, ...distanceRateEntries }),
    v.strictObject({
      type: v.literal("round_trip"),
      minKmPerDay: kmSchema,
      ...distanceRateEntries,
    }),
  ]),
  v.transform((rates): Rates =>
    rates.type === "hourly"
      ? { ...rates, perKmRate: rates.extraKmRate }
      : { ...rates, extraKmRate: rates.extraKmRate ?? rates.perKmRate },
  ),
);
