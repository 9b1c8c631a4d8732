import { createStore, type StoreApi } from "zustand/vanilla";
import { SECOND_MS } from "@/constants/time";
import type { EpochMs } from "@/types/common";
import type { Preferences } from "./storage/preferences";

/** Differences below this are network delay, not clock error. */
const OFFSET_TOLERANCE_MS = 2 * SECOND_MS;

/** The device's time, corrected by the last known server offset. */
export interface Clock {
  /** Updated every second. */
  store: StoreApi<{ now: EpochMs }>;
  getNow(): EpochMs;
  recordServerTime(serverTime: EpochMs): void;
}

export function createClock(preferences: StoreApi<Preferences>): Clock {
  const getNow = (): EpochMs => Date.now() + preferences.getState().clockOffsetMs;
  const store = createStore(() => ({ now: getNow() }));
  setInterval(() => store.setState({ now: getNow() }), SECOND_MS);
  return {
    store,
    getNow,
    recordServerTime(serverTime) {
      if (Math.abs(serverTime - getNow()) < OFFSET_TOLERANCE_MS) return;
      preferences.setState({ clockOffsetMs: serverTime - Date.now() });
      store.setState({ now: getNow() });
    },
  };
}
