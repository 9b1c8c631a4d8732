import * as v from "valibot";
import { FARE_FIELDS_BY_SERVICE } from "@/domain/offers";
import { rupeesSchema } from "@/domain/schemas/fields";
import { FARE_FIELDS, SERVICE_TYPES } from "@/types/fares";
import { VEHICLE_CATEGORIES } from "@/types/vehicles";
import { defineCallable } from "../core/callable";

const MAX_RANGES_PER_CALL = 200;

const rangeSchema = v.pipe(
  v.strictObject({
    category: v.picklist(VEHICLE_CATEGORIES),
    type: v.picklist(SERVICE_TYPES),
    field: v.picklist(FARE_FIELDS),
    min: rupeesSchema,
    max: rupeesSchema,
  }),
  v.forward(
    v.check(({ type, field }) => FARE_FIELDS_BY_SERVICE[type].includes(field)),
    ["field"],
  ),
  v.forward(
    v.check(({ min, max }) => min <= max),
    ["min"],
  ),
);

export const setMarketRanges = defineCallable<"setMarketRanges">({
  role: "staff",
  schema: v.strictObject({
    ranges: v.pipe(v.array(v.unknown()), v.maxLength(MAX_RANGES_PER_CALL), v.array(rangeSchema)),
  }),
  handle: ({ database, now }, { ranges }) =>
    database.runTransaction(async (transaction) => {
      for (const range of ranges) {
        const id = `${range.category}_${range.type}_${range.field}`;
        transaction.set("marketRanges", id, { ...range, id, updatedAt: now });
      }
      return {};
    }),
});
