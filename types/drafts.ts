import type { PartnerType } from "./accounts";
import type { EpochMs, Language } from "./common";
import type { DocumentKind, PermitKind, ValidityBasis } from "./documents";
import type { TicketTopic } from "./support";
import type { VehicleCategory } from "./vehicles";

// Form values hold text exactly as it was typed.

export type VehicleValues = {
  regNumber: string;
  category: VehicleCategory | null;
  makeModel: string;
  year: string;
  seats: string;
  ac: boolean;
};

export type DocumentValues = {
  number: string;
  validityBasis: ValidityBasis;
  validFrom: string;
  printedExpiryDate: string;
  authorisationExpiryDate: string;
  permitKind: PermitKind | null;
};

export type ProfileValues = {
  type: PartnerType;
  name: string;
  businessName: string;
  city: string;
  state: string;
  language: Language;
};

export type DriverValues = { name: string; phone: string };
export type TicketValues = { topic: TicketTopic | null; text: string };

export interface DraftForms extends Record<DocumentKind, DocumentValues> {
  vehicle: VehicleValues;
  driver: DriverValues;
  ticket: TicketValues;
  profile: ProfileValues;
}

/** A list of files within a draft. */
export type FileSection = DocumentKind | "photos" | "ticket";

export interface CaptureTarget {
  section: FileSection;
  /** The file that the new one replaces; null appends. */
  replacedKey: string | null;
}

export interface PendingCapture extends CaptureTarget {
  /** On the device's clock. Absent for the other sources. */
  cameraOpenedAt?: EpochMs;
}

export interface PickedFile {
  uri: string;
  name: string;
  rotationDegrees?: number;
}

export interface PendingImport {
  target: CaptureTarget;
  file: PickedFile;
}

export type CaptureSource = "camera" | "gallery" | "file";

export type DraftSubject =
  | { type: "vehicle"; vehicleId: string; baseRevision: number }
  | { type: "document"; ownerId: string; ownerLabel: string; kind: DocumentKind }
  | { type: "driver" }
  | { type: "profile" }
  | { type: "ticket"; disputedPlate: string | null };

/** Unsent input. It is stored on the device at every change. */
export interface Draft {
  id: string;
  subject: DraftSubject;
  stepIndex: number;
  forms: Partial<DraftForms>;
  fileKeys: Partial<Record<FileSection, string[]>>;
  /** Set while a picker is open, because Android may kill the app behind it. */
  pendingCapture: PendingCapture | null;
  /** Picked files that are not converted yet. Absent when there are none. */
  pendingImports?: PendingImport[];
}
