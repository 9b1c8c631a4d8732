import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/layout/screen";
import { SignOutButton } from "@/components/settings/sign-out-button";
import { EmptyState } from "@/components/ui/empty-state";

export default function StaffRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("common.appName")} level="root">
      <EmptyState
        icon="briefcase-outline"
        title={t("profile.staffTitle")}
        text={t("profile.staffText")}
      >
        <SignOutButton />
      </EmptyState>
    </Screen>
  );
}
