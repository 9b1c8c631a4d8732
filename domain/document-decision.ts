import type { EpochMs } from "@/types/common";
import type { DecisionInput } from "@/types/contracts/staff";
import type { DocumentCorrection, DocumentVersion } from "@/types/documents";
import type { NotificationContent } from "@/types/notifications";
import { AppError } from "./app-error";
import { dayInIndia } from "./calendar";
import { hasPrintedDates, isApprovedOrExpired, isExemptionClaim } from "./document-kinds";
import { assertNotExpired } from "./document-versions";
import { parseDocumentNumber } from "./schemas/document";

type Approval = Extract<DecisionInput, { outcome: "approved" }>;
type Refusal = Exclude<DecisionInput, Approval>;

function createInputError(field: string, problem: string): AppError {
  return new AppError("invalid_input", `decision.${field} ${problem}`, {
    field: `decision.${field}`,
  });
}

function getCorrectedNumber(version: DocumentVersion, text: string | undefined): string {
  if (text === undefined) return version.number;
  if (version.kind === "rc") throw createInputError("number", "cannot change an RC's plate");
  const parsed = parseDocumentNumber(version.kind, text);
  if (!parsed.ok) throw createInputError("number", `is invalid: ${parsed.reason}`);
  return parsed.value;
}

function approveVersion(
  version: DocumentVersion,
  approval: Approval,
  now: EpochMs,
): DocumentVersion {
  const { validFrom = version.validFrom, expiryDate = version.expiryDate } = approval;
  if (isExemptionClaim(version.validityBasis) && expiryDate === null) {
    throw createInputError("expiryDate", `is required for ${version.validityBasis}`);
  }
  if (!hasPrintedDates(version.kind, "printed") && (validFrom ?? expiryDate) !== null) {
    throw createInputError("expiryDate", `and validFrom do not apply to ${version.kind}`);
  }
  if (validFrom !== null && expiryDate !== null && validFrom > expiryDate) {
    throw createInputError("validFrom", `${validFrom} is after expiryDate ${expiryDate}`);
  }
  assertNotExpired(version.kind, expiryDate, dayInIndia(now));
  return {
    ...version,
    validFrom,
    expiryDate,
    number: getCorrectedNumber(version, approval.number),
  };
}

function refuseVersion(
  version: DocumentVersion,
  { code, reason, pageIndex }: Refusal,
): DocumentVersion {
  if (pageIndex !== undefined && pageIndex >= version.pageKeys.length) {
    throw createInputError(
      "pageIndex",
      `${pageIndex} is past the last of ${version.pageKeys.length} pages`,
    );
  }
  return { ...version, rejectCode: code, rejectReason: reason, rejectPageIndex: pageIndex ?? null };
}

function listCorrections(before: DocumentVersion, after: DocumentVersion): DocumentCorrection[] {
  return (["number", "validFrom", "expiryDate"] as const).flatMap((field) => {
    const [from, to] = [before[field], after[field]];
    return to === null || to === from ? [] : [{ field, from, to }];
  });
}

export function applyDecision(
  version: DocumentVersion,
  decision: DecisionInput,
  staffId: string,
  now: EpochMs,
): DocumentVersion {
  const { outcome } = decision;
  const isDecidable =
    outcome === "revoked" ? isApprovedOrExpired(version.status) : version.status === "under_review";
  if (!isDecidable) {
    throw new AppError(
      "document_changed",
      `a version with status ${version.status} cannot be ${outcome}`,
    );
  }
  const decided =
    decision.outcome === "approved"
      ? approveVersion(version, decision, now)
      : refuseVersion(version, decision);
  const entry = { outcome, staffId, at: now, corrections: listCorrections(version, decided) };
  return { ...decided, status: outcome, decisions: [...version.decisions, entry] };
}

/** True if `version` already records `decision`, as it does when a call is repeated. */
export function isDecisionRecorded(version: DocumentVersion, decision: DecisionInput): boolean {
  if (version.decisions.at(-1)?.outcome !== decision.outcome) return false;
  if (decision.outcome !== "approved") {
    return version.rejectCode === decision.code && version.rejectReason === decision.reason;
  }
  const { validFrom = version.validFrom, expiryDate = version.expiryDate } = decision;
  const number = getCorrectedNumber(version, decision.number);
  return listCorrections(version, { ...version, number, validFrom, expiryDate }).length === 0;
}

/** `version` is the result of `applyDecision`; `owner` is the formatted plate or the driver's name. */
export function createDecisionNotification(
  version: DocumentVersion,
  owner: string,
): NotificationContent {
  const { kind, ownerId, rejectCode } = version;
  const target = { screen: "document", ownerId, kind } as const;
  if (rejectCode !== null) {
    const code = version.status === "revoked" ? "document_revoked" : "document_rejected";
    return { code, params: { kind, owner, rejectCode }, target };
  }
  const isCorrected = version.decisions.some(({ corrections }) => corrections.length > 0);
  return {
    code: isCorrected ? "document_corrected" : "document_approved",
    params: { kind, owner },
    target,
  };
}
