import type { Driver, Partner } from "@/types/accounts";
import type { Day, EpochMs } from "@/types/common";
import { DRIVER_DOCUMENT_KINDS, type DocumentState } from "@/types/documents";
import { dayInIndia } from "./calendar";
import { getDocumentState, hasCoverage, summarizeDocuments } from "./document-state";

export function getDriverKey({ partnerId, id }: Pick<Driver, "partnerId" | "id">): string {
  return `${partnerId}_${id}`;
}

export function createDriver(
  identity: Pick<Driver, "id" | "partnerId" | "name" | "phone">,
  now: EpochMs,
): Driver {
  const isOwner = identity.id === identity.partnerId;
  return {
    ...identity,
    isOwner,
    status: "active",
    isConfirmed: isOwner,
    documents: summarizeDocuments(DRIVER_DOCUMENT_KINDS, [], dayInIndia(now)),
    licenceExpiryDate: null,
    nextCheckOn: null,
    sentWarnings: [],
    removedAt: null,
    createdAt: now,
  };
}

export function getLicenceState(driver: Pick<Driver, "documents">, today: Day): DocumentState {
  return getDocumentState("licence", driver.documents.licence, today);
}

export function canDrive(driver: Driver, today: Day): boolean {
  return driver.status === "active" && hasCoverage(getLicenceState(driver, today));
}

/** Lists Aadhaar, the licence, and whichever of GST and PAN is closest to approval. */
export function listPartnerRequirements(
  { documents }: Pick<Driver, "documents">,
  today: Day,
): DocumentState[] {
  const pan = getDocumentState("pan", documents.pan, today);
  const taxStates = [pan, getDocumentState("gst", documents.gst, today)];
  const taxState =
    taxStates.find(hasCoverage) ??
    taxStates.find(({ status }) => status === "under_review") ??
    taxStates.find(({ status }) => status !== "missing") ??
    pan;
  return [
    getDocumentState("aadhaar", documents.aadhaar, today),
    getLicenceState({ documents }, today),
    taxState,
  ];
}

/** `allowsLapsedLicence` is true for a verified partner, who loses that only by a revocation. */
export function getPartnerVerification(
  requirements: DocumentState[],
  allowsLapsedLicence: boolean,
): Partner["verification"] {
  const unmet = requirements.filter(
    (state) => !hasCoverage(state) && !(allowsLapsedLicence && state.kind === "licence"),
  );
  if (unmet.length === 0) return "verified";
  return unmet.some(({ action }) => action === "resubmit") ? "rejected" : "pending";
}
