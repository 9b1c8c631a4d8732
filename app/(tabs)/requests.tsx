import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RequestCard } from "@/components/bookings/request-card";
import { ListScreen } from "@/components/layout/list-screen";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorNotice } from "@/components/ui/notice";
import { useRequests } from "@/hooks/use-bookings";
import { usePosition } from "@/hooks/use-position";

export default function RequestsRoute(): ReactNode {
  const { t } = useTranslation();
  const requests = useRequests();
  const { position, request } = usePosition();
  return (
    <ListScreen
      title={t("requests.title")}
      level="tab"
      list={requests}
      renderItem={(booking) => <RequestCard booking={booking} position={position} />}
      emptyState={
        <EmptyState
          icon="file-tray-outline"
          title={t("requests.emptyTitle")}
          text={t("requests.emptyText")}
        />
      }
    >
      {requests.items.length > 0 && !position && (
        <Button
          label={t("requests.showDistance")}
          icon="navigate-outline"
          variant="plain"
          isBusy={request.isRunning}
          onPress={request.run}
        />
      )}
      <ErrorNotice error={request.error} />
    </ListScreen>
  );
}
