import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LanguageChoices } from "@/components/account/language-choices";
import { Screen } from "@/components/layout/screen";
import { PermissionNotice } from "@/components/notifications/permission-notice";
import { DriverSettings } from "@/components/settings/driver-settings";
import { PartnerSettings } from "@/components/settings/partner-settings";
import { SignOutButton } from "@/components/settings/sign-out-button";
import { Button } from "@/components/ui/button";
import { Caption, Heading } from "@/components/ui/text";
import { useAccount } from "@/context/account-context";
import { formatPhone } from "@/domain/identity";

export default function SettingsRoute(): ReactNode {
  const { t } = useTranslation();
  const { account, partner } = useAccount();
  return (
    <Screen title={t("settings.title")} level="tab">
      <Caption>{t("settings.signedInAs", { phone: formatPhone(account.phone) })}</Caption>
      {partner ? <PartnerSettings /> : <DriverSettings />}
      <Heading>{t("settings.language")}</Heading>
      <LanguageChoices />
      <Heading>{t("notifications.title")}</Heading>
      <PermissionNotice showsGranted />
      <SignOutButton />
      <Button
        label={t("deletion.title")}
        variant="danger"
        onPress={() => router.navigate("/settings/delete-account")}
      />
    </Screen>
  );
}
