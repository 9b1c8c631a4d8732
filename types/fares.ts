import type { EpochMs } from "./common";
import type { VehicleCategory } from "./vehicles";

export const SERVICE_TYPES = ["hourly", "one_way", "round_trip"] as const;
export type ServiceType = (typeof SERVICE_TYPES)[number];

/** Amounts are in rupees, with at most two decimals. */
export type Rates = { perKmRate: number; extraKmRate: number } & (
  | {
      type: "hourly";
      packageHours: number;
      packageKm: number;
      packageFare: number;
      extraHourRate: number;
    }
  | { type: "one_way"; minKm: number }
  | { type: "round_trip"; minKmPerDay: number }
);

export const FARE_FIELDS = [
  "perKmRate",
  "packageHours",
  "packageKm",
  "packageFare",
  "extraHourRate",
  "extraKmRate",
  "minKm",
  "minKmPerDay",
] as const;
export type FareField = (typeof FARE_FIELDS)[number];
export type FareValues = Partial<Record<FareField, number>>;

/** `serviceOffers/{vehicleId}_{type}`. It exists only once its fares are saved. */
export type ServiceOffer = Rates & {
  id: string;
  partnerId: string;
  vehicleId: string;
  /** A copy of the vehicle's category. */
  category: VehicleCategory;
  enabled: boolean;
  updatedAt: EpochMs;
};

export interface MarketRangeInput {
  category: VehicleCategory;
  type: ServiceType;
  field: FareField;
  min: number;
  max: number;
}

/** `marketRanges/{category}_{type}_{field}` */
export interface MarketRange extends MarketRangeInput {
  id: string;
  updatedAt: EpochMs;
}

export interface TripUsage {
  km: number;
  quotedKm: number;
  minutes: number;
  days: number;
  tolls: number;
  interstateTax: number;
}

export interface BillLine {
  kind:
    | "package"
    | "distance"
    | "minimum_distance"
    | "extra_hours"
    | "extra_km"
    | "tolls"
    | "interstate_tax"
    | "rounding";
  quantity: number;
  rate: number;
  amount: number;
}

export interface Bill {
  lines: BillLine[];
  total: number;
}
