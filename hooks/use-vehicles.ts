import { useEffect, useState } from "react";
import { useAccount } from "@/context/account-context";
import { useSession } from "@/context/session-context";
import { parsePlateSearch } from "@/domain/plate";
import { getOrderKey, omitDeliveredItems } from "@/domain/queue";
import { selectVehicles, selectVehiclesByPlate } from "@/services/live/queries";
import { discardDraft, discardItem } from "@/services/queue/unsent-work";
import type { NamedTask, QueueItem } from "@/types/queue";
import type { Urgency, Vehicle, VehicleCounts } from "@/types/vehicles";
import { type Action, useAction } from "./use-action";
import { useDrafts } from "./use-draft";
import {
  type ListResult,
  type RecordResult,
  useLiveList,
  useLiveRecord,
  useRecordById,
} from "./use-live-list";
import { useQueueItems, useUnconfirmedTasks } from "./use-queue";

const SEARCH_DELAY_MS = 250;

export function useVehicles(): ListResult<Vehicle> {
  return useLiveList(selectVehicles(useSession().accountId));
}

export function useVehicle(vehicleId: string | null): RecordResult<Vehicle> {
  return useRecordById("vehicles", { partnerId: useSession().accountId }, vehicleId);
}

/** Lists the vehicle saves that `vehicles` do not show yet. */
export function useQueuedSaves(vehicles: Vehicle[]): QueueItem<NamedTask<"saveVehicle">>[] {
  return omitDeliveredItems(useUnconfirmedTasks("saveVehicle"), ({ input }) =>
    vehicles.some(({ id, revision }) => id === input.vehicleId && revision > input.baseRevision),
  );
}

/** Finds another of the partner's vehicles that holds `plate`. */
export function useDuplicateVehicle(plate: string | null, vehicleId: string): Vehicle | null {
  const { accountId } = useSession();
  const { items } = useLiveList(plate === null ? null : selectVehiclesByPlate(accountId, [plate]));
  return (
    items.find(
      ({ id, regNumber, holdsPlate }) => holdsPlate && regNumber === plate && id !== vehicleId,
    ) ?? null
  );
}

/** Returns null while loading, and for a fleet driver. */
export function useVehicleCounts(): VehicleCounts | null {
  const { partner } = useAccount();
  return useLiveRecord(partner && { collection: "vehicleCounts", key: partner.id }).record;
}

/** Counts the vehicles that need an action or a renewal, in the whole fleet. */
export function useUrgentVehicleCount(): number {
  const counts = useVehicleCounts();
  return (counts?.action_needed ?? 0) + (counts?.expiring ?? 0);
}

interface FleetBoard {
  vehicles: ListResult<Vehicle>;
  urgency: Urgency | null;
  searchText: string;
  /** Selecting the current filter again clears it. A filter and a search exclude each other. */
  toggleUrgency(urgency: Urgency): void;
  setSearchText(text: string): void;
}

export function useFleetBoard(): FleetBoard {
  const { accountId } = useSession();
  const [urgency, setUrgency] = useState<Urgency | null>(null);
  const [searchText, setSearchText] = useState("");
  const [tokens, setTokens] = useState<string[]>([]);

  useEffect(() => {
    const timer = setTimeout(() => setTokens(parsePlateSearch(searchText)), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [searchText]);

  const isSearching = urgency === null && tokens.length > 0;
  const matches = useLiveList(
    isSearching
      ? selectVehiclesByPlate(accountId, tokens)
      : selectVehicles(accountId, urgency ?? undefined),
  );
  const isMatch = (vehicle: Vehicle): boolean =>
    isSearching
      ? tokens.some((token) => vehicle.searchTokens.includes(token))
      : vehicle.urgency === urgency;
  // A search or filter that was never made online is answered from the saved vehicles.
  const saved = useLiveList(matches.status === "offline" ? selectVehicles(accountId) : null);
  return {
    vehicles:
      matches.status === "offline" ? { ...saved, items: saved.items.filter(isMatch) } : matches,
    urgency,
    searchText,
    toggleUrgency(selected) {
      setUrgency(selected === urgency ? null : selected);
      setSearchText("");
    },
    setSearchText(text) {
      setSearchText(text);
      setUrgency(null);
    },
  };
}

export function useDeleteVehicle(vehicleId: string): Action {
  const session = useSession();
  const drafts = useDrafts().filter(
    ({ id, subject }) =>
      id === vehicleId || (subject.type === "document" && subject.ownerId === vehicleId),
  );
  const items = useQueueItems().filter(({ task }) => getOrderKey(task) === vehicleId);
  return useAction(async () => {
    await session.callFunction("deleteVehicle", { vehicleId });
    for (const draft of drafts) await discardDraft(session, draft);
    for (const item of items) await discardItem(session, item);
  });
}
