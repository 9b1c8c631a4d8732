import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/stack";
import { Caption, Text } from "@/components/ui/text";
import { useNotificationActions, useNotificationFormatter } from "@/hooks/use-notifications";
import type { NotificationRecord } from "@/types/notifications";

const KIND_ICONS = {
  request: "file-tray-full",
  payment: "wallet",
  trip: "navigate",
  document: "document-text",
  account: "person",
} as const;

export function NotificationCard({
  notification,
}: {
  notification: NotificationRecord;
}): ReactNode {
  const { t } = useTranslation();
  const { open } = useNotificationActions();
  const formatNotification = useNotificationFormatter();
  const { kind, read, at } = notification;
  return (
    <Card testID="notification" onPress={() => open(notification)}>
      <Row gap="md" align="flex-start">
        <Icon name={KIND_ICONS[kind]} color={read ? "hint" : "primary"} />
        <Column fills gap="xs">
          <Text color={read ? "secondary" : "text"}>{formatNotification(notification)}</Text>
          <Row spreads>
            <Caption>{t("time.dateTime", { time: at })}</Caption>
            {!read && (
              <Text variant="label" color="primary">
                {t("notifications.unread")}
              </Text>
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
