import { getDriverKey } from "@/domain/drivers";
import { type Context, runInTransaction } from "../core/context";
import { selectOpenBookings } from "../core/queries";

/** Copies a partner's name and UPI ID, which the owner edits directly, to the records that repeat them. */
export function copyProfile(context: Context, partnerId: string): Promise<void> {
  return runInTransaction(context, async ({ transaction }) => {
    const partner = await transaction.get("partners", partnerId);
    if (!partner) return;
    transaction.merge("drivers", getDriverKey({ partnerId, id: partnerId }), {
      name: partner.name,
    });
    for (const booking of await transaction.query(selectOpenBookings({ partnerId }))) {
      if (booking.upiId !== partner.upiId)
        transaction.merge("bookings", booking.id, { upiId: partner.upiId });
    }
  });
}
