import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CallSupportButton } from "@/components/support/call-support-button";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "./screen";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("common.appName")} level="root">
      <EmptyState icon="warning-outline" title={t("load.crashTitle")} text={t("load.crashText")}>
        <Button label={t("common.retry")} onPress={retry} />
        <CallSupportButton />
      </EmptyState>
    </Screen>
  );
}
