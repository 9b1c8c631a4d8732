import type { Driver } from "@/types/accounts";
import type { Day } from "@/types/common";
import type { OwnedDocument } from "@/types/documents";
import type { Vehicle } from "@/types/vehicles";
import { compareUrgency } from "./document-state";
import { getLicenceState } from "./drivers";
import { formatPlate } from "./plate";
import { getVehicleState } from "./vehicle-status";

export function listVehicleDocuments(vehicle: Vehicle, today: Day): OwnedDocument[] {
  const owner = {
    ownerId: vehicle.id,
    ownerLabel: formatPlate(vehicle.regNumber),
    plate: vehicle.regNumber,
  };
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

/** A renewal in review is included, because bookings stop unless it is approved in time. */
function needsAttention({ state }: OwnedDocument): boolean {
  return (
    state.action !== null || (state.renewalStatus === "under_review" && state.status !== "valid")
  );
}

/** Documents that were never sent come last, one for each owner, so they hide no expiring one. */
export function listUrgentDocuments(
  vehicles: Vehicle[],
  drivers: Driver[],
  today: Day,
): OwnedDocument[] {
  const documents = listExpirableDocuments(vehicles, drivers, today).filter(needsAttention);
  const missing = documents.filter(({ state }) => state.status === "missing");
  const sent = documents.filter(({ state }) => state.status !== "missing");
  return [
    ...sent.sort((left, right) => compareUrgency(left.state, right.state)),
    ...missing.filter(({ ownerId }, index) => ownerId !== missing[index - 1]?.ownerId),
  ];
}
