import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/notice";
import { usePhoneCall } from "@/hooks/use-links";

export function CallSupportButton({
  variant = "plain",
}: {
  variant?: "plain" | "secondary";
}): ReactNode {
  const { t } = useTranslation();
  const call = usePhoneCall();
  return (
    <>
      <Button label={t("support.call")} icon="call" variant={variant} onPress={call.run} />
      <ErrorNotice error={call.error} />
    </>
  );
}
