import { MAX_VERSIONS_PER_DOCUMENT } from "@/constants/limits";
import type { Day, EpochMs } from "@/types/common";
import type { DocumentInput, DocumentKind, DocumentVersion } from "@/types/documents";
import type { VehicleDetails } from "@/types/vehicles";
import { AppError } from "./app-error";
import { dayInIndia } from "./calendar";
import { getEffectiveExpiry, isExemptionClaim, isUndecided } from "./document-kinds";

export interface VersionOwner {
  partnerId: string;
  ownerId: string;
  /** Null for a driver. */
  vehicleDetails: VehicleDetails | null;
}

export function assertNotExpired(kind: DocumentKind, expiryDate: Day | null, today: Day): void {
  if (expiryDate !== null && expiryDate < today) {
    throw new AppError("document_expired", `expiryDate ${expiryDate} is before ${today}`, {
      kind,
      date: expiryDate,
    });
  }
}

/** Finds the newest version of `kind` that is undecided or approved, else the newest of any status. */
export function findReusableVersion(
  versions: DocumentVersion[],
  kind: DocumentKind,
): DocumentVersion | null {
  const candidates = versions.filter((version) => version.kind === kind);
  return (
    candidates.findLast(({ status }) => isUndecided(status) || status === "approved") ??
    candidates.at(-1) ??
    null
  );
}

/** Returns the input that sends `version` again under `id`, with any date that staff corrected. */
export function copyDocumentInput(version: DocumentVersion, id: string): DocumentInput {
  const { kind, number, validityBasis, validFrom, permitKind, pageKeys } = version;
  const isCorrected =
    validityBasis === "printed" && version.expiryDate !== getEffectiveExpiry(version);
  return {
    id,
    kind,
    number,
    validityBasis,
    validFrom,
    printedExpiryDate: isCorrected ? version.expiryDate : version.printedExpiryDate,
    authorisationExpiryDate: isCorrected ? null : version.authorisationExpiryDate,
    permitKind,
    pageKeys: isExemptionClaim(validityBasis) ? [] : pageKeys,
  };
}

function getPageKeys(input: DocumentInput, versions: DocumentVersion[]): string[] {
  if (!isExemptionClaim(input.validityBasis)) return input.pageKeys;
  const rc = findReusableVersion(versions, "rc");
  if (!rc)
    throw new AppError("rc_required", `validityBasis ${input.validityBasis} needs an RC version`);
  return rc.pageKeys;
}

/** Appends a version. It supersedes an undecided version of its kind, and never an approved one. */
export function appendVersion(
  versions: DocumentVersion[],
  input: DocumentInput,
  { partnerId, ownerId, vehicleDetails }: VersionOwner,
  now: EpochMs,
): DocumentVersion[] {
  const expiryDate = getEffectiveExpiry(input);
  assertNotExpired(input.kind, expiryDate, dayInIndia(now));
  if (versions.filter(({ kind }) => kind === input.kind).length >= MAX_VERSIONS_PER_DOCUMENT) {
    throw new AppError("version_limit", `${input.kind} has ${MAX_VERSIONS_PER_DOCUMENT} versions`);
  }

  const pageKeys = getPageKeys(input, versions);
  const version: DocumentVersion = {
    ...input,
    partnerId,
    ownerType: vehicleDetails ? "vehicle" : "driver",
    ownerId,
    number: input.kind === "rc" && vehicleDetails ? vehicleDetails.regNumber : input.number,
    expiryDate,
    pageKeys,
    fileKey: pageKeys[0] ?? null,
    regNumber: vehicleDetails?.regNumber ?? null,
    vehicleDetails: input.kind === "rc" ? vehicleDetails : null,
    status: "under_review",
    rejectCode: null,
    rejectReason: null,
    rejectPageIndex: null,
    decisions: [],
    isUrgent: false,
    // `createdAt` orders an owner's versions, so it must increase even when the clock does not.
    createdAt: Math.max(now, ...versions.map(({ createdAt }) => createdAt + 1)),
    updatedAt: now,
  };
  const earlierVersions = versions.map((earlier): DocumentVersion =>
    earlier.kind === input.kind && isUndecided(earlier.status)
      ? { ...earlier, status: "superseded" }
      : earlier,
  );
  return [...earlierVersions, version];
}
