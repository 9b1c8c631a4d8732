import * as v from "valibot";
import { MAX_PHOTOS_PER_VEHICLE, MAX_SEATS } from "@/constants/limits";
import type { Day } from "@/types/common";
import { VEHICLE_CATEGORIES, type VehicleDetails } from "@/types/vehicles";
import { normalizeInput } from "../text";
import {
  createIntegerSchema,
  encodeMessage,
  imageKeySchema,
  nameSchema,
  plateSchema,
} from "./fields";

const MIN_YEAR = 1950;

export const seatsSchema = v.pipe(
  v.union([v.string(), v.number()]),
  // The trade writes "12+1" or "12+D" for 12 passengers and the driver.
  v.transform((seats): string | number =>
    normalizeInput(String(seats)).replace(/ ?\+ ?[1d]$/i, ""),
  ),
  createIntegerSchema(1, MAX_SEATS),
);

export function createVehicleDetailsSchema(today: Day): v.GenericSchema<unknown, VehicleDetails> {
  const nextYear = Number(today.slice(0, 4)) + 1;
  return v.strictObject({
    regNumber: plateSchema,
    category: v.picklist(VEHICLE_CATEGORIES, encodeMessage("not_chosen")),
    makeModel: nameSchema,
    year: createIntegerSchema(MIN_YEAR, nextYear),
    seats: seatsSchema,
  });
}

export const photoKeysSchema = v.pipe(
  v.array(imageKeySchema),
  v.minLength(1, encodeMessage("photos_missing")),
  v.maxLength(MAX_PHOTOS_PER_VEHICLE, encodeMessage("too_many", { max: MAX_PHOTOS_PER_VEHICLE })),
);
