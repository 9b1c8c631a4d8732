import { useEffect, useEffectEvent } from "react";
import { useAccount } from "@/context/account-context";
import { useSession } from "@/context/session-context";
import { ignoreError } from "@/services/ignore-error";
import { useToday } from "./use-clock";
import { useLanguage } from "./use-language";
import { useIsOffline } from "./use-live-list";

/** On opening, on reconnecting and at midnight, corrects the clock and reconciles overdue records. */
export function useAccountSync(): void {
  const { callFunction } = useSession();
  const isOffline = useIsOffline();
  const today = useToday();
  useEffect(() => {
    if (!isOffline) callFunction("syncAccount", {}).catch(ignoreError);
  }, [callFunction, isOffline, today]);
}

/** Copies the device's language to the partner, whose SMS use it. */
export function useLanguageSync(): void {
  const { directWrites } = useSession();
  const { partner } = useAccount();
  const [language] = useLanguage();
  const isOffline = useIsOffline();
  // A change to the partner must not trigger this, or two phones would overwrite each other forever.
  const syncLanguage = useEffectEvent(() => {
    if (partner && partner.language !== language)
      directWrites.updateProfile(partner.id, { language }).catch(ignoreError);
  });
  useEffect(() => {
    if (!isOffline) syncLanguage();
  }, [language, isOffline]);
}
