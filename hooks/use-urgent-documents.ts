import { useSession } from "@/context/session-context";
import { compareUrgency } from "@/domain/document-state";
import { listExpirableDocuments } from "@/domain/owned-documents";
import { selectNextExpiringDrivers, selectNextExpiringVehicles } from "@/services/live/queries";
import type { OwnedDocument } from "@/types/documents";
import { useToday } from "./use-clock";
import { type RecordResult, useLiveList } from "./use-live-list";
import { useVehicles } from "./use-vehicles";

/** A renewal in review is included, because bookings stop unless it is approved in time. */
function isUrgent({ state }: OwnedDocument): boolean {
  return (
    state.action !== null || (state.renewalStatus === "under_review" && state.status !== "valid")
  );
}

/** Lists the documents that need attention, among the most urgent vehicles and drivers. */
export function useUrgentDocuments(): RecordResult<{
  documents: OwnedDocument[];
  hasVehicles: boolean;
}> {
  const { accountId } = useSession();
  const urgentVehicles = useVehicles();
  const expiringVehicles = useLiveList(selectNextExpiringVehicles(accountId));
  const drivers = useLiveList(selectNextExpiringDrivers(accountId));
  const vehiclesById = new Map(
    [...expiringVehicles.items, ...urgentVehicles.items].map((vehicle) => [vehicle.id, vehicle]),
  );
  const documents = listExpirableDocuments([...vehiclesById.values()], drivers.items, useToday())
    .filter(isUrgent)
    .sort((left, right) => compareUrgency(left.state, right.state));
  const { status, retry } = urgentVehicles;
  return {
    status,
    retry,
    record: status === "ready" ? { documents, hasVehicles: vehiclesById.size > 0 } : null,
  };
}
