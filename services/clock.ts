import { createStore, type StoreApi } from "zustand/vanilla";
import { SECOND_MS } from "@/constants/time";
import type { EpochMs } from "@/types/common";
import type { Preferences } from "./storage/preferences";

/** A smaller clock error is not corrected. */
const OFFSET_TOLERANCE_MS = 2 * SECOND_MS;

/** The device's time, corrected by the last known server offset. */
export interface Clock {
  /** Updated every second. */
  store: StoreApi<{ now: EpochMs }>;
  getNow(): EpochMs;
  /** `sentAt` is the value of `getNow` when the request that returned `serverTime` began. */
  recordServerTime(serverTime: EpochMs, sentAt: EpochMs): void;
}

export function createClock(preferences: StoreApi<Preferences>): Clock {
  const getNow = (): EpochMs => Date.now() + preferences.getState().clockOffsetMs;
  const store = createStore(() => ({ now: getNow() }));
  setInterval(() => store.setState({ now: getNow() }), SECOND_MS);
  return {
    store,
    getNow,
    recordServerTime(serverTime, sentAt) {
      // A reply is read late on a slow link or in a suspended app, which is not a clock error.
      const isWithinRequest =
        serverTime > sentAt - OFFSET_TOLERANCE_MS && serverTime < getNow() + OFFSET_TOLERANCE_MS;
      if (isWithinRequest) return;
      preferences.setState({ clockOffsetMs: serverTime - Date.now() });
      store.setState({ now: getNow() });
    },
  };
}
