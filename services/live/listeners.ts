import {
  collection,
  doc,
  type Firestore,
  limit,
  onSnapshot,
  orderBy,
  type Query,
  query,
  type QueryDocumentSnapshot,
  snapshotEqual,
  startAfter,
  where,
} from "firebase/firestore";
import { removeDuplicates } from "@/domain/records";
import type { Unsubscribe } from "@/types/common";
import type { QuerySpec } from "@/types/queries";

export interface ListObserver<Item> {
  onItems(items: Item[], hasMore: boolean): void;
  /** Called instead of `onItems` for a snapshot from the cache, which may be empty or partial. */
  onUnreachable(): void;
  onError(): void;
}

export interface Listener {
  loadMore(): void;
  stop(): void;
}

interface PageListener {
  cursor: QueryDocumentSnapshot | undefined;
  /** Null until the server's first snapshot. */
  snapshots: QueryDocumentSnapshot[] | null;
  unsubscribe: Unsubscribe;
}

const SNAPSHOT_OPTIONS = { includeMetadataChanges: true };

export function buildQuery(
  firestore: Firestore,
  spec: QuerySpec,
  cursor?: QueryDocumentSnapshot,
): Query {
  return query(
    collection(firestore, spec.collection),
    ...spec.filters.map((filter) => where(...filter)),
    ...spec.orderBy.map((order) => orderBy(...order)),
    ...(cursor ? [startAfter(cursor)] : []),
    limit(spec.limit),
  );
}

/** Listens to one record as a list of zero or one items. */
export function listenToRecord<Item>(
  firestore: Firestore,
  path: string,
  observer: ListObserver<Item>,
): Listener {
  const stop = onSnapshot(
    doc(firestore, path),
    SNAPSHOT_OPTIONS,
    (snapshot) => {
      if (snapshot.metadata.fromCache) observer.onUnreachable();
      else observer.onItems(snapshot.exists() ? [snapshot.data() as Item] : [], false);
    },
    observer.onError,
  );
  return { stop, loadMore() {} };
}

/**
 * Listens to a query with one listener for each page, so that loading more reads no record twice.
 * Each page starts after the last record of the page before it, and restarts when that changes.
 */
export function listenToQuery<Item>(
  firestore: Firestore,
  spec: QuerySpec,
  observer: ListObserver<Item>,
): Listener {
  const pages: PageListener[] = [];

  function getNextCursor(page: PageListener | undefined): QueryDocumentSnapshot | undefined {
    return page?.snapshots?.[spec.limit - 1];
  }

  function stopPagesFrom(index: number): void {
    for (const page of pages.splice(index)) page.unsubscribe();
  }

  function alignNextPage(index: number): void {
    const cursor = getNextCursor(pages[index]);
    const usedCursor = pages[index + 1]?.cursor;
    if (!cursor) stopPagesFrom(index + 1);
    else if (usedCursor && !snapshotEqual(cursor, usedCursor)) startPage(index + 1, cursor);
  }

  function emitItems(): void {
    // A record that moves between pages is briefly in both.
    const snapshots = removeDuplicates(pages.flatMap((page) => page.snapshots ?? []));
    const lastPage = pages.at(-1);
    const hasMore = lastPage?.snapshots === null || getNextCursor(lastPage) !== undefined;
    observer.onItems(
      snapshots.map((snapshot) => snapshot.data() as Item),
      hasMore,
    );
  }

  function startPage(index: number, cursor?: QueryDocumentSnapshot): void {
    pages[index]?.unsubscribe();
    const page: PageListener = {
      cursor,
      snapshots: pages[index]?.snapshots ?? null,
      unsubscribe: onSnapshot(
        buildQuery(firestore, spec, cursor),
        SNAPSHOT_OPTIONS,
        (snapshot) => {
          if (snapshot.metadata.fromCache) return observer.onUnreachable();
          page.snapshots = snapshot.docs;
          alignNextPage(index);
          emitItems();
        },
        observer.onError,
      ),
    };
    pages[index] = page;
  }

  startPage(0);
  return {
    stop: () => stopPagesFrom(0),
    loadMore() {
      const cursor = getNextCursor(pages.at(-1));
      if (cursor) startPage(pages.length, cursor);
    },
  };
}
