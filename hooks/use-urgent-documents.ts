import { usePartner } from "@/context/account-context";
import { listUrgentDocuments } from "@/domain/owned-documents";
import { removeDuplicates } from "@/domain/records";
import {
  selectDriversWithRejectedLicence,
  selectNextExpiringDrivers,
  selectNextExpiringVehicles,
} from "@/services/live/queries";
import type { OwnedDocument } from "@/types/documents";
import { useToday } from "./use-clock";
import { type RecordResult, useLiveList } from "./use-live-list";
import { useVehicles } from "./use-vehicles";

interface UrgentDocuments {
  documents: OwnedDocument[];
  hasVehicles: boolean;
  /** True only if every list has loaded and nothing needs the owner. */
  isAllClear: boolean;
}

/** Lists the documents that need attention, among the most urgent vehicles and drivers. */
export function useUrgentDocuments(): RecordResult<UrgentDocuments> {
  const partner = usePartner();
  const urgentVehicles = useVehicles();
  const vehicleLists = [useLiveList(selectNextExpiringVehicles(partner.id)), urgentVehicles];
  const driverLists = [
    useLiveList(selectNextExpiringDrivers(partner.id)),
    useLiveList(selectDriversWithRejectedLicence(partner.id)),
  ];
  const vehicles = removeDuplicates(vehicleLists.flatMap(({ items }) => items));
  const isVerified = partner.verification === "verified";
  // Until the partner is verified, the verification card covers the owner's licence.
  const drivers = removeDuplicates(driverLists.flatMap(({ items }) => items)).filter(
    ({ isOwner }) => isVerified || !isOwner,
  );
  const documents = listUrgentDocuments(vehicles, drivers, useToday());

  const { status, retry } = urgentVehicles;
  const isLoaded = [...vehicleLists, ...driverLists].every((list) => list.status === "ready");
  const isAllClear = isLoaded && isVerified && documents.length === 0;
  return {
    status,
    retry,
    record: status === "ready" ? { documents, hasVehicles: vehicles.length > 0, isAllClear } : null,
  };
}
