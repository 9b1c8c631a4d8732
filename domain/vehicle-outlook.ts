import type { Driver, PartnerType } from "@/types/accounts";
import type { Day } from "@/types/common";
import type { DocumentState } from "@/types/documents";
import type { Vehicle } from "@/types/vehicles";
import { findEarliestDay, findLatestDay } from "./calendar";
import { hasCoverage } from "./document-state";
import { listPartnerRequirements } from "./drivers";
import { findNextDocument, getVehicleState, type VehicleState } from "./vehicle-status";

/** Whether a vehicle can get bookings, counting its owner's documents as well as its own. */
export interface VehicleOutlook {
  state: VehicleState;
  isBookable: boolean;
  /** The documents that have no coverage today. */
  blockingDocuments: DocumentState[];
  /** The last day on which a bookable vehicle stays so. */
  bookableThrough: Day | null;
  /** The day on which approved documents end the block without any action. */
  bookableFrom: Day | null;
  /** The document that the owner should act on first. */
  nextDocument: DocumentState | null;
  /** True if a document that ends on `bookableThrough` has a renewal in review. */
  isRenewalInReview: boolean;
}

/** An unverified partner's documents all matter. After that, only a solo partner's licence does. */
function listOwnerDocuments(
  vehicle: Vehicle,
  owner: Driver,
  partnerType: PartnerType,
  today: Day,
): DocumentState[] {
  return listPartnerRequirements(owner, today).filter(
    ({ kind }) => !vehicle.isPartnerVerified || (partnerType === "solo" && kind === "licence"),
  );
}

/** `owner` is the partner's own driver record, or null while it is not loaded. */
export function getVehicleOutlook(
  vehicle: Vehicle,
  owner: Driver | null,
  partnerType: PartnerType,
  today: Day,
): VehicleOutlook {
  const state = getVehicleState(vehicle, today);
  const documents = [
    ...state.documents,
    ...(owner ? listOwnerDocuments(vehicle, owner, partnerType, today) : []),
  ].filter(({ followsFitness }) => !followsFitness);
  const blockingDocuments = documents.filter((document) => !hasCoverage(document));
  const resumeDays = blockingDocuments.map(({ resumesOn }) => resumesOn);
  const bookableThrough = findEarliestDay(documents.map(({ lastDay }) => lastDay));
  return {
    state,
    isBookable: state.status === "verified" && blockingDocuments.length === 0,
    blockingDocuments,
    bookableThrough,
    bookableFrom:
      vehicle.holdsPlate && !resumeDays.includes(null) ? findLatestDay(resumeDays) : null,
    nextDocument: findNextDocument(documents),
    isRenewalInReview: documents.some(
      ({ lastDay, renewalStatus }) =>
        lastDay === bookableThrough && renewalStatus === "under_review",
    ),
  };
}
