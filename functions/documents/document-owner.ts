import { isVehicleKind } from "@/domain/document-kinds";
import type { VersionOwner } from "@/domain/document-versions";
import { formatPlate } from "@/domain/plate";
import { pickVehicleDetails } from "@/domain/vehicle-details";
import type { DocumentVersion } from "@/types/documents";
import { requireRecord } from "../core/callable";
import type { TransactionContext } from "../core/context";
import { commitDriver, readDriverAggregate } from "../reconcile/driver-store";
import { commitVehicle, readVehicleAggregate } from "../reconcile/vehicle-store";

/** A vehicle or a driver, for code that treats their documents alike. */
interface DocumentOwner extends VersionOwner {
  /** The formatted plate or the driver's name. */
  label: string;
  versions: DocumentVersion[];
  commitVersions(versions: DocumentVersion[]): Promise<void>;
}

export async function readDocumentOwner(
  context: TransactionContext,
  { partnerId, ownerId, kind }: Pick<DocumentVersion, "partnerId" | "ownerId" | "kind">,
): Promise<DocumentOwner> {
  if (isVehicleKind(kind)) {
    const stored = requireRecord(
      await readVehicleAggregate(context.transaction, partnerId, ownerId),
      "ownerId",
    );
    return {
      partnerId,
      ownerId,
      vehicleDetails: stored.vehicle.pendingDetails ?? pickVehicleDetails(stored.vehicle),
      label: formatPlate(stored.vehicle.regNumber),
      versions: stored.versions,
      commitVersions: (versions) => commitVehicle(context, stored, { ...stored, versions }),
    };
  }
  const stored = requireRecord(
    await readDriverAggregate(context.transaction, partnerId, ownerId),
    "ownerId",
  );
  return {
    partnerId,
    ownerId,
    vehicleDetails: null,
    label: stored.driver.name,
    versions: stored.versions,
    commitVersions: (versions) => commitDriver(context, stored, versions),
  };
}
