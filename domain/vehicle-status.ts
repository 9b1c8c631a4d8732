import type { Day } from "@/types/common";
import { type DocumentState, VEHICLE_DOCUMENT_KINDS } from "@/types/documents";
import {
  type Urgency,
  URGENCY_LEVELS,
  type Vehicle,
  type VehicleCounts,
  type VehicleStatus,
} from "@/types/vehicles";
import { findEarliestDay } from "./calendar";
import {
  compareUrgency,
  getDocumentState,
  hasCoverage,
  hasCoverageIfApproved,
} from "./document-state";

type StatusFields = Pick<Vehicle, "documents" | "holdsPlate" | "isPartnerVerified" | "wasVerified">;

/** A vehicle on one day. The server stores it and the app derives it again, even offline. */
export interface VehicleState {
  status: VehicleStatus;
  urgency: Urgency;
  /** In the order of `VEHICLE_DOCUMENT_KINDS`. */
  documents: DocumentState[];
  validThrough: Day | null;
  nextExpiryDate: Day | null;
}

function listDocumentStates({ documents }: StatusFields, today: Day): DocumentState[] {
  return VEHICLE_DOCUMENT_KINDS.map((kind) => {
    const state = getDocumentState(kind, documents[kind], today);
    const followsFitness = kind === "rc" && hasCoverage(state) && state.lastDay === null;
    if (!followsFitness) return state;

    const { status, lastDay, daysLeft } = getDocumentState("fitness", documents.fitness, today);
    const hasFitnessDates = ["valid", "expiring", "expired"].includes(status);
    return { ...state, followsFitness, ...(hasFitnessDates && { status, lastDay, daysLeft }) };
  });
}

function getStatus(vehicle: StatusFields, documents: DocumentState[]): VehicleStatus {
  if (documents.every(hasCoverage) && vehicle.isPartnerVerified && vehicle.holdsPlate) {
    return "verified";
  }
  const hasLapsedDocument = documents.some(({ daysLeft }) => daysLeft !== null && daysLeft < 0);
  if (vehicle.wasVerified || hasLapsedDocument) return "suspended";
  return documents.some(({ status }) => status === "missing") ? "draft" : "under_review";
}

function getUrgency(
  vehicle: StatusFields,
  status: VehicleStatus,
  documents: DocumentState[],
): Urgency {
  const actionable = documents.filter(({ action }) => action !== null);
  const lostPartnerVerification = vehicle.wasVerified && !vehicle.isPartnerVerified;
  const needsActionNow = actionable.some(
    (state) => !hasCoverage(state) || state.action !== "renew",
  );
  if (!vehicle.holdsPlate || lostPartnerVerification || needsActionNow) return "action_needed";
  if (actionable.length > 0) return "expiring";

  const isAnyInReview = VEHICLE_DOCUMENT_KINDS.some(
    (kind) => vehicle.documents[kind].latest?.status === "under_review",
  );
  return status === "verified" && !isAnyInReview ? "fine" : "in_review";
}

export function getVehicleState(vehicle: StatusFields, today: Day): VehicleState {
  const documents = listDocumentStates(vehicle, today);
  const status = getStatus(vehicle, documents);
  const nextExpiryDate = findEarliestDay(
    documents.filter(hasCoverage).map(({ lastDay }) => lastDay),
  );
  return {
    status,
    urgency: getUrgency(vehicle, status, documents),
    documents,
    validThrough: documents.every(hasCoverage) ? nextExpiryDate : null,
    nextExpiryDate,
  };
}

/** Finds the document that the owner should act on first. */
export function findNextDocument(documents: DocumentState[]): DocumentState | null {
  return documents.filter(({ action }) => action !== null).sort(compareUrgency)[0] ?? null;
}

/** A suspended vehicle may start an accepted trip while a renewal covering `day` is in review. */
export function canVehicleStartTrip(vehicle: StatusFields, day: Day): boolean {
  return (
    vehicle.holdsPlate &&
    vehicle.isPartnerVerified &&
    VEHICLE_DOCUMENT_KINDS.every((kind) => hasCoverageIfApproved(vehicle.documents[kind], day))
  );
}

export function countVehicles(counts: VehicleCounts | null): number {
  return URGENCY_LEVELS.reduce((total, urgency) => total + (counts?.[urgency] ?? 0), 0);
}
