import * as v from "valibot";
import { createStore, type StoreApi } from "zustand/vanilla";
import { type Language, LANGUAGES } from "@/types/common";
import { ignoreError } from "../ignore-error";
import { createRecordStorage } from "./record-storage";

export interface Preferences {
  language: Language;
  /** The server's time minus the device's. */
  clockOffsetMs: number;
  /** The signed-in account. Firebase Auth reports it only after a network request. */
  accountId: string | null;
}

const DEFAULT_PREFERENCES: Preferences = { language: "en", clockOffsetMs: 0, accountId: null };
const shape = v.object({
  language: v.picklist(LANGUAGES),
  clockOffsetMs: v.number(),
  accountId: v.nullable(v.string()),
});

/** Loads the device-wide preferences into a store that saves each change. */
export async function loadPreferences(): Promise<StoreApi<Preferences>> {
  const storage = createRecordStorage<Preferences>("device/preferences", shape);
  const { records } = await storage.load();
  const store = createStore(() => records.current ?? DEFAULT_PREFERENCES);
  store.subscribe((preferences) => storage.write("current", preferences).catch(ignoreError));
  return store;
}
