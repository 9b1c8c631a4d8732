import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { useIsConverting } from "@/hooks/use-capture";
import { useDiscardDraft, useDrafts } from "@/hooks/use-draft";
import { goBack, useFocusedCallback } from "@/hooks/use-navigation";
import type { Draft } from "@/types/drafts";

export function DiscardDraftButton({
  draft,
  closesScreen = true,
}: {
  draft: Draft;
  closesScreen?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const discard = useDiscardDraft(draft);
  const closeScreen = useFocusedCallback(goBack);
  const isStored = useDrafts().some(({ id }) => id === draft.id);
  // A conversion that finishes later would store the draft again.
  if (useIsConverting(draft) || !isStored) return null;
  return (
    <ConfirmButton
      label={t("sync.discardDraft")}
      message={t("sync.discardText")}
      variant="plain"
      action={discard}
      onDone={closesScreen ? closeScreen : undefined}
    />
  );
}
