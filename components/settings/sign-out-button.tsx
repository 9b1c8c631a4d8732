import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { Notice } from "@/components/ui/notice";
import { useQueueItems } from "@/hooks/use-queue";
import { useSignOut } from "@/hooks/use-signed-in-account";

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const hasUnsentWork = useQueueItems().length > 0;
  return (
    <ConfirmButton
      label={t("settings.signOut")}
      message={t("settings.signOutText")}
      variant="plain"
      action={signOut}
    >
      {hasUnsentWork && <Notice tone="warning" text={t("settings.signOutUnsent")} />}
    </ConfirmButton>
  );
}
