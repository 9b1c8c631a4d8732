import type { EpochMs } from "@/types/common";
import type { DocumentState } from "@/types/documents";
import type { BookingWindow } from "./bookings";
import { getTimeInIndia } from "./calendar";
import { hasCoverage } from "./document-state";

/** Returns when the document's coverage ends: 0 if it has none now, and null if it has no end of its own. */
export function getLapseTime(state: DocumentState): EpochMs | null {
  if (state.followsFitness) return null;
  if (!hasCoverage(state)) return 0;
  return state.lastDay === null ? null : getTimeInIndia(state.lastDay, 24);
}

/** True if part of the trip falls after the document's coverage ends and before it resumes. */
export function isTripUncovered(
  state: DocumentState,
  { startAt, windowEndAt }: BookingWindow,
): boolean {
  const resumeTime = state.resumesOn === null ? Infinity : getTimeInIndia(state.resumesOn, 0);
  return windowEndAt > (getLapseTime(state) ?? Infinity) && startAt < resumeTime;
}
