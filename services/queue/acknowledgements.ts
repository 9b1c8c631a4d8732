import { DAY_MS } from "@/constants/time";
import type { Session } from "../session";

const TRIP_RETENTION_MS = 2 * DAY_MS;

/** A trip's steps are kept until it is seen to be paid, because Past may not be saved on the phone. */
export function pruneAcknowledgements({ queue, savedLists, clock }: Session): void {
  queue.clearAcknowledged(({ task }) => {
    if (task.name !== "recordTripAction") return false;
    const isPaid = savedLists.findRecord("bookings", task.booking.id)?.paymentStatus === "paid";
    return !isPaid && clock.getNow() < task.booking.windowEndAt + TRIP_RETENTION_MS;
  });
}
