import { isDeepStrictEqual } from "node:util";
import { dayInIndia } from "@/domain/calendar";
import { getDriverKey } from "@/domain/drivers";
import { getReconcileDay } from "@/domain/reconcile/documents";
import { type DriverAggregate, reconcileDriver } from "@/domain/reconcile/driver";
import type { Driver } from "@/types/accounts";
import type { DocumentVersion } from "@/types/documents";
import { type Context, runInTransaction, type TransactionContext } from "../core/context";
import type { Transaction } from "../core/database";
import { createFileUsage, updateFileUsage } from "../files/file-usage";
import { sendNotification } from "../notifications/send-notification";
import { updatePartnerVerification } from "./partner-verification";
import { readVersions, writeVersions } from "./version-store";

/** Resolves to null unless the driver is active in the partner's fleet. */
export async function readDriverAggregate(
  transaction: Transaction,
  partnerId: string,
  driverId: string,
): Promise<DriverAggregate | null> {
  const driver = await transaction.get("drivers", getDriverKey({ partnerId, id: driverId }));
  if (driver?.status !== "active") return null;
  const versions = await readVersions(transaction.unlocked, partnerId, "driver", driverId);
  return { driver, versions };
}

/** Attaches the pages that `versions` add, and erases at once those that they no longer use. */
export function updateDriverFiles(
  context: TransactionContext,
  stored: DriverAggregate,
  versions: DocumentVersion[],
): Promise<void> {
  return updateFileUsage(context, {
    partnerId: stored.driver.partnerId,
    recordPath: `drivers/${getDriverKey(stored.driver)}`,
    before: createFileUsage({ document: stored.versions.flatMap(({ pageKeys }) => pageKeys) }),
    after: createFileUsage({ document: versions.flatMap(({ pageKeys }) => pageKeys) }),
    erasesReleasedFiles: true,
  });
}

/** Reconciles `editedVersions` and writes what differs from `stored`. */
export async function commitDriver(
  context: TransactionContext,
  stored: DriverAggregate,
  editedVersions: DocumentVersion[],
): Promise<void> {
  const { transaction, now } = context;
  const { partnerId, isOwner } = stored.driver;
  const today = getReconcileDay(stored.versions, stored.driver.nextCheckOn, dayInIndia(now));
  const result = reconcileDriver({ ...stored, versions: editedVersions }, today);

  const [changedVersionCount] = await Promise.all([
    writeVersions(context, stored.versions, result.versions),
    updateDriverFiles(context, stored, result.versions),
  ]);
  if (changedVersionCount > 0 || !isDeepStrictEqual(result.driver, stored.driver)) {
    transaction.set("drivers", getDriverKey(result.driver), result.driver);
  }
  for (const content of result.notifications) sendNotification(context, { partnerId }, content);
  if (isOwner) await updatePartnerVerification(context, stored, result);
}

export function refreshDriver(
  context: Context,
  { partnerId, id }: Pick<Driver, "partnerId" | "id">,
): Promise<void> {
  return runInTransaction(context, async (transactionContext) => {
    const stored = await readDriverAggregate(transactionContext.transaction, partnerId, id);
    if (stored) await commitDriver(transactionContext, stored, stored.versions);
  });
}
