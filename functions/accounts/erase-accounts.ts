import { anonymizeBooking } from "@/domain/bookings";
import type { Collection, Collections } from "../core/collections";
import { type Context, runInTransaction, type TransactionContext } from "../core/context";
import { processRecords } from "../core/paging";
import { selectMatching } from "../core/queries";
import { eraseDriver } from "../drivers/deactivate-driver";
import { scheduleErasure } from "../files/erase-files";
import { readVehicleAggregate } from "../reconcile/vehicle-store";
import { eraseVehicle } from "../vehicles/delete-vehicle";

/** Erases what a deleted account stored. Every step can be repeated after an interruption. */
export async function eraseAccount(context: Context, accountId: string): Promise<void> {
  async function eraseMatching<Name extends Collection>(
    collection: Name,
    field: string,
    erase: (context: TransactionContext, record: Collections[Name]) => Promise<void> | void,
  ): Promise<void> {
    const { failureCount } = await processRecords(
      context,
      selectMatching(collection, { [field]: accountId }),
      (record) =>
        runInTransaction(context, async (transactionContext) => erase(transactionContext, record)),
    );
    if (failureCount > 0)
      throw new Error(`${failureCount} records of ${collection} were not erased`);
  }

  await eraseMatching("bookings", "partnerId", ({ transaction }, booking) =>
    booking.status === "completed"
      ? transaction.set("bookings", booking.id, anonymizeBooking(booking))
      : transaction.delete("bookings", booking.id),
  );
  await eraseMatching("vehicles", "partnerId", async (transactionContext, { id }) => {
    const aggregate = await readVehicleAggregate(transactionContext.transaction, accountId, id);
    if (aggregate) await eraseVehicle(transactionContext, aggregate);
  });
  await eraseMatching("drivers", "partnerId", eraseDriver);
  await eraseMatching("drivers", "id", eraseDriver);
  await eraseMatching("bookings", "driverId", ({ transaction }, { id }) =>
    transaction.merge("bookings", id, { driverId: null, driverName: null }),
  );
  await eraseMatching("files", "partnerId", scheduleErasure);
  for (const collection of [
    "supportTickets",
    "digests",
    "notifications",
    "smsOutbox",
    "vehicleCounts",
  ] as const) {
    await eraseMatching(collection, "partnerId", ({ transaction }, { id }) =>
      transaction.delete(collection, id),
    );
  }
  await eraseMatching("notifications", "recipientId", ({ transaction }, { id }) =>
    transaction.delete("notifications", id),
  );

  // Unlike `deleteUser`, `deleteUsers` accepts a uid that is already deleted.
  const { errors } = await context.auth.deleteUsers([accountId]);
  if (errors[0]) throw errors[0].error;
  await context.database.delete("accountDeletions", accountId);
}

export async function eraseDeletedAccounts(context: Context): Promise<void> {
  await processRecords(context, selectMatching("accountDeletions", {}), ({ id }) =>
    eraseAccount(context, id),
  );
}
