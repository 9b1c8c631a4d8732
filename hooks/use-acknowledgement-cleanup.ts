import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { useSession } from "@/context/session-context";
import { RETRY_DELAY_MS } from "@/services/live/live-lists";
import { pruneAcknowledgements } from "@/services/queue/acknowledgements";
import { useBookingScope } from "./use-bookings";
import { useIsOffline } from "./use-live-list";

/** Forgets acknowledged calls once the listeners have delivered their effects. */
export function useAcknowledgementCleanup(): void {
  const session = useSession();
  const { partnerId, driverId } = useBookingScope();
  const lastItem = useStore(session.queue.store, (state) => state.acknowledgedItems.at(-1));
  const isOffline = useIsOffline();
  const [retryCount, setRetryCount] = useState(0);
  useEffect(() => {
    if (!lastItem || isOffline) return;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    pruneAcknowledgements(session, { partnerId, driverId }).catch(() => {
      retryTimer = setTimeout(() => setRetryCount(retryCount + 1), RETRY_DELAY_MS);
    });
    return () => clearTimeout(retryTimer);
  }, [session, partnerId, driverId, lastItem, isOffline, retryCount]);
}
