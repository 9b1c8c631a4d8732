import {
  FARE_FIELDS,
  type FareField,
  type FareValues,
  type MarketRange,
  type Rates,
  type ServiceOffer,
  type ServiceType,
} from "@/types/fares";
import type { QuerySpec } from "@/types/queries";
import type { VehicleCategory } from "@/types/vehicles";
import { createQuery } from "./query";

/** The fields that a partner fills in for each service, in form order. */
export const FARE_FIELDS_BY_SERVICE: Record<ServiceType, FareField[]> = {
  hourly: ["packageHours", "packageKm", "packageFare", "extraHourRate", "extraKmRate"],
  one_way: ["perKmRate", "minKm", "extraKmRate"],
  round_trip: ["perKmRate", "minKmPerDay", "extraKmRate"],
};

export function isRupeeField(field: FareField): boolean {
  return ["perKmRate", "packageFare", "extraHourRate", "extraKmRate"].includes(field);
}

export function getOfferId(vehicleId: string, type: ServiceType): string {
  return `${vehicleId}_${type}`;
}

export function getOfferRates(offer: ServiceOffer): Rates {
  const { id, partnerId, vehicleId, category, enabled, updatedAt, ...rates } = offer;
  return rates;
}

/** `ranges` belong to one category. */
export function findMarketRange(
  ranges: MarketRange[],
  type: ServiceType,
  field: FareField,
): MarketRange | null {
  return ranges.find((range) => range.type === type && range.field === field) ?? null;
}

interface RangeViolation {
  field: FareField;
  /** Null when the operator has set no range for the field. */
  range: MarketRange | null;
}

export function listRangeViolations(rates: Rates, ranges: MarketRange[]): RangeViolation[] {
  const values: FareValues = rates;
  return FARE_FIELDS_BY_SERVICE[rates.type].flatMap((field) => {
    const range = findMarketRange(ranges, rates.type, field);
    const value = values[field] ?? 0;
    return range && value >= range.min && value <= range.max ? [] : [{ field, range }];
  });
}

/** An extra rate that equals the per-km rate is left blank, so that it keeps following it. */
export function createFareFormValues(
  type: ServiceType,
  offer: FareValues | null,
): Record<string, string> {
  const entries = FARE_FIELDS_BY_SERVICE[type].map((field) => [
    field,
    String(offer?.[field] ?? ""),
  ]);
  const followsPerKmRate = type !== "hourly" && offer?.extraKmRate === offer?.perKmRate;
  return { type, ...Object.fromEntries(entries), ...(followsPerKmRate && { extraKmRate: "" }) };
}

export function selectMarketRanges(
  category: VehicleCategory,
  type: ServiceType,
): QuerySpec<"marketRanges"> {
  return createQuery("marketRanges", { equals: { category, type }, limit: FARE_FIELDS.length });
}
