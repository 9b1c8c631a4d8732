import { dayInIndia } from "@/domain/calendar";
import { getDriverKey } from "@/domain/drivers";
import { requireRecord } from "@/functions/core/callable";
import type { Context } from "@/functions/core/context";
import type { Day } from "@/types/common";

/** Moves a version's last day, as if time had passed. The job or an opening app then reconciles it. */
export function backdateDocument(
  { database, now }: Context,
  documentId: string,
  expiryDate: Day,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const { ownerType, ownerId, partnerId } = requireRecord(
      await transaction.get("documents", documentId),
      "documentId",
    );
    const overdue = { nextCheckOn: dayInIndia(now) };
    transaction.merge("documents", documentId, {
      expiryDate,
      printedExpiryDate: expiryDate,
      validFrom: null,
    });
    if (ownerType === "vehicle") transaction.merge("vehicles", ownerId, overdue);
    else transaction.merge("drivers", getDriverKey({ partnerId, id: ownerId }), overdue);
  });
}
