import { useEffect, useState, useSyncExternalStore } from "react";
import { useStore } from "zustand";
import { PAGE_SIZE } from "@/constants/limits";
import { useSession } from "@/context/session-context";
import {
  type ListSource,
  type LiveList,
  type LiveListState,
  SNAPSHOT_TIMEOUT_MS,
} from "@/services/live/live-lists";
import { type BookingScope, selectById } from "@/services/live/queries";
import type { ClientCollection, ClientCollections } from "@/types/collections";

export interface LoadState {
  /** `ready` as soon as there is a saved or a server copy. */
  status: "loading" | "ready" | "offline" | "failed";
  retry(): void;
}

export interface ListResult<Item> extends LoadState {
  items: Item[];
  /** True while the items are the server's current ones. */
  isLive: boolean;
  hasFailed: boolean;
  hasMore: boolean;
  /** True offline for a list whose saved copy may be only its first pages. */
  isTruncated: boolean;
  loadMore(): void;
}

export interface RecordResult<Item> extends LoadState {
  /** Null while loading, and when ready if the record does not exist. */
  record: Item | null;
}

const EMPTY_STATE: LiveListState<never> = { items: [], hasMore: false, connection: "live" };
const EMPTY_LIST: LiveList<never> = {
  getState: () => EMPTY_STATE,
  subscribe: () => () => {},
  loadMore() {},
  restart() {},
};

/** True without a network, and also on a network that does not reach Firestore. */
export function useIsOffline(): boolean {
  const { network, liveLists, accountId } = useSession();
  const isConnected = useStore(network, (state) => state.isConnected);
  const account = liveLists.get({ collection: "accounts", key: accountId });
  const isUnreachable = useSyncExternalStore(
    account.subscribe,
    () => account.getState().connection === "unreachable",
  );
  return !isConnected || isUnreachable;
}

/** Shows the saved copy of `source` at once, then follows the server. A null source is an empty list. */
export function useLiveList<Name extends ClientCollection>(
  source: ListSource<Name> | null,
): ListResult<ClientCollections[Name]> {
  const { liveLists } = useSession();
  const list: LiveList<ClientCollections[Name]> = source ? liveLists.get(source) : EMPTY_LIST;
  const { items, hasMore, connection } = useSyncExternalStore(list.subscribe, list.getState);
  const isOffline = useIsOffline();

  function getStatus(): LoadState["status"] {
    if (items) return "ready";
    if (connection === "failed") return "failed";
    return isOffline ? "offline" : "loading";
  }

  return {
    items: items ?? [],
    status: getStatus(),
    isLive: connection === "live",
    hasFailed: connection === "failed",
    hasMore: hasMore && !isOffline,
    isTruncated: isOffline && (items?.length ?? 0) >= PAGE_SIZE,
    loadMore: list.loadMore,
    retry: list.restart,
  };
}

export function useLiveRecord<Name extends ClientCollection>(
  source: ListSource<Name> | null,
): RecordResult<ClientCollections[Name]> {
  const { items, status, retry } = useLiveList(source);
  return { record: items[0] ?? null, status, retry };
}

/** Like `useLiveRecord`, but until the server answers it uses the newest copy in any saved list. */
export function useRecordById<Name extends "vehicles" | "drivers" | "bookings">(
  collection: Name,
  scope: BookingScope,
  id: string | null,
): RecordResult<ClientCollections[Name]> {
  const { savedLists } = useSession();
  const { items, status, isLive, retry } = useLiveList(
    id === null ? null : selectById(collection, scope, id),
  );
  const record = isLive || id === null ? (items[0] ?? null) : savedLists.findRecord(collection, id);
  return { record, status: record ? "ready" : status, retry };
}

/**
 * Becomes true, and stays true, once `lists` are as current as they can be. A form takes its
 * initial values only once, so it waits for this instead of starting from a saved copy.
 */
export function useHasSettled(lists: ListResult<unknown>[]): boolean {
  const isSettled = useIsOffline() || lists.every((list) => list.isLive || list.hasFailed);
  const [hasSettled, setHasSettled] = useState(isSettled);
  if (isSettled && !hasSettled) setHasSettled(true);
  // A stalled connection is neither live nor offline.
  useEffect(() => {
    const timer = setTimeout(() => setHasSettled(true), SNAPSHOT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return hasSettled;
}
