import { AppError } from "@/domain/app-error";
import { getBookingPhase, setBookingDriver } from "@/domain/bookings";
import { createDriver, getDriverKey } from "@/domain/drivers";
import type { Driver } from "@/types/accounts";
import type { EpochMs } from "@/types/common";
import { notifyFleetDriver, writeBooking } from "../bookings/booking-store";
import type { TransactionContext } from "../core/context";
import { selectOpenBookings } from "../core/queries";
import { sendNotification } from "../notifications/send-notification";
import { readDriverAggregate, updateDriverFiles } from "../reconcile/driver-store";

type DriverReference = Pick<Driver, "partnerId" | "id">;

async function unassignTrips(
  context: TransactionContext,
  { partnerId, id }: DriverReference,
  notifiesDriver: boolean,
): Promise<void> {
  for (const booking of await context.transaction.query(
    selectOpenBookings({ partnerId, driverId: id }),
  )) {
    const phase = getBookingPhase(booking, context.now);
    if (phase === "ongoing")
      throw new AppError("driver_on_trip", `the driver has started booking ${booking.id}`);
    if (phase !== "upcoming") continue;
    if (notifiesDriver) notifyFleetDriver(context, booking, "trip_unassigned");
    writeBooking(context, setBookingDriver(booking, null));
  }
}

/** Ends the account's role or invitation in the fleet. A former partner gets that role back. */
async function detachAccount(
  { transaction }: TransactionContext,
  { partnerId, id }: DriverReference,
): Promise<void> {
  const [account, ownPartner] = await Promise.all([
    transaction.get("accounts", id),
    transaction.get("partners", id),
  ]);
  if (!account) return;
  const invitations = account.invitations.filter(
    (invitation) => invitation.partnerId !== partnerId,
  );
  const isMember = account.role === "driver" && account.partnerId === partnerId;
  transaction.set("accounts", id, {
    ...account,
    invitations,
    ...(isMember && { role: ownPartner ? "partner" : null, partnerId: ownPartner?.id ?? null }),
  });
}

/** Removes a driver from a fleet and erases their documents. Resolves to null if they were not active. */
export async function deactivateDriver(
  context: TransactionContext,
  reference: DriverReference,
  { notifiesDriver = false }: { notifiesDriver?: boolean } = {},
): Promise<Driver | null> {
  const { transaction, now } = context;
  const aggregate = await readDriverAggregate(transaction, reference.partnerId, reference.id);
  if (!aggregate) return null;

  const { driver, versions } = aggregate;
  await Promise.all([
    unassignTrips(context, driver, notifiesDriver),
    detachAccount(context, driver),
    updateDriverFiles(context, aggregate, []),
  ]);
  for (const version of versions) transaction.delete("documents", version.id);
  transaction.set("drivers", getDriverKey(driver), {
    ...createDriver(driver, driver.createdAt),
    status: "removed",
    isConfirmed: driver.isConfirmed,
    removedAt: now,
  });
  return driver;
}

/** Returns when the driver last left the fleet, or null if they had not joined it. */
export function getMembershipEnd(driver: Driver | null): EpochMs | null {
  if (!driver || (driver.status === "removed" && !driver.isConfirmed)) return null;
  return driver.removedAt;
}

/** `deactivateDriver` at the driver's own wish, which the fleet is told of. */
export async function withdrawDriver(
  context: TransactionContext,
  reference: DriverReference,
): Promise<void> {
  const driver = await deactivateDriver(context, reference);
  if (driver) sendDriverNotification(context, driver, "driver_left");
}

export function sendDriverNotification(
  context: TransactionContext,
  { partnerId, name }: Driver,
  code: "driver_joined" | "driver_left",
): void {
  sendNotification(
    context,
    { partnerId },
    { code, params: { name }, target: { screen: "drivers" } },
  );
}

/** `deactivateDriver`, which also deletes the record. Resolves to true if the driver was active. */
export async function eraseDriver(context: TransactionContext, driver: Driver): Promise<boolean> {
  const activeDriver = await deactivateDriver(context, driver);
  context.transaction.delete("drivers", getDriverKey(driver));
  return activeDriver !== null;
}
