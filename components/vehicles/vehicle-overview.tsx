import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DocumentCard } from "@/components/documents/document-card";
import { Screen } from "@/components/layout/screen";
import { FileGrid } from "@/components/media/file-grid";
import { QueueItemCards } from "@/components/sync/queue-item-card";
import { IconButton } from "@/components/ui/button";
import { Card, Divider } from "@/components/ui/card";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { Notice } from "@/components/ui/notice";
import { LinkRow } from "@/components/ui/rows";
import { Caption, Heading } from "@/components/ui/text";
import { getVehicleState } from "@/domain/vehicle-status";
import { createNewVehiclePath } from "@/hooks/routes";
import { useToday } from "@/hooks/use-clock";
import { goBack, useFocusedCallback } from "@/hooks/use-navigation";
import { useDeleteVehicle, useQueuedSaves } from "@/hooks/use-vehicles";
import type { Vehicle } from "@/types/vehicles";
import { StatusCard } from "./status-card";
import { describeDetails } from "./vehicle-summary";

export function VehicleOverview({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const { id, pendingDetails } = vehicle;
  const state = getVehicleState(vehicle, useToday());
  const closeScreen = useFocusedCallback(goBack);
  const queuedEdits = useQueuedSaves([vehicle]).filter(({ task }) => task.input.vehicleId === id);
  const deleteVehicle = useDeleteVehicle(id);
  const editButton = (
    <IconButton
      label={t("editor.editTitle")}
      icon="create-outline"
      onPress={() => router.navigate(`/vehicles/${id}/edit`)}
    />
  );
  return (
    <Screen title={vehicle.makeModel} headerActions={queuedEdits.length === 0 && editButton}>
      <StatusCard vehicle={vehicle} />
      <QueueItemCards items={queuedEdits} />
      {pendingDetails && (
        <Notice tone="pending" text={t("vehicle.pendingDetails")}>
          <Caption>{`${pendingDetails.makeModel} · ${describeDetails(t, pendingDetails, vehicle.ac)}`}</Caption>
        </Notice>
      )}
      <Heading>{t("vehicle.papers")}</Heading>
      {state.documents.map((document) => (
        <DocumentCard key={document.kind} ownerId={id} state={document} />
      ))}
      <Heading>{t("editor.steps.photos")}</Heading>
      <FileGrid fileKeys={vehicle.photoKeys} content="photos" />
      <Card>
        <LinkRow
          icon="pricetags-outline"
          label={t("fares.title")}
          onPress={() => router.navigate(`/vehicles/${id}/services`)}
        />
        <Divider />
        <LinkRow
          icon="copy-outline"
          label={t("vehicle.addSimilar")}
          onPress={() => router.navigate(createNewVehiclePath(id))}
        />
      </Card>
      <ConfirmButton
        label={t("vehicle.delete")}
        message={t("vehicle.deleteText", { plate: vehicle.regNumber })}
        action={deleteVehicle}
        onDone={closeScreen}
      />
    </Screen>
  );
}
