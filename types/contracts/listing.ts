import type { PartnerProfile, PartnerType } from "../accounts";
import type { EpochMs, Language, NoFields } from "../common";
import type { DocumentInput } from "../documents";
import type { FileKind } from "../files";
import type { VehicleDetails } from "../vehicles";

export interface SaveVehicleInput {
  /** A repeat with the same `requestId` returns the first result and changes nothing. */
  requestId: string;
  vehicleId: string;
  /** The revision that the edit began from; 0 creates the vehicle. */
  baseRevision: number;
  details: VehicleDetails;
  ac: boolean;
  photoKeys: string[];
  /** New versions only, at most one of each kind. */
  documents: DocumentInput[];
}

export interface SubmitDocumentInput {
  /** A vehicle id or a driver id, according to `document.kind`. */
  ownerId: string;
  document: DocumentInput;
}

export interface UploadFileChunkInput {
  fileKey: string;
  kind: FileKind;
  /** The size of the whole file. */
  byteCount: number;
  /** Chunks are accepted in any order. */
  chunkIndex: number;
  base64: string;
}

/** Sign-in, files, vehicles and documents. */
export interface ListingContracts {
  requestOtp: { input: { phone: string; language?: Language }; output: { resendAt: EpochMs } };
  verifyOtp: { input: { phone: string; code: string }; output: { token: string } };
  createPartner: { input: Omit<PartnerProfile, "upiId"> & { type: PartnerType }; output: NoFields };
  upgradeToFleet: { input: { businessName: string }; output: NoFields };

  uploadFileChunk: { input: UploadFileChunkInput; output: { missingChunkIndexes: number[] } };
  downloadFileChunk: {
    input: { fileKey: string; chunkIndex: number };
    output: { base64: string; chunkCount: number };
  };
  /** Erases a file that no record uses. */
  deleteFile: { input: { fileKey: string }; output: NoFields };

  saveVehicle: { input: SaveVehicleInput; output: { revision: number } };
  deleteVehicle: { input: { vehicleId: string }; output: NoFields };
  submitDocument: { input: SubmitDocumentInput; output: NoFields };
  /** Reconciles the caller's overdue records. Every account calls it when the app opens. */
  syncAccount: { input: NoFields; output: NoFields };
}
