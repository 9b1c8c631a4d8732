import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListScreen } from "@/components/layout/list-screen";
import { NotificationCard } from "@/components/notifications/notification-card";
import { IconButton } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorNotice } from "@/components/ui/notice";
import { useNotificationActions, useNotifications } from "@/hooks/use-notifications";

export default function NotificationsRoute(): ReactNode {
  const { t } = useTranslation();
  const notifications = useNotifications();
  const { markRead } = useNotificationActions();
  const unreadIds = notifications.items.filter(({ read }) => !read).map(({ id }) => id);
  const markReadButton = (
    <IconButton
      label={t("notifications.markRead")}
      icon="checkmark-done"
      onPress={() => markRead.run(unreadIds)}
    />
  );
  return (
    <ListScreen
      title={t("notifications.title")}
      headerActions={unreadIds.length > 0 && markReadButton}
      list={notifications}
      renderItem={(notification) => <NotificationCard notification={notification} />}
      emptyState={
        <EmptyState
          icon="notifications-outline"
          title={t("notifications.emptyTitle")}
          text={t("notifications.emptyText")}
        />
      }
    >
      <ErrorNotice error={markRead.error} />
    </ListScreen>
  );
}
