import { getDriverKey } from "@/domain/drivers";
import type { Partner } from "@/types/accounts";
import type { Booking } from "@/types/bookings";
import type { Context } from "../core/context";
import { processAllRecords } from "../core/paging";
import { selectMatching, selectOpenBookings } from "../core/queries";

/** Resolves to the partner, or to null if the account is deleted. */
function copyName({ database }: Context, partnerId: string): Promise<Partner | null> {
  return database.runTransaction(async (transaction) => {
    const partner = await transaction.get("partners", partnerId);
    if (partner)
      transaction.merge("drivers", getDriverKey({ partnerId, id: partnerId }), {
        name: partner.name,
      });
    return partner;
  });
}

/** Reads the partner again, because the runs for two edits can overlap. */
function copyUpiId({ database }: Context, { id, partnerId }: Booking): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const partner = await transaction.get("partners", partnerId);
    if (partner) transaction.merge("bookings", id, { upiId: partner.upiId });
  });
}

/** Copies a partner's name and UPI ID, which the owner edits directly, to the records that repeat them. */
export async function copyProfile(context: Context, partnerId: string): Promise<void> {
  const partner = await copyName(context, partnerId);
  if (!partner) return;
  for (const spec of [
    selectOpenBookings({ partnerId }),
    selectMatching("bookings", { partnerId, status: "completed", paymentStatus: "unpaid" }),
  ]) {
    await processAllRecords(context, spec, async (booking) => {
      if (booking.upiId !== partner.upiId) await copyUpiId(context, booking);
    });
  }
}
