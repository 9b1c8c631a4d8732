import { EARLY_WARNING_DAYS, FINAL_WARNING_DAYS } from "@/constants/limits";
import type { Day } from "@/types/common";
import type {
  DocumentKind,
  DocumentState,
  DocumentVersion,
  OwnedDocument,
} from "@/types/documents";
import type { NotificationCode, NotificationContent } from "@/types/notifications";
import { addDays, countDaysBetween, findEarliestDay } from "../calendar";
import { coveredThrough } from "../cover";
import { isApprovedOrExpired } from "../document-kinds";
import { hasCoverage, hasEnded } from "../document-state";

/** The vehicle or driver that documents belong to. */
interface DocumentOwner {
  id: string;
  /** The formatted plate or the driver's name. */
  label: string;
  sentWarnings: string[];
}

interface DocumentReconciliation {
  versions: DocumentVersion[];
  notifications: NotificationContent[];
  sentWarnings: string[];
  nextCheckOn: Day | null;
}

type DatedState = DocumentState & { lastDay: Day; daysLeft: number };

/** True for a document that expires by a date of its own. */
export function hasOwnExpiry(state: DocumentState): state is DatedState {
  return state.lastDay !== null && !state.followsFitness;
}

/** Lists the days of both warnings, and the first day without coverage. */
export function listExpiryEventDays(lastDay: Day): Day[] {
  return [-EARLY_WARNING_DAYS, -FINAL_WARNING_DAYS, 1].map((offset) => addDays(lastDay, offset));
}

function isRenewalUrgent(kind: DocumentKind, versions: DocumentVersion[], today: Day): boolean {
  const approvals = versions.filter(
    (version) => version.kind === kind && isApprovedOrExpired(version.status),
  );
  if (approvals.length === 0) return false;
  return countDaysBetween(today, coveredThrough(approvals, today) ?? today) <= FINAL_WARNING_DAYS;
}

function isNewlyExpired(version: DocumentVersion, today: Day): boolean {
  return version.status === "approved" && hasEnded(version, today);
}

export function getWarningCode(daysLeft: number): "early_warning" | "final_warning" {
  return daysLeft <= FINAL_WARNING_DAYS ? "final_warning" : "early_warning";
}

/** The key starts with the last day, so comparing it with today shows whether it is outdated. */
function getWarningKey(state: DatedState): string {
  return `${state.lastDay}/${state.kind}/${getWarningCode(state.daysLeft)}`;
}

function createNotification(
  code: NotificationCode,
  owner: Pick<DocumentOwner, "id" | "label">,
  state: DatedState,
): NotificationContent {
  return {
    code,
    params: { kind: state.kind, owner: owner.label, date: state.lastDay },
    target: { screen: "document", ownerId: owner.id, kind: state.kind },
  };
}

/** Returns the warning that applies to a document in `state`, whether or not it was sent. */
export function findCurrentWarning({
  ownerId,
  ownerLabel,
  state,
}: OwnedDocument): NotificationContent | null {
  if (!hasOwnExpiry(state) || state.status !== "expiring") return null;
  return createNotification(
    getWarningCode(state.daysLeft),
    { id: ownerId, label: ownerLabel },
    state,
  );
}

/** Lists the days on which an approved version's coverage starts, or has just ended. */
function listBoundaryDays(versions: DocumentVersion[]): (Day | null)[] {
  return versions
    .filter(({ status }) => isApprovedOrExpired(status))
    .flatMap(({ validFrom, expiryDate }) => [validFrom, expiryDate && addDays(expiryDate, 1)]);
}

/**
 * A call that began before midnight can commit after the expiry job, and must not undo its work.
 * The job has run if the stored `nextCheckOn` is past a boundary on the day after `callDay`.
 */
export function getReconcileDay(
  storedVersions: DocumentVersion[],
  nextCheckOn: Day | null,
  callDay: Day,
): Day {
  const nextDay = addDays(callDay, 1);
  const isCheckDue = nextCheckOn !== null && nextCheckOn <= nextDay;
  return !isCheckDue && listBoundaryDays(storedVersions).includes(nextDay) ? nextDay : callDay;
}

function findNextCheckDay(
  states: DatedState[],
  versions: DocumentVersion[],
  today: Day,
): Day | null {
  const warningDays = states
    .filter(hasCoverage)
    .flatMap(({ lastDay }) => listExpiryEventDays(lastDay));
  return findEarliestDay(
    [...warningDays, ...listBoundaryDays(versions)].filter((day) => day !== null && day > today),
  );
}

/** The part of reconcile that vehicles and drivers share: expiry, warnings and review urgency. */
export function reconcileDocuments(
  owner: DocumentOwner,
  versions: DocumentVersion[],
  states: DocumentState[],
  today: Day,
): DocumentReconciliation {
  const datedStates = states.filter(hasOwnExpiry);
  const newWarnings = datedStates.filter(
    (state) => state.status === "expiring" && !owner.sentWarnings.includes(getWarningKey(state)),
  );
  const newLapses = datedStates.filter(
    (state) =>
      !hasCoverage(state) &&
      versions.some((version) => version.kind === state.kind && isNewlyExpired(version, today)),
  );

  return {
    versions: versions.map((version) => ({
      ...version,
      status: isNewlyExpired(version, today) ? "expired" : version.status,
      isUrgent: version.status === "under_review" && isRenewalUrgent(version.kind, versions, today),
    })),
    notifications: [
      ...newWarnings.map((state) =>
        createNotification(getWarningCode(state.daysLeft), owner, state),
      ),
      ...newLapses.map((state) =>
        createNotification(
          state.kind === "licence" ? "licence_expired" : "document_expired",
          owner,
          state,
        ),
      ),
    ],
    sentWarnings: [
      ...owner.sentWarnings.filter((key) => key > today),
      ...newWarnings.map(getWarningKey),
    ],
    nextCheckOn: findNextCheckDay(datedStates, versions, today),
  };
}
