import * as v from "valibot";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Draft } from "@/types/drafts";
import { createRecordStorage } from "./record-storage";

interface DraftsState {
  drafts: Record<string, Draft>;
  /** True if any draft's last change exists only in memory. */
  hasWriteFailed: boolean;
  unreadableIds: string[];
}

export interface Drafts {
  store: StoreApi<DraftsState>;
  /** Returns the stored draft with the id of `initial`, or `initial` if there is none. */
  resolve(initial: Draft): Draft;
  /** Never rejects; resolves to false if the draft could not be written. */
  save(draft: Draft): Promise<boolean>;
  update(initial: Draft, change: (draft: Draft) => Draft): Promise<boolean>;
  remove(id: string): Promise<void>;
}

export const draftShape = v.object({
  id: v.string(),
  subject: v.object({ type: v.string() }),
  stepIndex: v.number(),
  forms: v.record(v.string(), v.object({})),
  fileKeys: v.record(v.string(), v.array(v.string())),
});

export async function loadDrafts(accountId: string): Promise<Drafts> {
  const storage = createRecordStorage<Draft>(`${accountId}/drafts`, draftShape);
  const { records, unreadableIds } = await storage.load();
  const store = createStore<DraftsState>(() => ({
    drafts: records,
    hasWriteFailed: false,
    unreadableIds,
  }));

  const unwrittenIds = new Set<string>();

  function resolve(initial: Draft): Draft {
    return store.getState().drafts[initial.id] ?? initial;
  }

  async function save(draft: Draft): Promise<boolean> {
    store.setState(({ drafts }) => ({ drafts: { ...drafts, [draft.id]: draft } }));
    const isWritten = await storage.write(draft.id, draft).then(
      () => true,
      () => false,
    );
    if (isWritten) unwrittenIds.delete(draft.id);
    else unwrittenIds.add(draft.id);
    store.setState({ hasWriteFailed: unwrittenIds.size > 0 });
    return isWritten;
  }

  async function remove(id: string): Promise<void> {
    const { [id]: removed, ...drafts } = store.getState().drafts;
    unwrittenIds.delete(id);
    store.setState((state) => ({
      drafts,
      hasWriteFailed: unwrittenIds.size > 0,
      unreadableIds: state.unreadableIds.filter((other) => other !== id),
    }));
    await storage.remove(id);
  }

  return {
    store,
    resolve,
    save,
    remove,
    update: (initial, change) => save(change(resolve(initial))),
  };
}
