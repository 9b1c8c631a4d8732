import type { Day } from "@/types/common";
import {
  type DocumentInput,
  type DocumentKind,
  type DocumentStatus,
  type PermitKind,
  type ValidityBasis,
  VEHICLE_DOCUMENT_KINDS,
  type VehicleDocumentKind,
} from "@/types/documents";
import { countDaysBetween, findEarliestDay } from "./calendar";

/** The validity basis that a kind may have instead of `printed`. */
export const ALTERNATIVE_BASES: Partial<Record<DocumentKind, Exclude<ValidityBasis, "printed">>> = {
  rc: "as_per_fitness",
  fitness: "new_vehicle",
  permit: "permit_exempt",
};

/** The longest usual validity of each kind that expires. */
const MAX_USUAL_YEARS: Partial<Record<DocumentKind, number>> = {
  rc: 15,
  insurance: 2,
  fitness: 2.25,
  permit: 5.25,
  licence: 24,
};

export function isVehicleKind(kind: DocumentKind): kind is VehicleDocumentKind {
  return VEHICLE_DOCUMENT_KINDS.some((vehicleKind) => vehicleKind === kind);
}

export function isUndecided(status: DocumentStatus): boolean {
  return status === "uploaded" || status === "under_review";
}

export const REJECTED_OR_REVOKED: DocumentStatus[] = ["rejected", "revoked"];

export function isRejectedOrRevoked(status: DocumentStatus): boolean {
  return REJECTED_OR_REVOKED.includes(status);
}

/** True for a version whose approval stands, even if its last day has passed. */
export function isApprovedOrExpired(status: DocumentStatus): boolean {
  return status === "approved" || status === "expired";
}

export function isExemptionClaim(basis: ValidityBasis): boolean {
  return basis === "permit_exempt" || basis === "new_vehicle";
}

export function hasPrintedDates(kind: DocumentKind, basis: ValidityBasis): boolean {
  return basis === "printed" && kind in MAX_USUAL_YEARS;
}

export function getEffectiveExpiry(
  dates: Pick<DocumentInput, "printedExpiryDate" | "authorisationExpiryDate">,
): Day | null {
  return findEarliestDay([dates.printedExpiryDate, dates.authorisationExpiryDate]);
}

export function isExpiryUnusual(kind: DocumentKind, expiryDate: Day, today: Day): boolean {
  return countDaysBetween(today, expiryDate) > (MAX_USUAL_YEARS[kind] ?? Infinity) * 366;
}

export function isHireRestricted(permitKind: PermitKind): boolean {
  return ["private_service", "educational", "stage_carriage"].includes(permitKind);
}
