import type { Day, EpochMs } from "@/types/common";
import { type DocumentVersion, VEHICLE_DOCUMENT_KINDS } from "@/types/documents";
import type { NotificationContent } from "@/types/notifications";
import { URGENCY_LEVELS, type Vehicle, type VehicleDetails } from "@/types/vehicles";
import { dayInIndia } from "../calendar";
import { isApprovedOrExpired, isUndecided } from "../document-kinds";
import { summarizeDocuments } from "../document-state";
import { formatPlate, listSearchTokens } from "../plate";
import { areDetailsEqual, pickVehicleDetails } from "../vehicle-details";
import { getVehicleState, type VehicleState } from "../vehicle-status";
import { reconcileDocuments } from "./documents";

/** A vehicle with every version of its documents, oldest first. */
export interface VehicleAggregate {
  vehicle: Vehicle;
  versions: DocumentVersion[];
}

/** Creates a vehicle at revision 0, before its first save and reconcile. */
export function createVehicle(
  id: string,
  partnerId: string,
  details: VehicleDetails,
  now: EpochMs,
): Vehicle {
  return {
    ...details,
    id,
    partnerId,
    ac: false,
    photoKeys: [],
    revision: 0,
    holdsPlate: false,
    createdAt: now,
    status: "draft",
    wasVerified: false,
    isPartnerVerified: false,
    isPlateLocked: false,
    pendingDetails: null,
    documents: summarizeDocuments(VEHICLE_DOCUMENT_KINDS, [], dayInIndia(now)),
    validThrough: null,
    nextExpiryDate: null,
    nextCheckOn: null,
    sentWarnings: [],
    urgency: "action_needed",
    sortKey: "",
    searchTokens: [],
  };
}

/** Undecided versions enter the review queue together, once all four documents have been sent. */
function updateReviewStatuses(versions: DocumentVersion[]): DocumentVersion[] {
  const isComplete = VEHICLE_DOCUMENT_KINDS.every((kind) =>
    versions.some((version) => version.kind === kind),
  );
  const status = isComplete ? "under_review" : "uploaded";
  return versions.map((version) =>
    isUndecided(version.status) ? { ...version, status } : version,
  );
}

function applyRcDetails(vehicle: Vehicle, versions: DocumentVersion[]): Vehicle {
  const rcVersions = versions.filter(({ kind }) => kind === "rc");
  const approvedRc = rcVersions.findLast(({ status }) => isApprovedOrExpired(status));
  const details = approvedRc?.vehicleDetails ?? pickVehicleDetails(vehicle);
  const latestRc = rcVersions.at(-1);
  // An edit outlives a rejection only if the pages were at fault, so that the retake carries it.
  const isEditOpen = [null, "unreadable", "page_missing"].includes(latestRc?.rejectCode ?? null);
  const latestDetails = (isEditOpen && latestRc?.vehicleDetails) || details;
  const isPlateLocked = vehicle.isPlateLocked || approvedRc !== undefined;
  const hasPendingDetails = isPlateLocked && !areDetailsEqual(latestDetails, details);
  return {
    ...vehicle,
    ...details,
    isPlateLocked,
    pendingDetails: hasPendingDetails ? latestDetails : null,
  };
}

/** Orders by urgency, then suspended vehicles, then the end of coverage, then the plate. */
function getSortKey(state: VehicleState, regNumber: string): string {
  const suspensionRank = state.status === "suspended" ? 0 : 1;
  return [
    URGENCY_LEVELS.indexOf(state.urgency),
    suspensionRank,
    state.validThrough ?? "0",
    regNumber,
  ].join("/");
}

function listStatusNotifications(
  vehicle: Vehicle,
  { status }: VehicleState,
): NotificationContent[] {
  if (status === vehicle.status || (status !== "verified" && status !== "suspended")) return [];
  return [
    {
      code: `vehicle_${status}`,
      params: { owner: formatPlate(vehicle.regNumber) },
      target: { screen: "vehicle", vehicleId: vehicle.id },
    },
  ];
}

/** Derives statuses and notifications from the documents and the day. It is idempotent. */
export function reconcileVehicle(
  { vehicle, versions }: VehicleAggregate,
  today: Day,
): VehicleAggregate & { notifications: NotificationContent[] } {
  const currentVersions = updateReviewStatuses(
    versions.filter(({ regNumber }) => regNumber === vehicle.regNumber),
  );
  const otherPlateVersions = versions
    .filter(({ regNumber }) => regNumber !== vehicle.regNumber)
    .map((version): DocumentVersion => {
      const isActive = isUndecided(version.status) || version.status === "approved";
      return isActive ? { ...version, status: "superseded" } : version;
    });

  const documents = summarizeDocuments(VEHICLE_DOCUMENT_KINDS, currentVersions, today);
  const state = getVehicleState({ ...vehicle, documents }, today);
  const owner = { ...vehicle, label: formatPlate(vehicle.regNumber) };
  const result = reconcileDocuments(owner, currentVersions, state.documents, today);

  return {
    vehicle: {
      ...applyRcDetails(vehicle, currentVersions),
      documents,
      status: state.status,
      wasVerified: vehicle.wasVerified || state.status === "verified",
      validThrough: state.validThrough,
      nextExpiryDate: state.nextExpiryDate,
      nextCheckOn: result.nextCheckOn,
      sentWarnings: result.sentWarnings,
      urgency: state.urgency,
      sortKey: getSortKey(state, vehicle.regNumber),
      searchTokens: listSearchTokens(vehicle.regNumber),
    },
    versions: [...otherPlateVersions, ...result.versions],
    notifications: [...result.notifications, ...listStatusNotifications(vehicle, state)],
  };
}
