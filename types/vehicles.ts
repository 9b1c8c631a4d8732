import type { Day, EpochMs } from "./common";
import type { DocumentSummary, VehicleDocumentKind } from "./documents";

export const VEHICLE_CATEGORIES = [
  "mini",
  "sedan",
  "suv",
  "muv",
  "tempo",
  "minibus",
  "bus",
  "luxury_coach",
] as const;
export type VehicleCategory = (typeof VEHICLE_CATEGORIES)[number];

export type VehicleStatus = "draft" | "under_review" | "verified" | "suspended";

/** The filters of the fleet board, most urgent first. A vehicle is in exactly one. */
export const URGENCY_LEVELS = ["action_needed", "expiring", "in_review", "fine"] as const;
export type Urgency = (typeof URGENCY_LEVELS)[number];

/** The fields that staff check against the RC. */
export interface VehicleDetails {
  /** The key from `parsePlate`. */
  regNumber: string;
  category: VehicleCategory;
  makeModel: string;
  year: number;
  /** Passenger seats, without the driver's. */
  seats: number;
}

/** `vehicles/{id}`. Reconcile derives `status` and every field after it. */
export interface Vehicle extends VehicleDetails {
  id: string;
  partnerId: string;
  ac: boolean;
  /** Each photo `<id>.jpg` has a thumbnail `<id>-thumbnail.jpg`. */
  photoKeys: string[];
  /** Incremented by each `saveVehicle` and by nothing else. */
  revision: number;
  holdsPlate: boolean;
  createdAt: EpochMs;

  status: VehicleStatus;
  wasVerified: boolean;
  isPartnerVerified: boolean;
  /** True once an RC has been approved. */
  isPlateLocked: boolean;
  /** Edited details that wait for the approval of their RC version. */
  pendingDetails: VehicleDetails | null;
  documents: Record<VehicleDocumentKind, DocumentSummary>;
  /** The last day on which all four documents have coverage; null if one has none today. */
  validThrough: Day | null;
  /** The earliest last day among the documents that have coverage today. */
  nextExpiryDate: Day | null;
  nextCheckOn: Day | null;
  /** Keys of the expiry warnings already sent for coverage that has not ended. */
  sentWarnings: string[];
  urgency: Urgency;
  /** Ascending order puts the most urgent vehicle first. */
  sortKey: string;
  searchTokens: string[];
}

/** `vehicleCounts/{partnerId}`. A level that never had a vehicle is absent. */
export interface VehicleCounts extends Partial<Record<Urgency, number>> {
  id: string;
  partnerId: string;
}
