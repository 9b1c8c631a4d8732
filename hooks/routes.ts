import { randomUUID } from "expo-crypto";
import type { DocumentKind } from "@/types/documents";
import type { Draft } from "@/types/drafts";
import type { NotificationTarget } from "@/types/notifications";

export function getDocumentPath(ownerId: string, kind: DocumentKind): string {
  return `/documents/${ownerId}/${kind}`;
}

export function getDocumentFormPath(ownerId: string, kind: DocumentKind): string {
  return `${getDocumentPath(ownerId, kind)}/send`;
}

/** Creates the path of a new vehicle's editor. `templateId` is a vehicle to copy. */
export function createNewVehiclePath(templateId?: string): string {
  return `/vehicles/new/${randomUUID()}${templateId ? `?templateId=${templateId}` : ""}`;
}

export function getTicketFormPath(disputedPlate: string | null): string {
  return `/support/new${disputedPlate ? `?disputedPlate=${disputedPlate}` : ""}`;
}

export function getDraftPath({ id, subject }: Draft): string {
  switch (subject.type) {
    case "vehicle":
      return subject.baseRevision === 0
        ? `/vehicles/new/${subject.vehicleId}`
        : `/vehicles/${subject.vehicleId}/edit`;
    case "document":
      return getDocumentFormPath(subject.ownerId, subject.kind);
    case "driver":
      return `/drivers/new?draftId=${id}`;
    case "profile":
      return "/";
    case "ticket":
      return getTicketFormPath(subject.disputedPlate);
  }
}

const SCREEN_PATHS = {
  home: "/",
  vehicles: "/vehicles",
  driverDocuments: "/documents",
  drivers: "/drivers",
  support: "/support",
  sync: "/sync",
};

export function getTargetPath(target: NotificationTarget): string {
  switch (target.screen) {
    case "document":
      return getDocumentPath(target.ownerId, target.kind);
    case "vehicle":
      return `/vehicles/${target.vehicleId}`;
    case "booking":
      return `/bookings/${target.bookingId}`;
    default:
      return SCREEN_PATHS[target.screen];
  }
}
