import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, Divider } from "@/components/ui/card";
import { LinkRow } from "@/components/ui/rows";
import { usePartner } from "@/context/account-context";

export function PartnerSettings(): ReactNode {
  const { t } = useTranslation();
  const { name, city, upiId, type } = usePartner();
  return (
    <Card>
      <LinkRow
        icon="person-outline"
        label={t("profile.title")}
        hint={`${name} · ${city}`}
        onPress={() => router.navigate("/settings/profile")}
      />
      <Divider />
      <LinkRow
        icon="id-card-outline"
        label={t("verification.title")}
        onPress={() => router.navigate("/documents")}
      />
      <Divider />
      <LinkRow
        icon="wallet-outline"
        label={t("settings.payout")}
        hint={upiId ?? t("settings.noUpi")}
        onPress={() => router.navigate("/settings/payout")}
      />
      <Divider />
      {type === "fleet" ? (
        <LinkRow
          icon="people-outline"
          label={t("drivers.title")}
          onPress={() => router.navigate("/drivers")}
        />
      ) : (
        <LinkRow
          icon="people-outline"
          label={t("settings.becomeFleet")}
          onPress={() => router.navigate("/settings/fleet")}
        />
      )}
      <Divider />
      <LinkRow
        icon="headset-outline"
        label={t("support.title")}
        onPress={() => router.navigate("/support")}
      />
    </Card>
  );
}
