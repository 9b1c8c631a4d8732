import type { Day, EpochMs } from "./common";
import type { VehicleDetails } from "./vehicles";

export const VEHICLE_DOCUMENT_KINDS = ["rc", "insurance", "fitness", "permit"] as const;
export const DRIVER_DOCUMENT_KINDS = ["aadhaar", "licence", "gst", "pan"] as const;
export const DOCUMENT_KINDS = [...VEHICLE_DOCUMENT_KINDS, ...DRIVER_DOCUMENT_KINDS] as const;

export type VehicleDocumentKind = (typeof VEHICLE_DOCUMENT_KINDS)[number];
export type DriverDocumentKind = (typeof DRIVER_DOCUMENT_KINDS)[number];
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];
export type DocumentOwnerType = "driver" | "vehicle";

export type DocumentStatus =
  "uploaded" | "under_review" | "approved" | "rejected" | "expired" | "superseded" | "revoked";

export const PERMIT_KINDS = [
  "all_india_tourist",
  "contract_carriage",
  "state_tourist",
  "temporary",
  "special",
  "private_service",
  "educational",
  "stage_carriage",
] as const;
export type PermitKind = (typeof PERMIT_KINDS)[number];

/**
 * Where a version's end date comes from.
 * - `printed`: the dates on the document; Aadhaar, GST and PAN have none and never expire.
 * - `as_per_fitness`: RC only; it follows the fitness certificate.
 * - `permit_exempt` (permit) and `new_vehicle` (fitness): exemption claims. They reuse the RC's
 *   pages, and staff set `expiryDate` on approval.
 */
export const VALIDITY_BASES = [
  "printed",
  "as_per_fitness",
  "permit_exempt",
  "new_vehicle",
] as const;
export type ValidityBasis = (typeof VALIDITY_BASES)[number];

export const REJECT_CODES = [
  "unreadable",
  "page_missing",
  "wrong_document",
  "details_mismatch",
  "expired",
  "not_commercial",
  "hire_not_allowed",
  "not_masked",
  "other",
] as const;
export type RejectCode = (typeof REJECT_CODES)[number];

/** What the owner enters for one version of a document. */
export interface DocumentInput {
  id: string;
  kind: DocumentKind;
  /** The last 4 digits for Aadhaar. Ignored for an RC, whose number is the plate. */
  number: string;
  validityBasis: ValidityBasis;
  validFrom: Day | null;
  printedExpiryDate: Day | null;
  /** Permit only: the last day of its yearly authorisation. */
  authorisationExpiryDate: Day | null;
  permitKind: PermitKind | null;
  /** 1-6 image keys or one PDF key. Empty for an exemption claim. */
  pageKeys: string[];
}

export interface DocumentCorrection {
  field: "number" | "validFrom" | "expiryDate";
  from: string | null;
  to: string;
}

export interface DocumentDecision {
  outcome: "approved" | "rejected" | "revoked";
  staffId: string;
  at: EpochMs;
  corrections: DocumentCorrection[];
}

/** `documents/{id}`: one version of a document. The owner cannot change it once it is sent. */
export interface DocumentVersion extends DocumentInput {
  partnerId: string;
  ownerType: DocumentOwnerType;
  ownerId: string;
  /** The effective last day: the earlier of the two entered dates, or the date staff set. */
  expiryDate: Day | null;
  /** `pageKeys[0]`, or null once the pages are erased. */
  fileKey: string | null;
  /** The plate that a vehicle document was sent for. It covers no other. */
  regNumber: string | null;
  /** RC only: the details that take effect when this version is approved. */
  vehicleDetails: VehicleDetails | null;
  status: DocumentStatus;
  /** Set by a rejection or a revocation. */
  rejectCode: RejectCode | null;
  rejectReason: string | null;
  rejectPageIndex: number | null;
  decisions: DocumentDecision[];
  /** True for a renewal whose current coverage ends within `FINAL_WARNING_DAYS`, or has ended. */
  isUrgent: boolean;
  createdAt: EpochMs;
  updatedAt: EpochMs;
}

export interface CoveragePeriod {
  validFrom: Day | null;
  /** Null when the version has no end date of its own. */
  expiryDate: Day | null;
}

/** Enough of one document's versions to derive its state on any later day without reading them. */
export interface DocumentSummary {
  /** Periods of approved versions that have not ended, plus the one that ended last. */
  periods: CoveragePeriod[];
  /** The most recently sent version, or null if none was sent. */
  latest: (CoveragePeriod & Pick<DocumentVersion, "id" | "status">) | null;
}

/** One document on one day, derived from its `DocumentSummary`. */
export interface DocumentState {
  kind: DocumentKind;
  /** `valid` and `expiring` have coverage today; the others have none. */
  status:
    | "missing"
    | "uploaded"
    | "under_review"
    | "rejected"
    | "revoked"
    | "not_started"
    | "valid"
    | "expiring"
    | "expired";
  /** The last day of current coverage, else of the coverage that ended last; null if no end. */
  lastDay: Day | null;
  /** `lastDay` minus today: 0 on the last day, negative after it. */
  daysLeft: number | null;
  /** The first day of approved coverage that starts after a gap. */
  resumesOn: Day | null;
  /**
   * The state of a version sent after an approval. `copy_under_review` is one that ends no later
   * than the current coverage, so its approval would add no day.
   */
  renewalStatus: "under_review" | "copy_under_review" | "rejected" | null;
  /** The first day of a renewal in review that would leave a gap. */
  renewalStartsOn: Day | null;
  /** True for an "as per fitness" RC. Its dates mirror the fitness, and it needs no renewal. */
  followsFitness: boolean;
  /** What the owner has to do, or null if nothing is needed from them. */
  action: "submit" | "resubmit" | "renew" | null;
}

/** A document's state together with the vehicle or driver that it belongs to. */
export interface OwnedDocument {
  ownerId: string;
  /** The formatted plate or the driver's name. */
  ownerLabel: string;
  /** Absent for a driver. */
  plate?: string;
  state: DocumentState;
}
