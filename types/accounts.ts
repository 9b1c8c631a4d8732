import type { Day, EpochMs, Language } from "./common";
import type { DocumentSummary, DriverDocumentKind } from "./documents";

export type Role = "partner" | "driver" | "staff";

export interface FleetInvitation {
  partnerId: string;
  fleetName: string;
}

/** `accounts/{uid}`: the source of the role for rules and functions. */
export interface Account {
  id: string;
  phone: string;
  role: Role | null;
  /** `id` for a partner, the fleet's id for a driver, otherwise null. */
  partnerId: string | null;
  invitations: FleetInvitation[];
  createdAt: EpochMs;
}

export const PARTNER_TYPES = ["solo", "fleet"] as const;
export type PartnerType = (typeof PARTNER_TYPES)[number];

/** The partner fields that the owner writes directly. */
export interface PartnerProfile {
  name: string;
  businessName: string | null;
  city: string;
  /** A state code, such as `KA`. */
  state: string;
  upiId: string | null;
  language: Language;
}

/** `partners/{uid}` */
export interface Partner extends PartnerProfile {
  id: string;
  phone: string;
  type: PartnerType;
  verification: "pending" | "verified" | "rejected";
  /** True until the latest change of `verification` has reached every vehicle. */
  isPropagationPending: boolean;
  createdAt: EpochMs;
}

/**
 * `drivers/{partnerId}_{id}`. `id` is the uid of the driver's phone number, and the key includes
 * `partnerId` because several fleets can invite one number. For `isOwner`, `id` is `partnerId`.
 */
export interface Driver {
  id: string;
  partnerId: string;
  name: string;
  phone: string;
  isOwner: boolean;
  status: "active" | "removed";
  /** True once the driver has accepted the fleet's invitation. */
  isConfirmed: boolean;
  documents: Record<DriverDocumentKind, DocumentSummary>;
  /** The last day of the licence's current or most recent coverage; null if never approved. */
  licenceExpiryDate: Day | null;
  nextCheckOn: Day | null;
  /** Keys of the expiry warnings already sent for coverage that has not ended. */
  sentWarnings: string[];
  /** Kept when a former member is invited again. */
  removedAt: EpochMs | null;
  createdAt: EpochMs;
}
