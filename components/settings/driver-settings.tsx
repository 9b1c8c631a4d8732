import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Invitations } from "@/components/account/invitations";
import { CallSupportButton } from "@/components/support/call-support-button";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { bindAction } from "@/hooks/use-action";
import { useFunction } from "@/hooks/use-function";

export function DriverSettings(): ReactNode {
  const { t } = useTranslation();
  const leaveFleet = bindAction(useFunction("leaveFleet"), {});
  return (
    <>
      <Invitations />
      <CallSupportButton variant="secondary" />
      <ConfirmButton
        label={t("settings.leaveFleet")}
        message={t("settings.leaveFleetText")}
        variant="secondary"
        action={leaveFleet}
      />
    </>
  );
}
