import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { useDiscardDraft, useDrafts } from "@/hooks/use-draft";
import { goBack } from "@/hooks/use-navigation";
import type { Draft } from "@/types/drafts";

/** Discards the open form's draft and closes the form. It is hidden until a draft is stored. */
export function DiscardDraftButton({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const discard = useDiscardDraft(draft);
  if (!useDrafts().some(({ id }) => id === draft.id)) return null;
  return (
    <ConfirmButton
      label={t("sync.discardDraft")}
      message={t("sync.discardText")}
      variant="plain"
      action={discard}
      onDone={goBack}
    />
  );
}
