import * as v from "valibot";
import { MAX_ODOMETER_KM, MAX_TRIP_DAYS } from "@/constants/limits";
import { PAYMENT_METHODS } from "@/types/bookings";
import { allowBlank, createIntegerSchema, encodeMessage, rupeesSchema, timeSchema } from "./fields";

export const odometerSchema = createIntegerSchema(0, MAX_ODOMETER_KM);

const extraChargeSchema = v.pipe(
  allowBlank(rupeesSchema),
  v.transform((rupees) => rupees ?? 0),
);

const readingEntries = {
  odoStart: odometerSchema,
  odoEnd: odometerSchema,
  tolls: extraChargeSchema,
  interstateTax: extraChargeSchema,
};

const READING_ORDER_MESSAGE = encodeMessage("odometer_backwards");
const MAX_TRIP_HOURS = MAX_TRIP_DAYS * 24;

function areReadingsInOrder({ odoStart, odoEnd }: { odoStart: number; odoEnd: number }): boolean {
  return odoEnd >= odoStart;
}

export const tripEndFormSchema = v.pipe(
  v.object({
    ...readingEntries,
    hours: createIntegerSchema(0, MAX_TRIP_HOURS - 1),
    minutes: createIntegerSchema(0, 59),
  }),
  v.forward(
    v.check((values) => areReadingsInOrder(values), READING_ORDER_MESSAGE),
    ["odoEnd"],
  ),
);

export type TripEndForm = v.InferOutput<typeof tripEndFormSchema>;

export const tripActionSchema = v.variant("type", [
  v.strictObject({
    type: v.literal("start"),
    tappedAt: timeSchema,
    odoStart: odometerSchema,
    wasOffline: v.boolean(),
  }),
  v.pipe(
    v.strictObject({
      type: v.literal("end"),
      tappedAt: timeSchema,
      ...readingEntries,
      correctedMinutes: v.nullable(createIntegerSchema(0, MAX_TRIP_HOURS * 60)),
    }),
    v.forward(
      v.check((action) => areReadingsInOrder(action), READING_ORDER_MESSAGE),
      ["odoEnd"],
    ),
  ),
  v.strictObject({
    type: v.literal("payment"),
    tappedAt: timeSchema,
    method: v.picklist(PAYMENT_METHODS),
  }),
]);
