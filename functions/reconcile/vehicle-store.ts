import { FieldValue } from "firebase-admin/firestore";
import { isDeepStrictEqual } from "node:util";
import { dayInIndia } from "@/domain/calendar";
import { getThumbnailKey } from "@/domain/files";
import { getReconcileDay } from "@/domain/reconcile/documents";
import { reconcileVehicle, type VehicleAggregate } from "@/domain/reconcile/vehicle";
import type { Urgency, Vehicle } from "@/types/vehicles";
import { type Context, runInTransaction, type TransactionContext } from "../core/context";
import type { Transaction } from "../core/database";
import { createFileUsage, type FileUsage, updateFileUsage } from "../files/file-usage";
import { sendNotification } from "../notifications/send-notification";
import { recategorizeOffers } from "../offers/recategorize-offers";
import { readVersions, writeVersions } from "./version-store";

/** Resolves to null if the vehicle does not exist or belongs to another partner. */
export async function readVehicleAggregate(
  transaction: Transaction,
  partnerId: string,
  vehicleId: string,
): Promise<VehicleAggregate | null> {
  const vehicle = await transaction.get("vehicles", vehicleId);
  if (vehicle?.partnerId !== partnerId) return null;
  const versions = await readVersions(transaction.unlocked, partnerId, "vehicle", vehicleId);
  return { vehicle, versions };
}

export function getVehicleFileUsage({ vehicle, versions }: VehicleAggregate): FileUsage {
  return createFileUsage({
    document: versions.flatMap(({ pageKeys }) => pageKeys),
    photo: vehicle.photoKeys,
    thumbnail: vehicle.photoKeys.map(getThumbnailKey),
  });
}

/** Writes increments without a read, so that transactions on one fleet do not contend for the counts. */
export function moveVehicleCount(
  transaction: Transaction,
  partnerId: string,
  from: Urgency | null,
  to: Urgency | null,
): void {
  if (from === to) return;
  transaction.merge("vehicleCounts", partnerId, {
    id: partnerId,
    partnerId,
    ...(from && { [from]: FieldValue.increment(-1) }),
    ...(to && { [to]: FieldValue.increment(1) }),
  });
}

/** Reconciles `edited` and writes what differs from `stored`. Every change to a vehicle ends here. */
export async function commitVehicle(
  context: TransactionContext,
  stored: VehicleAggregate,
  edited: VehicleAggregate,
): Promise<void> {
  const { transaction, now } = context;
  const { id, partnerId } = stored.vehicle;
  const partner = await transaction.get("partners", partnerId);
  const isPartnerVerified = partner?.verification === "verified";
  const result = reconcileVehicle(
    { ...edited, vehicle: { ...edited.vehicle, isPartnerVerified } },
    getReconcileDay(stored.versions, stored.vehicle.nextCheckOn, dayInIndia(now)),
  );

  const [changedVersionCount] = await Promise.all([
    writeVersions(context, stored.versions, result.versions),
    updateFileUsage(context, {
      partnerId,
      recordPath: `vehicles/${id}`,
      before: getVehicleFileUsage(stored),
      after: getVehicleFileUsage(result),
      erasesReleasedFiles: false,
    }),
  ]);
  if (result.vehicle.category !== stored.vehicle.category)
    await recategorizeOffers(context, result.vehicle);
  if (changedVersionCount > 0 || !isDeepStrictEqual(result.vehicle, stored.vehicle))
    transaction.set("vehicles", id, result.vehicle);

  const isNew = stored.vehicle.revision === 0;
  moveVehicleCount(
    transaction,
    partnerId,
    isNew ? null : stored.vehicle.urgency,
    result.vehicle.urgency,
  );
  // A change of the partner's verification raises one alert, not one for each vehicle.
  const isSilent = isPartnerVerified !== stored.vehicle.isPartnerVerified;
  for (const content of result.notifications)
    sendNotification(context, { partnerId, isSilent }, content);
}

export function refreshVehicle(
  context: Context,
  { partnerId, id }: Pick<Vehicle, "partnerId" | "id">,
): Promise<void> {
  return runInTransaction(context, async (transactionContext) => {
    const stored = await readVehicleAggregate(transactionContext.transaction, partnerId, id);
    if (stored) await commitVehicle(transactionContext, stored, stored);
  });
}
