import type { EpochMs } from "@/types/common";
import type { SaveVehicleInput } from "@/types/contracts/listing";
import {
  type DocumentInput,
  VEHICLE_DOCUMENT_KINDS,
  type VehicleDocumentKind,
} from "@/types/documents";
import { AppError } from "./app-error";
import { dayInIndia } from "./calendar";
import { hasEnded } from "./document-state";
import { appendVersion, copyDocumentInput, findReusableVersion } from "./document-versions";
import type { VehicleAggregate } from "./reconcile/vehicle";
import { areDetailsEqual } from "./vehicle-details";

/**
 * Edited details need a new review of the RC, and an edited plate of every document.
 * The pages that were already sent are reused, so that the owner uploads nothing again.
 */
function findResubmission(
  { vehicle, versions }: VehicleAggregate,
  input: SaveVehicleInput,
  kind: VehicleDocumentKind,
  now: EpochMs,
): DocumentInput | null {
  const needsReview =
    kind === "rc"
      ? !areDetailsEqual(input.details, vehicle.pendingDetails ?? vehicle)
      : input.details.regNumber !== vehicle.regNumber;
  const source = needsReview ? findReusableVersion(versions, kind) : null;
  if (!source) return null;
  // With a locked plate the edit exists only in the RC version, so `appendVersion` must refuse it.
  if (hasEnded(source, dayInIndia(now)) && !vehicle.isPlateLocked) return null;
  return copyDocumentInput(source, `${input.requestId}-${kind}`);
}

/** Applies a `saveVehicle` input. The plate claim and reconcile are the caller's job. */
export function applyVehicleEdit(
  aggregate: VehicleAggregate,
  input: SaveVehicleInput,
  now: EpochMs,
): VehicleAggregate {
  const { vehicle } = aggregate;
  if (input.baseRevision !== vehicle.revision) {
    throw new AppError(
      "stale_revision",
      `baseRevision is ${input.baseRevision}, expected ${vehicle.revision}`,
      { revision: vehicle.revision },
    );
  }
  if (vehicle.isPlateLocked && input.details.regNumber !== vehicle.regNumber) {
    throw new AppError("plate_locked", "details.regNumber cannot change after an RC is approved");
  }

  const owner = {
    partnerId: vehicle.partnerId,
    ownerId: vehicle.id,
    vehicleDetails: input.details,
  };
  let { versions } = aggregate;
  // The RC comes first, because exemption claims reuse its pages.
  for (const kind of VEHICLE_DOCUMENT_KINDS) {
    const document =
      input.documents.find((candidate) => candidate.kind === kind) ??
      findResubmission(aggregate, input, kind, now);
    if (document) versions = appendVersion(versions, document, owner, now);
  }

  return {
    versions,
    vehicle: {
      ...vehicle,
      ...(!vehicle.isPlateLocked && input.details),
      ac: input.ac,
      photoKeys: input.photoKeys,
      revision: vehicle.revision + 1,
    },
  };
}
