import { FirebaseAuthError } from "firebase-admin/auth";
import { anonymizeBooking } from "@/domain/bookings";
import type { Collection, Collections, PlateClaim } from "../core/collections";
import { type Context, runInTransaction, type TransactionContext } from "../core/context";
import { processAllRecords, processRecords } from "../core/paging";
import { selectMatching } from "../core/queries";
import { eraseDriver, sendDriverNotification } from "../drivers/deactivate-driver";
import { scheduleErasure } from "../files/erase-files";
import { readVehicleAggregate } from "../reconcile/vehicle-store";
import { eraseVehicle } from "../vehicles/delete-vehicle";

async function deleteReservation(
  { transaction }: TransactionContext,
  { id, partnerId }: PlateClaim,
): Promise<void> {
  // Another partner may have claimed the plate since the query ran.
  if ((await transaction.get("plates", id))?.partnerId === partnerId)
    transaction.delete("plates", id);
}

async function deleteAuthUser({ auth }: Context, uid: string): Promise<void> {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === "auth/user-not-found")) throw error;
  }
}

/** Erases what a deleted account stored. Every step can be repeated after an interruption. */
export async function eraseAccount(context: Context, accountId: string): Promise<void> {
  async function eraseMatching<Name extends Collection>(
    collection: Name,
    field: string,
    erase: (context: TransactionContext, record: Collections[Name]) => unknown,
  ): Promise<void> {
    await processAllRecords(context, selectMatching(collection, { [field]: accountId }), (record) =>
      runInTransaction(context, async (transactionContext) => erase(transactionContext, record)),
    );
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
  await eraseMatching("plates", "partnerId", deleteReservation);
  await eraseMatching("drivers", "partnerId", eraseDriver);
  await eraseMatching("drivers", "id", async (transactionContext, driver) => {
    const wasActive = await eraseDriver(transactionContext, driver);
    if (wasActive) sendDriverNotification(transactionContext, driver, "driver_left");
  });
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

  await deleteAuthUser(context, accountId);
  await context.database.delete("accountDeletions", accountId);
}

export async function eraseDeletedAccounts(context: Context): Promise<void> {
  await processRecords(context, selectMatching("accountDeletions", {}), ({ id }) =>
    eraseAccount(context, id),
  );
}
