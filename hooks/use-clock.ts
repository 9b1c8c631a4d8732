import { useStore } from "zustand";
import { useDevice } from "@/context/device-context";
import { dayInIndia } from "@/domain/calendar";
import type { Day, EpochMs } from "@/types/common";

/** Evaluates `select` every second, and renders again only when its result changes. */
export function useClock<Value extends string | number | boolean | null>(
  select: (now: EpochMs) => Value,
): Value {
  return useStore(useDevice().clock.store, ({ now }) => select(now));
}

export function useToday(): Day {
  return useClock(dayInIndia);
}
