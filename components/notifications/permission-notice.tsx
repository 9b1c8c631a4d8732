import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Note, Notice } from "@/components/ui/notice";
import { useNotificationPermission } from "@/hooks/use-notifications";

export function PermissionNotice({ showsGranted = false }: { showsGranted?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { status, enable } = useNotificationPermission();
  if (status === null) return null;
  if (status === "granted")
    return showsGranted && <Note tone="good" text={t("notifications.granted")} />;
  return (
    <Notice tone="warning" icon="notifications-off" text={t("notifications.denied")}>
      <Button
        label={t(status === "denied" ? "common.openSettings" : "notifications.enable")}
        variant="secondary"
        onPress={enable.run}
      />
    </Notice>
  );
}
