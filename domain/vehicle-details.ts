import type { VehicleCategory, VehicleDetails } from "@/types/vehicles";

/** The usual minimum and maximum of passenger seats. Three-wheelers are listed under `mini`. */
const USUAL_SEATS: Record<VehicleCategory, [min: number, max: number]> = {
  mini: [3, 4],
  sedan: [4, 4],
  suv: [4, 7],
  muv: [6, 9],
  tempo: [9, 26],
  minibus: [18, 33],
  bus: [30, 56],
  luxury_coach: [30, 53],
};

export function isSeatCountUnusual(category: VehicleCategory, seats: number): boolean {
  const [min, max] = USUAL_SEATS[category];
  return seats < min || seats > max;
}

export function pickVehicleDetails(source: VehicleDetails): VehicleDetails {
  const { regNumber, category, makeModel, year, seats } = source;
  return { regNumber, category, makeModel, year, seats };
}

export function areDetailsEqual(left: VehicleDetails, right: VehicleDetails): boolean {
  return JSON.stringify(pickVehicleDetails(left)) === JSON.stringify(pickVehicleDetails(right));
}
