import type { Driver } from "@/types/accounts";
import type { Day } from "@/types/common";
import type { OwnedDocument } from "@/types/documents";
import type { Vehicle } from "@/types/vehicles";
import { getLicenceState } from "./drivers";
import { formatPlate } from "./plate";
import { getVehicleState } from "./vehicle-status";

export function listVehicleDocuments(vehicle: Vehicle, today: Day): OwnedDocument[] {
  const owner = { ownerId: vehicle.id, ownerLabel: formatPlate(vehicle.regNumber) };
  return getVehicleState(vehicle, today).documents.map((state) => ({ ...owner, state }));
}

/** Lists the documents that can expire: each vehicle's four, and each driver's licence. */
export function listExpirableDocuments(
  vehicles: Vehicle[],
  drivers: Driver[],
  today: Day,
): OwnedDocument[] {
  return [
    ...drivers.map((driver) => ({
      ownerId: driver.id,
      ownerLabel: driver.name,
      state: getLicenceState(driver, today),
    })),
    ...vehicles.flatMap((vehicle) => listVehicleDocuments(vehicle, today)),
  ];
}
