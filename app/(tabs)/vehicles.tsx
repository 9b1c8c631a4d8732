import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ListScreen } from "@/components/layout/list-screen";
import { DraftCard } from "@/components/sync/draft-card";
import { QueueItemCards } from "@/components/sync/queue-item-card";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Row } from "@/components/ui/stack";
import { VehicleCard } from "@/components/vehicles/vehicle-card";
import { createNewVehiclePath } from "@/hooks/routes";
import { useDrafts } from "@/hooks/use-draft";
import { useQueuedSaves, useVehicles } from "@/hooks/use-vehicles";

function openNewVehicle(): void {
  router.navigate(createNewVehiclePath());
}

export default function VehiclesRoute(): ReactNode {
  const { t } = useTranslation();
  const vehicles = useVehicles();
  const queuedSaves = useQueuedSaves(vehicles.items);
  const [lastSeenIndex, setLastSeenIndex] = useState(0);
  const drafts = useDrafts().filter(({ subject }) => subject.type === "vehicle");
  const isEmpty =
    vehicles.status === "ready" && vehicles.items.length + queuedSaves.length + drafts.length === 0;
  const emptyState = (
    <EmptyState icon="car-outline" title={t("vehicles.emptyTitle")} text={t("vehicles.emptyText")}>
      <Button label={t("vehicles.add")} icon="add" onPress={openNewVehicle} />
    </EmptyState>
  );
  return (
    <ListScreen
      title={t("vehicles.title")}
      level="tab"
      list={vehicles}
      renderItem={(vehicle, index) => (
        <VehicleCard vehicle={vehicle} loadsPhoto={index <= lastSeenIndex} />
      )}
      onLastVisibleIndexChange={(index) => setLastSeenIndex((current) => Math.max(current, index))}
      emptyState={isEmpty ? emptyState : null}
    >
      {!isEmpty && (
        <Row wraps>
          <Button
            grows
            label={t("board.title")}
            variant="secondary"
            onPress={() => router.navigate("/vehicles/board")}
          />
          <Button grows label={t("vehicles.add")} icon="add" onPress={openNewVehicle} />
        </Row>
      )}
      <QueueItemCards items={queuedSaves} />
      {drafts.map((draft) => (
        <DraftCard key={draft.id} draft={draft} />
      ))}
    </ListScreen>
  );
}
