import { EARLY_WARNING_DAYS } from "@/constants/limits";
import type { Day } from "@/types/common";
import type {
  CoveragePeriod,
  DocumentKind,
  DocumentState,
  DocumentSummary,
  DocumentVersion,
} from "@/types/documents";
import { addDays, countDaysBetween, findEarliestDay, findLatestDay } from "./calendar";
import { findCoverageEnd, UNLIMITED_DAY } from "./cover";
import { isApprovedOrExpired, isRejectedOrRevoked, isUndecided } from "./document-kinds";

export function hasEnded({ expiryDate }: Pick<CoveragePeriod, "expiryDate">, today: Day): boolean {
  return expiryDate !== null && expiryDate < today;
}

function findLastEndedDay(periods: CoveragePeriod[], today: Day): Day | null {
  const endedPeriods = periods.filter((period) => hasEnded(period, today));
  return findLatestDay(endedPeriods.map((period) => period.expiryDate));
}

/** `versions` belong to one document and are ordered oldest first. */
function summarizeDocument(versions: DocumentVersion[], today: Day): DocumentSummary {
  const periods = versions
    .filter(({ status }) => isApprovedOrExpired(status))
    .map(({ validFrom, expiryDate }) => ({ validFrom, expiryDate }));
  const lastEndedDay = findLastEndedDay(periods, today);
  const latest = versions.at(-1);
  return {
    periods: periods.filter(
      (period) => !hasEnded(period, today) || period.expiryDate === lastEndedDay,
    ),
    latest: latest
      ? {
          id: latest.id,
          status: latest.status,
          validFrom: latest.validFrom,
          expiryDate: latest.expiryDate,
        }
      : null,
  };
}

/** `versions` belong to one vehicle or driver and are ordered oldest first. */
export function summarizeDocuments<Kind extends DocumentKind>(
  kinds: readonly Kind[],
  versions: DocumentVersion[],
  today: Day,
): Record<Kind, DocumentSummary> {
  const entries = kinds.map((kind) => [
    kind,
    summarizeDocument(
      versions.filter((version) => version.kind === kind),
      today,
    ),
  ]);
  return Object.fromEntries(entries);
}

function getUncoveredStatus(
  { periods, latest }: DocumentSummary,
  today: Day,
): DocumentState["status"] {
  if (!latest) return "missing";
  if (latest.status === "revoked") return "revoked";
  if (periods.some((period) => hasEnded(period, today))) return "expired";
  if (periods.length > 0) return "not_started";
  if (latest.status === "uploaded" || latest.status === "under_review") return latest.status;
  return "rejected";
}

function extendsCoverage(period: CoveragePeriod, coverageEnd: Day | null, today: Day): boolean {
  return coverageEnd === null
    ? !hasEnded(period, today)
    : (period.expiryDate ?? UNLIMITED_DAY) > coverageEnd;
}

function getRenewalStatus(
  { periods, latest }: DocumentSummary,
  coverageEnd: Day | null,
  today: Day,
): DocumentState["renewalStatus"] {
  if (!latest || periods.length === 0) return null;
  if (isRejectedOrRevoked(latest.status)) return "rejected";
  if (!isUndecided(latest.status)) return null;
  return extendsCoverage(latest, coverageEnd, today) ? "under_review" : "copy_under_review";
}

function findLateRenewalStart(
  { latest }: DocumentSummary,
  coverageEnd: Day | null,
  today: Day,
): Day | null {
  if (!latest?.validFrom || !isUndecided(latest.status)) return null;
  const lastCoveredDay = coverageEnd ?? addDays(today, -1);
  return countDaysBetween(lastCoveredDay, latest.validFrom) > 1 ? latest.validFrom : null;
}

function getAction(
  status: DocumentState["status"],
  summary: DocumentSummary,
  coverageEnd: Day | null,
  today: Day,
): DocumentState["action"] {
  const { latest } = summary;
  if (!latest) return "submit";
  const isNeeded = coverageEnd === null || extendsCoverage(latest, coverageEnd, today);
  if (isRejectedOrRevoked(latest.status) && isNeeded) return "resubmit";
  if (status === "valid") return null;
  if (!isUndecided(latest.status) || hasEnded(latest, today)) return "renew";
  // A version in review helps only if it would continue the coverage without a gap.
  return coverageEnd !== null && !hasCoverageIfApproved(summary, addDays(coverageEnd, 1))
    ? "renew"
    : null;
}

export function getDocumentState(
  kind: DocumentKind,
  summary: DocumentSummary,
  today: Day,
): DocumentState {
  const coverageEnd = findCoverageEnd(summary.periods, today);
  const lastDay =
    coverageEnd === UNLIMITED_DAY
      ? null
      : (coverageEnd ?? findLastEndedDay(summary.periods, today));
  const daysLeft = lastDay === null ? null : countDaysBetween(today, lastDay);
  const coveredStatus = daysLeft !== null && daysLeft <= EARLY_WARNING_DAYS ? "expiring" : "valid";
  const status = coverageEnd ? coveredStatus : getUncoveredStatus(summary, today);
  const laterStartDays = summary.periods
    .map((period) => period.validFrom)
    .filter((validFrom) => validFrom !== null && validFrom > (coverageEnd ?? today));
  return {
    kind,
    status,
    lastDay,
    daysLeft,
    resumesOn: findEarliestDay(laterStartDays),
    renewalStatus: getRenewalStatus(summary, coverageEnd, today),
    renewalStartsOn: findLateRenewalStart(summary, coverageEnd, today),
    followsFitness: false,
    action: getAction(status, summary, coverageEnd, today),
  };
}

export function hasCoverage({ status }: DocumentState): boolean {
  return status === "valid" || status === "expiring";
}

/** True if the document has coverage on `day`, or would have once its waiting version is approved. */
export function hasCoverageIfApproved({ periods, latest }: DocumentSummary, day: Day): boolean {
  const undecidedPeriods = latest?.status === "under_review" ? [latest] : [];
  return findCoverageEnd([...periods, ...undecidedPeriods], day) !== null;
}

function getUrgencyRank(state: DocumentState): number {
  if (state.status === "expired") return -2;
  return hasCoverage(state) ? (state.daysLeft ?? Number.MAX_SAFE_INTEGER) : -1;
}

/** Orders expired documents first, then others without coverage, then by the days left. */
export function compareUrgency(left: DocumentState, right: DocumentState): number {
  return getUrgencyRank(left) - getUrgencyRank(right);
}

/** A new version can be sent at any time, even when none is needed. */
export function getOptionalAction({
  renewalStatus,
  lastDay,
  followsFitness,
}: DocumentState): "resubmit" | "renew" | "replace" {
  if (renewalStatus === "rejected") return "resubmit";
  return renewalStatus === null && lastDay !== null && !followsFitness ? "renew" : "replace";
}
