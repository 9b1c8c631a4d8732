import { useEffect } from "react";
import { useStore } from "zustand";
import { useSession } from "@/context/session-context";
import { ignoreError } from "@/services/ignore-error";
import { pruneAcknowledgements } from "@/services/queue/acknowledgements";
import { useBookingScope } from "./use-bookings";
import { useIsOffline } from "./use-live-list";

/** Forgets acknowledged calls once the listeners have delivered their effects. */
export function useAcknowledgementCleanup(): void {
  const session = useSession();
  const { partnerId, driverId } = useBookingScope();
  const lastItem = useStore(session.queue.store, (state) => state.acknowledgedItems.at(-1));
  const isOffline = useIsOffline();
  useEffect(() => {
    if (lastItem && !isOffline)
      pruneAcknowledgements(session, { partnerId, driverId }).catch(ignoreError);
  }, [session, partnerId, driverId, lastItem, isOffline]);
}
