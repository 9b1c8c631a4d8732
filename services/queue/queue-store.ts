import { randomUUID } from "expo-crypto";
import * as v from "valibot";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { QueueItem, QueueTask } from "@/types/queue";
import { ignoreError } from "../ignore-error";
import { draftShape } from "../storage/drafts";
import { createRecordStorage } from "../storage/record-storage";

export interface QueueState {
  /** Oldest first. */
  items: QueueItem[];
  /** Acknowledged calls, which screens show until a listener delivers their effect. */
  acknowledgedItems: QueueItem[];
  /** The sent fraction of each upload in progress, by file key. */
  uploadProgress: Record<string, number>;
  unreadableIds: string[];
}

/** One account's ordered, stored tasks. */
export interface Queue {
  store: StoreApi<QueueState>;
  /** Resolves once the task is stored. If it rejects, the task is not queued. */
  add(task: QueueTask): Promise<void>;
  update(id: string, fields: Partial<Pick<QueueItem, "status" | "error">>): Promise<void>;
  remove(id: string): Promise<void>;
  acknowledge(item: QueueItem): Promise<void>;
  clearAcknowledged(shouldKeep?: (item: QueueItem) => boolean): void;
}

const itemShape = v.object({
  id: v.string(),
  sequence: v.number(),
  status: v.picklist(["waiting", "attempted", "refused"]),
  error: v.nullable(v.object({ code: v.string(), params: v.object({}) })),
  task: v.variant("name", [
    v.object({ name: v.literal("upload"), fileKey: v.string() }),
    v.object({ name: v.literal("recordTripAction"), input: v.object({}), booking: v.object({}) }),
    v.object({
      name: v.picklist(["saveVehicle", "submitDocument", "addDriver"]),
      input: v.object({}),
      draft: draftShape,
    }),
  ]),
});

function sortItems(items: QueueItem[]): QueueItem[] {
  return items.sort((left, right) => left.sequence - right.sequence);
}

export async function loadQueue(accountId: string): Promise<Queue> {
  const storage = createRecordStorage<QueueItem>(`${accountId}/queue`, itemShape);
  const acknowledgedStorage = createRecordStorage<QueueItem>(
    `${accountId}/acknowledged`,
    itemShape,
  );
  const [{ records, unreadableIds }, acknowledged] = await Promise.all([
    storage.load(),
    acknowledgedStorage.load(),
  ]);
  const storedItems = sortItems(Object.values(records));
  const store = createStore<QueueState>(() => ({
    items: storedItems,
    acknowledgedItems: sortItems(Object.values(acknowledged.records)),
    uploadProgress: {},
    unreadableIds,
  }));
  let lastSequence = storedItems.at(-1)?.sequence ?? 0;

  async function remove(id: string): Promise<void> {
    store.setState((state) => ({
      items: state.items.filter((item) => item.id !== id),
      unreadableIds: state.unreadableIds.filter((other) => other !== id),
    }));
    await storage.remove(id);
  }

  return {
    store,
    remove,
    async add(task) {
      lastSequence += 1;
      const item: QueueItem = {
        id: randomUUID(),
        sequence: lastSequence,
        task,
        status: "waiting",
        error: null,
      };
      await storage.write(item.id, item);
      store.setState(({ items }) => ({ items: sortItems([...items, item]) }));
    },
    async update(id, fields) {
      const current = store.getState().items.find((item) => item.id === id);
      if (!current) return;
      const updated = { ...current, ...fields };
      // Full storage must not stop the sending that frees it. The stored copy is safe to resend.
      const write = storage.write(id, updated).catch(ignoreError);
      store.setState(({ items }) => ({
        items: items.map((item) => (item === current ? updated : item)),
      }));
      await write;
    },
    async acknowledge(item) {
      if (item.task.name !== "upload") {
        store.setState((state) => ({
          acknowledgedItems: [
            ...state.acknowledgedItems,
            { ...item, status: "attempted", error: null },
          ],
        }));
      }
      // After a restart offline, the saved booking would otherwise offer this step again.
      if (item.task.name === "recordTripAction")
        await acknowledgedStorage.write(item.id, item).catch(ignoreError);
      await remove(item.id);
    },
    clearAcknowledged(shouldKeep = () => false) {
      const { acknowledgedItems } = store.getState();
      for (const item of acknowledgedItems) {
        if (!shouldKeep(item)) acknowledgedStorage.remove(item.id).catch(ignoreError);
      }
      store.setState({ acknowledgedItems: acknowledgedItems.filter(shouldKeep) });
    },
  };
}
