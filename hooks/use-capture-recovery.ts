import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useSession } from "@/context/session-context";
import { resumeCapture, resumeImports } from "@/services/media/capture";
import { getDraftPath } from "./routes";

/** If Android killed the app during a capture, returns to the form and adds the picked files. */
export function useCaptureRecovery(): void {
  const session = useSession();
  const pathname = usePathname();
  const recoverCapture = useEffectEvent(() => {
    const draft = Object.values(session.drafts.store.getState().drafts).find(
      ({ pendingCapture, pendingImports }) => pendingCapture ?? pendingImports,
    );
    if (!draft) return;
    void resumeImports(session, draft);
    if (draft.pendingCapture) void resumeCapture(session, draft, draft.pendingCapture);
    const draftPath = getDraftPath(draft);
    if (draftPath.split("?")[0] !== pathname) router.navigate(draftPath);
  });
  useEffect(() => recoverCapture(), []);
}
