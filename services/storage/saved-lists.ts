import * as v from "valibot";
import type { ClientCollection, ClientCollections } from "@/types/collections";
import { ignoreError } from "../ignore-error";
import { createRecordStorage } from "./record-storage";

// AsyncStorage holds 6 MB on Android, and drafts and the queue must always have room.
const MAX_TOTAL_CHARACTERS = 1_500_000;
const MAX_ITEMS_PER_LIST = 60;

interface SavedList {
  collection: ClientCollection;
  items: { id: string }[];
  /** Higher for a list that was saved later. */
  sequence: number;
  characterCount: number;
}

/** The last server copy of each list, shown first and while offline. */
export interface SavedLists {
  /** The lists in use, which are never evicted. The app cannot open offline without some of them. */
  pinnedKeys: Set<string>;
  get<Item>(key: string): Item[] | null;
  set(key: string, collection: ClientCollection, items: { id: string }[]): void;
  /** Finds the most recently saved copy of a record in any list. */
  findRecord<Name extends ClientCollection>(
    collection: Name,
    id: string,
  ): ClientCollections[Name] | null;
}

const shape = v.object({
  collection: v.string(),
  items: v.array(v.object({ id: v.string() })),
  sequence: v.number(),
  characterCount: v.number(),
});

export async function loadSavedLists(accountId: string): Promise<SavedLists> {
  const storage = createRecordStorage<SavedList>(`${accountId}/lists`, shape);
  const { records: lists, unreadableIds } = await storage.load();
  for (const key of unreadableIds) storage.remove(key).catch(ignoreError);

  const pinnedKeys = new Set<string>();

  function listNewestFirst(): [string, SavedList][] {
    return Object.entries(lists).sort(([, left], [, right]) => right.sequence - left.sequence);
  }

  function evictOldest(): void {
    let characterCount = 0;
    for (const [key, list] of listNewestFirst()) {
      characterCount += list.characterCount;
      if (characterCount <= MAX_TOTAL_CHARACTERS || pinnedKeys.has(key)) continue;
      delete lists[key];
      storage.remove(key).catch(ignoreError);
    }
  }

  return {
    pinnedKeys,
    get: <Item>(key: string) => (lists[key]?.items as Item[] | undefined) ?? null,
    set(key, collection, allItems) {
      const items = allItems.slice(0, MAX_ITEMS_PER_LIST);
      const sequence = (listNewestFirst()[0]?.[1].sequence ?? 0) + 1;
      const list = {
        collection,
        items,
        sequence,
        characterCount: key.length + JSON.stringify(items).length,
      };
      lists[key] = list;
      storage.write(key, list).catch(ignoreError);
      evictOldest();
    },
    findRecord<Name extends ClientCollection>(collection: Name, id: string) {
      const items = listNewestFirst().flatMap(([, list]) =>
        list.collection === collection ? list.items : [],
      );
      return (items.find((item) => item.id === id) as ClientCollections[Name] | undefined) ?? null;
    },
  };
}
