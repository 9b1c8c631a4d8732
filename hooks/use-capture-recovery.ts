import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useSession } from "@/context/session-context";
import { resumeCapture } from "@/services/media/capture";
import { getDraftPath } from "./routes";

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
    if (draftPath.split("?")[0] !== pathname) router.navigate(draftPath);
  });
  useEffect(() => recoverCapture(), []);
}
