import { randomUUID } from "expo-crypto";
import { type Firestore, getDocsFromServer } from "firebase/firestore";
import { DAY_MS } from "@/constants/time";
import type { QueueTask } from "@/types/queue";
import { buildQuery } from "../live/listeners";
import { type BookingScope, selectById } from "../live/queries";
import type { Session } from "../session";

const TRIP_RETENTION_MS = 2 * DAY_MS;

/** Firestore answers a new query in a snapshot that brings every listener up to the same time. */
async function waitForListeners(firestore: Firestore, scope: BookingScope): Promise<void> {
  await getDocsFromServer(buildQuery(firestore, selectById("bookings", scope, randomUUID())));
}

/** A trip's steps are kept until it is seen to be paid, because Past may not be saved on the phone. */
function isStepOfUnpaidTrip({ savedLists, clock }: Session, task: QueueTask): boolean {
  if (task.name !== "recordTripAction") return false;
  const isPaid = savedLists.findRecord("bookings", task.booking.id)?.paymentStatus === "paid";
  return !isPaid && clock.getNow() < task.booking.windowEndAt + TRIP_RETENTION_MS;
}

/** Rejects, and removes nothing, if Firestore is unreachable. */
export async function pruneAcknowledgements(session: Session, scope: BookingScope): Promise<void> {
  const { queue, ports } = session;
  const deliveredItems = queue.store.getState().acknowledgedItems;
  await waitForListeners(ports.firestore, scope);
  queue.clearAcknowledged(
    (item) => !deliveredItems.includes(item) || isStepOfUnpaidTrip(session, item.task),
  );
}
