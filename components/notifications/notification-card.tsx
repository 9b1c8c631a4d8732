import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/stack";
import { Caption, Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { getDocumentFormPath } from "@/hooks/routes";
import { useNotificationActions, useNotificationFormatter } from "@/hooks/use-notifications";
import type { NotificationCode, NotificationRecord } from "@/types/notifications";

const EXPIRY_CODES: NotificationCode[] = [
  "early_warning",
  "final_warning",
  "document_expired",
  "licence_expired",
];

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
  const { kind, code, target, read, at } = notification;
  return (
    <Card testID="notification">
      <Touchable onPress={() => open(notification)}>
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
      </Touchable>
      {!read && target.screen === "document" && EXPIRY_CODES.includes(code) && (
        <Button
          label={t("document.actions.renew", { kind: target.kind })}
          variant="secondary"
          onPress={() => open(notification, getDocumentFormPath(target.ownerId, target.kind))}
        />
      )}
    </Card>
  );
}
