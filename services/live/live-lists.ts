import type { Firestore } from "firebase/firestore";
import { createStore } from "zustand/vanilla";
import { MINUTE_MS, SECOND_MS } from "@/constants/time";
import type { ClientCollection, ClientCollections } from "@/types/collections";
import type { Unsubscribe } from "@/types/common";
import type { QuerySpec } from "@/types/queries";
import type { SavedLists } from "../storage/saved-lists";
import { type Listener, type ListObserver, listenToQuery, listenToRecord } from "./listeners";

/** Equal to Firestore's own offline timeout, which starts only after Auth's request of up to 60 s. */
export const SNAPSHOT_TIMEOUT_MS = 10 * SECOND_MS;
export const RETRY_DELAY_MS = MINUTE_MS;

/** A query, or one record by its key. */
export type ListSource<Name extends ClientCollection> =
  QuerySpec<Name> | { collection: Name; key: string };

export interface LiveListState<Item> {
  /** Null until there is a saved or a server copy. */
  items: Item[] | null;
  hasMore: boolean;
  connection: "connecting" | "live" | "unreachable" | "failed";
}

/** Listens to Firestore while it has subscribers. */
export interface LiveList<Item> {
  getState(): LiveListState<Item>;
  subscribe(onChange: () => void): Unsubscribe;
  loadMore(): void;
  restart(): void;
}

export interface LiveLists {
  /** Equal sources share one list and one listener. */
  get<Name extends ClientCollection>(source: ListSource<Name>): LiveList<ClientCollections[Name]>;
  /** Stops saving, so that no late snapshot is stored after a sign-out. */
  close(): void;
}

function createLiveList<Item>(
  savedItems: Item[] | null,
  listen: (observer: ListObserver<Item>) => Listener,
  saveItems: (items: Item[]) => void,
): LiveList<Item> {
  const store = createStore<LiveListState<Item>>(() => ({
    items: savedItems,
    hasMore: false,
    connection: "connecting",
  }));
  let listener: Listener | null = null;
  let subscriberCount = 0;
  let snapshotTimer: ReturnType<typeof setTimeout> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function stop(): void {
    clearTimeout(snapshotTimer);
    clearTimeout(retryTimer);
    listener?.stop();
    listener = null;
    store.setState({ connection: "connecting", hasMore: false });
  }

  function start(): void {
    snapshotTimer = setTimeout(() => {
      if (store.getState().connection === "connecting")
        store.setState({ connection: "unreachable" });
    }, SNAPSHOT_TIMEOUT_MS);
    listener = listen({
      onItems(items, hasMore) {
        saveItems(items);
        store.setState({ items, hasMore, connection: "live" });
      },
      onUnreachable: () => store.setState({ connection: "unreachable" }),
      onError() {
        // Firestore ends a listener at its error, and some lists have no screen to offer a retry.
        clearTimeout(retryTimer);
        retryTimer = setTimeout(restart, RETRY_DELAY_MS);
        store.setState({ connection: "failed" });
      },
    });
  }

  function restart(): void {
    stop();
    start();
  }

  return {
    getState: store.getState,
    subscribe(onChange) {
      const unsubscribe = store.subscribe(onChange);
      subscriberCount += 1;
      if (subscriberCount === 1) start();
      return () => {
        unsubscribe();
        subscriberCount -= 1;
        if (subscriberCount === 0) stop();
      };
    },
    loadMore: () => listener?.loadMore(),
    restart,
  };
}

export function createLiveLists(firestore: Firestore, savedLists: SavedLists): LiveLists {
  const listsByKey = new Map<string, LiveList<{ id: string }>>();
  let isClosed = false;

  function createList(key: string, source: ListSource<ClientCollection>): LiveList<{ id: string }> {
    return createLiveList(
      savedLists.get<{ id: string }>(key),
      (observer) => {
        const listener =
          "key" in source
            ? listenToRecord(firestore, `${source.collection}/${source.key}`, observer)
            : listenToQuery(firestore, source, observer);
        savedLists.pinnedKeys.add(key);
        return {
          ...listener,
          stop() {
            listener.stop();
            savedLists.pinnedKeys.delete(key);
          },
        };
      },
      (items) => {
        if (!isClosed) savedLists.set(key, source.collection, items);
      },
    );
  }

  return {
    get<Name extends ClientCollection>(source: ListSource<Name>) {
      const key = JSON.stringify(source);
      const list = listsByKey.get(key) ?? createList(key, source);
      listsByKey.set(key, list);
      return list as LiveList<ClientCollections[Name]>;
    },
    close() {
      isClosed = true;
    },
  };
}
