import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DocumentActionButton } from "@/components/documents/document-action-button";
import { DocumentCard } from "@/components/documents/document-card";
import { DocumentMeter } from "@/components/documents/document-status";
import { Screen } from "@/components/layout/screen";
import { FileGrid } from "@/components/media/file-grid";
import { QueueItemCards } from "@/components/sync/queue-item-card";
import { Button, IconButton } from "@/components/ui/button";
import { Card, Divider, FeatureCard } from "@/components/ui/card";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { Notice } from "@/components/ui/notice";
import { Plate } from "@/components/ui/plate";
import { LinkRow } from "@/components/ui/rows";
import { Row } from "@/components/ui/stack";
import { Caption, Heading, Text } from "@/components/ui/text";
import { findNextDocument, getVehicleState, type VehicleState } from "@/domain/vehicle-status";
import { createNewVehiclePath, getTicketFormPath } from "@/hooks/routes";
import { useToday } from "@/hooks/use-clock";
import { goBack } from "@/hooks/use-navigation";
import { useOffers } from "@/hooks/use-offers";
import { useQueuedTasks } from "@/hooks/use-queue";
import { useDeleteVehicle } from "@/hooks/use-vehicles";
import type { Vehicle } from "@/types/vehicles";
import { describeDetails, describeStatus, VehicleChip } from "./vehicle-summary";

function StatusCard({ vehicle, state }: { vehicle: Vehicle; state: VehicleState }): ReactNode {
  const { t } = useTranslation();
  const nextDocument = findNextDocument(state);
  const offers = useOffers(vehicle.id);
  const needsService =
    state.urgency === "fine" &&
    offers.status === "ready" &&
    !offers.items.some(({ enabled }) => enabled);
  return (
    <FeatureCard>
      <Row spreads wraps testID="vehicle-status">
        <Plate plate={vehicle.regNumber} isLarge />
        <VehicleChip status={state.status} />
      </Row>
      <Caption>{describeDetails(t, vehicle, vehicle.ac)}</Caption>
      <Text variant="heading">
        {needsService
          ? t("vehicle.bookableNoService", { date: state.validThrough })
          : describeStatus(t, vehicle, state)}
      </Text>
      <DocumentMeter states={state.documents} />
      {needsService && (
        <Button
          label={t("fares.set")}
          onPress={() => router.push(`/vehicles/${vehicle.id}/services`)}
        />
      )}
      {!vehicle.holdsPlate && (
        <Button
          label={t("vehicle.disputePlate")}
          onPress={() => router.push(getTicketFormPath(vehicle.regNumber))}
        />
      )}
      {nextDocument && (
        <DocumentActionButton ownerId={vehicle.id} state={nextDocument} variant="primary" />
      )}
      {!vehicle.isPartnerVerified && (
        <Button
          label={t("verification.open")}
          variant="secondary"
          onPress={() => router.push("/documents")}
        />
      )}
    </FeatureCard>
  );
}

export function VehicleOverview({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const { id, pendingDetails } = vehicle;
  const state = getVehicleState(vehicle, useToday());
  const nextDocument = findNextDocument(state);
  const queuedEdits = useQueuedTasks("saveVehicle").filter(
    ({ task }) => task.input.vehicleId === id,
  );
  const deleteVehicle = useDeleteVehicle(id);
  const editButton = (
    <IconButton
      label={t("editor.editTitle")}
      icon="create-outline"
      onPress={() => router.push(`/vehicles/${id}/edit`)}
    />
  );
  return (
    <Screen title={vehicle.makeModel} headerActions={queuedEdits.length === 0 && editButton}>
      <StatusCard vehicle={vehicle} state={state} />
      <QueueItemCards items={queuedEdits} />
      {pendingDetails && (
        <Notice tone="pending" text={t("vehicle.pendingDetails")}>
          <Caption>{`${pendingDetails.makeModel} · ${describeDetails(t, pendingDetails, vehicle.ac)}`}</Caption>
        </Notice>
      )}
      <Heading>{t("vehicle.papers")}</Heading>
      {state.documents.map((document) => (
        <DocumentCard
          key={document.kind}
          ownerId={id}
          state={document}
          hidesAction={document === nextDocument}
        />
      ))}
      <Heading>{t("editor.steps.photos")}</Heading>
      <FileGrid fileKeys={vehicle.photoKeys} content="photos" />
      <Card>
        <LinkRow
          icon="pricetags-outline"
          label={t("fares.title")}
          onPress={() => router.push(`/vehicles/${id}/services`)}
        />
        <Divider />
        <LinkRow
          icon="copy-outline"
          label={t("vehicle.addSimilar")}
          onPress={() => router.push(createNewVehiclePath(id))}
        />
      </Card>
      <ConfirmButton
        label={t("vehicle.delete")}
        message={t("vehicle.deleteText", { plate: vehicle.regNumber })}
        action={deleteVehicle}
        onDone={goBack}
      />
    </Screen>
  );
}
