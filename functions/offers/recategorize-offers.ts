import { getOfferId, listRangeViolations } from "@/domain/offers";
import { SERVICE_TYPES } from "@/types/fares";
import type { Vehicle } from "@/types/vehicles";
import type { TransactionContext } from "../core/context";
import { selectMarketRanges } from "../core/queries";
import { sendNotification } from "../notifications/send-notification";

/** Moves a vehicle's offers to its new category, and deletes those outside that category's ranges. */
export async function recategorizeOffers(
  context: TransactionContext,
  { id, partnerId, regNumber, category }: Vehicle,
): Promise<void> {
  const { transaction } = context;
  const offerIds = SERVICE_TYPES.map((type) => getOfferId(id, type));
  let deletedCount = 0;
  for (const offer of await transaction.getAll("serviceOffers", offerIds)) {
    if (!offer) continue;
    const ranges = await transaction.unlocked.query(selectMarketRanges(category, offer.type));
    if (listRangeViolations(offer, ranges).length === 0) {
      transaction.set("serviceOffers", offer.id, { ...offer, category });
    } else {
      transaction.delete("serviceOffers", offer.id);
      deletedCount += 1;
    }
  }
  if (deletedCount === 0) return;
  sendNotification(
    context,
    { partnerId },
    {
      code: "fares_removed",
      params: { plate: regNumber },
      target: { screen: "vehicle", vehicleId: id },
    },
  );
}
