import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";
import { useAccount } from "@/context/account-context";
import { useSession } from "@/context/session-context";
import { ignoreError } from "@/services/ignore-error";
import { resumeCapture } from "@/services/media/capture";
import type { Role } from "@/types/accounts";
import { getDraftPath } from "./routes";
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

/** If Android killed the app behind the camera, returns to the form and adds the photo. */
export function useCaptureRecovery(): void {
  const session = useSession();
  const pathname = usePathname();
  const recoverCapture = useEffectEvent(() => {
    const draft = Object.values(session.drafts.store.getState().drafts).find(
      ({ pendingCapture }) => pendingCapture,
    );
    if (!draft?.pendingCapture) return;
    void resumeCapture(session, draft, draft.pendingCapture);
    const draftPath = getDraftPath(draft);
    if (draftPath.split("?")[0] !== pathname) router.push(draftPath);
  });
  useEffect(() => recoverCapture(), []);
}

/** Leads a new partner from Profile setup to their documents. `role` is undefined while loading. */
export function useOnboardingRedirect(role: Role | null | undefined): void {
  const previousRole = useRef(role);
  useEffect(() => {
    if (role === undefined) return;
    if (previousRole.current === null && role === "partner") router.push("/documents");
    previousRole.current = role;
  }, [role]);
}
