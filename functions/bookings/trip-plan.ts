import * as v from "valibot";
import { MAX_QUOTED_KM, MAX_TRIP_DAYS } from "@/constants/limits";
import { DAY_MS } from "@/constants/time";
import { AppError } from "@/domain/app-error";
import { createIntegerSchema, timeSchema } from "@/domain/schemas/fields";
import type { EpochMs } from "@/types/common";
import type { TripPlan } from "@/types/contracts/staff";
import { SERVICE_TYPES } from "@/types/fares";

export const tripPlanEntries = {
  service: v.picklist(SERVICE_TYPES),
  startAt: timeSchema,
  endAt: v.nullish(timeSchema, null),
  days: v.optional(createIntegerSchema(1, MAX_TRIP_DAYS), 1),
  quotedKm: createIntegerSchema(0, MAX_QUOTED_KM),
};

export function assertValidTimes({ startAt, endAt }: TripPlan, now: EpochMs): void {
  if (startAt < now) {
    throw new AppError("invalid_input", `startAt ${startAt} is before the server time ${now}`, {
      field: "startAt",
    });
  }
  if (endAt !== null && (endAt <= startAt || endAt > startAt + MAX_TRIP_DAYS * DAY_MS)) {
    throw new AppError("invalid_input", `endAt is not within ${MAX_TRIP_DAYS} days after startAt`, {
      field: "endAt",
    });
  }
}
