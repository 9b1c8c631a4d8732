import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PartnerDocuments } from "@/components/documents/partner-documents";
import { LoadStatus } from "@/components/layout/load-status";
import { Screen } from "@/components/layout/screen";
import { Button } from "@/components/ui/button";
import { usePartner } from "@/context/account-context";
import { useDriver } from "@/hooks/use-drivers";

export default function DriverDocumentsRoute(): ReactNode {
  const { t } = useTranslation();
  const partner = usePartner();
  const owner = useDriver(partner.id);
  const continueButton = (
    <Button
      label={t("verification.toVehicles")}
      variant="secondary"
      onPress={() => router.dismissTo("/vehicles")}
    />
  );
  return (
    <Screen
      title={t("verification.title")}
      footer={partner.verification === "pending" && continueButton}
    >
      {owner.record ? <PartnerDocuments owner={owner.record} /> : <LoadStatus state={owner} />}
    </Screen>
  );
}
