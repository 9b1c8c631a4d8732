import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DriverCard } from "@/components/drivers/driver-card";
import { ListScreen } from "@/components/layout/list-screen";
import { QueueItemCards } from "@/components/sync/queue-item-card";
import { Button } from "@/components/ui/button";
import { omitDeliveredItems } from "@/domain/queue";
import { useDrivers } from "@/hooks/use-drivers";
import { useUnconfirmedTasks } from "@/hooks/use-queue";

export default function DriversRoute(): ReactNode {
  const { t } = useTranslation();
  const drivers = useDrivers();
  const queuedDrivers = omitDeliveredItems(useUnconfirmedTasks("addDriver"), ({ input }) =>
    drivers.items.some(({ phone }) => phone === input.phone),
  );
  return (
    <ListScreen
      title={t("drivers.title")}
      list={drivers}
      renderItem={(driver) => <DriverCard key={driver.id} driver={driver} />}
      emptyState={null}
      footer={
        <Button
          label={t("drivers.add")}
          icon="add"
          onPress={() => router.navigate("/drivers/new")}
        />
      }
    >
      <QueueItemCards items={queuedDrivers} />
    </ListScreen>
  );
}
