import { useState } from "react";
import { useSession } from "@/context/session-context";
import { selectLastOffer, selectMarketRanges, selectOffers } from "@/services/live/queries";
import type { MarketRange, ServiceOffer, ServiceType } from "@/types/fares";
import type { Vehicle } from "@/types/vehicles";
import { type Action, useAction } from "./use-action";
import { type ListResult, type RecordResult, useHasSettled, useLiveList } from "./use-live-list";

export function useOffers(vehicleId: string): ListResult<ServiceOffer> {
  return useLiveList(selectOffers(useSession().accountId, vehicleId));
}

/** `isEnabled` follows the tap at once, and returns to the stored value if the write fails. */
export function useOfferToggle(offer: ServiceOffer | null): {
  isEnabled: boolean;
  setEnabled: Action<[enabled: boolean]>;
} {
  const { directWrites } = useSession();
  const [request, setRequest] = useState<{ offer: ServiceOffer; enabled: boolean } | null>(null);
  const setEnabled = useAction(async (enabled: boolean) => {
    if (!offer) return;
    setRequest({ offer, enabled });
    await directWrites.setOfferEnabled(offer.id, enabled);
  });
  const isAwaitingSnapshot = request !== null && request.offer === offer && !setEnabled.error;
  return {
    isEnabled: isAwaitingSnapshot ? request.enabled : (offer?.enabled ?? false),
    setEnabled,
  };
}

export interface FareSetup {
  ranges: MarketRange[];
  /** The vehicle's own offer, else the partner's last one for the category. */
  initialOffer: ServiceOffer | null;
}

export function useFareSetup(vehicle: Vehicle, type: ServiceType): RecordResult<FareSetup> {
  const ranges = useLiveList(selectMarketRanges(vehicle.category, type));
  const ownOffers = useOffers(vehicle.id);
  const lastOffers = useLiveList(selectLastOffer(vehicle.partnerId, vehicle.category, type));
  const lists = [ranges, ownOffers, lastOffers];
  const hasSettled = useHasSettled(lists);
  const initialOffer =
    ownOffers.items.find((offer) => offer.type === type) ?? lastOffers.items[0] ?? null;
  const { status, retry } = lists.find((list) => list.status !== "ready") ?? ranges;
  if (!hasSettled) return { status: "loading", retry, record: null };
  return {
    status,
    retry,
    record: status === "ready" ? { ranges: ranges.items, initialOffer } : null,
  };
}
