import { getOfferId, listRangeViolations } from "@/domain/offers";
import { SERVICE_TYPES } from "@/types/fares";
import type { Vehicle } from "@/types/vehicles";
import type { Transaction } from "../core/database";
import { selectMarketRanges } from "../core/queries";

/** Moves a vehicle's offers to its new category, and deletes those outside that category's ranges. */
export async function recategorizeOffers(
  transaction: Transaction,
  { id, category }: Vehicle,
): Promise<void> {
  const offerIds = SERVICE_TYPES.map((type) => getOfferId(id, type));
  for (const offer of await transaction.getAll("serviceOffers", offerIds)) {
    if (!offer) continue;
    const ranges = await transaction.unlocked.query(selectMarketRanges(category, offer.type));
    if (listRangeViolations(offer, ranges).length > 0)
      transaction.delete("serviceOffers", offer.id);
    else transaction.set("serviceOffers", offer.id, { ...offer, category });
  }
}
