import type { Driver } from "@/types/accounts";
import type { Day } from "@/types/common";
import { DRIVER_DOCUMENT_KINDS, type DocumentVersion } from "@/types/documents";
import type { NotificationContent } from "@/types/notifications";
import { isUndecided } from "../document-kinds";
import { summarizeDocuments } from "../document-state";
import { getLicenceState } from "../drivers";
import { reconcileDocuments } from "./documents";

/** A driver with every version of their documents, oldest first. */
export interface DriverAggregate {
  driver: Driver;
  versions: DocumentVersion[];
}

/** Aadhaar pages are kept only while their version waits for a decision. */
function removeAadhaarPages(version: DocumentVersion): DocumentVersion {
  const isErasable = version.kind === "aadhaar" && !isUndecided(version.status);
  return isErasable ? { ...version, pageKeys: [], fileKey: null, rejectPageIndex: null } : version;
}

/** Derives statuses and notifications from the documents and the day. It is idempotent. */
export function reconcileDriver(
  { driver, versions }: DriverAggregate,
  today: Day,
): DriverAggregate & { notifications: NotificationContent[] } {
  const documents = summarizeDocuments(DRIVER_DOCUMENT_KINDS, versions, today);
  const licence = getLicenceState({ documents }, today);
  const result = reconcileDocuments({ ...driver, label: driver.name }, versions, [licence], today);
  return {
    driver: {
      ...driver,
      documents,
      licenceExpiryDate: licence.lastDay,
      nextCheckOn: result.nextCheckOn,
      sentWarnings: result.sentWarnings,
    },
    versions: result.versions.map(removeAadhaarPages),
    notifications: result.notifications,
  };
}
