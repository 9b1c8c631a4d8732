import { FARE_FIELDS_BY_SERVICE } from "@/domain/offers";
import {
  type FareField,
  type MarketRangeInput,
  SERVICE_TYPES,
  type ServiceType,
} from "@/types/fares";
import { VEHICLE_CATEGORIES, type VehicleCategory } from "@/types/vehicles";

type Range = [min: number, max: number];

/** Placeholder rupee figures for trying the app. They are not market data. */
const SAMPLE_RATES: Record<
  VehicleCategory,
  { roundTrip: Range; oneWay: Range; packageFare: Range }
> = {
  mini: { roundTrip: [9, 15], oneWay: [10, 15], packageFare: [700, 2200] },
  sedan: { roundTrip: [10, 16], oneWay: [10, 16], packageFare: [900, 3000] },
  suv: { roundTrip: [13, 20], oneWay: [15, 22], packageFare: [1200, 4000] },
  muv: { roundTrip: [12, 20], oneWay: [18, 28], packageFare: [1200, 4200] },
  tempo: { roundTrip: [16, 48], oneWay: [25, 48], packageFare: [2500, 6500] },
  minibus: { roundTrip: [20, 45], oneWay: [35, 73], packageFare: [4000, 9000] },
  bus: { roundTrip: [39, 55], oneWay: [60, 98], packageFare: [7000, 14000] },
  luxury_coach: { roundTrip: [60, 88], oneWay: [90, 153], packageFare: [12000, 22000] },
};

function getSampleRange(category: VehicleCategory, type: ServiceType, field: FareField): Range {
  const { roundTrip, oneWay, packageFare } = SAMPLE_RATES[category];
  const perKm = type === "one_way" ? oneWay : roundTrip;
  const ranges: Record<FareField, Range> = {
    perKmRate: perKm,
    extraKmRate: perKm,
    packageFare,
    extraHourRate: [packageFare[0] / 10, packageFare[1] / 10],
    packageHours: [4, 12],
    packageKm: [40, 120],
    minKm: [50, 200],
    minKmPerDay: [200, 400],
  };
  return ranges[field];
}

export const SAMPLE_MARKET_RANGES: MarketRangeInput[] = VEHICLE_CATEGORIES.flatMap((category) =>
  SERVICE_TYPES.flatMap((type) =>
    FARE_FIELDS_BY_SERVICE[type].map((field) => {
      const [min, max] = getSampleRange(category, type, field);
      return { category, type, field, min, max };
    }),
  ),
);
