import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DOCUMENT_TONES } from "@/components/documents/document-status";
import { describeDayCount } from "@/components/ui/relative-day";
import { MediaImage } from "@/components/media/media-image";
import { Card } from "@/components/ui/card";
import { Plate } from "@/components/ui/plate";
import { Column, Row } from "@/components/ui/stack";
import { Caption, Text } from "@/components/ui/text";
import { tones } from "@/constants/theme";
import { getThumbnailKey } from "@/domain/files";
import { findNextDocument, getVehicleState, type VehicleState } from "@/domain/vehicle-status";
import { useToday } from "@/hooks/use-clock";
import type { Vehicle } from "@/types/vehicles";
import { VehicleChip } from "./vehicle-summary";

function NextEvent({ state }: { state: VehicleState }): ReactNode {
  const { t } = useTranslation();
  const next = findNextDocument(state.documents);
  if (!next)
    return (
      state.validThrough && <Caption>{t("vehicle.until", { date: state.validThrough })}</Caption>
    );
  const { kind, status, daysLeft } = next;
  return (
    <Caption color={tones[DOCUMENT_TONES[status]].color}>
      {status === "expiring"
        ? t("vehicle.documentEnds", { kind, relative: describeDayCount(t, daysLeft ?? 0) })
        : `${t(`documentKinds.${kind}`)}: ${t(`documentStatuses.${status}`)}`}
    </Caption>
  );
}

interface VehicleCardProps {
  vehicle: Vehicle;
  /** False for a row that the list renders ahead of the scroll position. */
  loadsPhoto: boolean;
}

export function VehicleCard({ vehicle, loadsPhoto }: VehicleCardProps): ReactNode {
  const { t } = useTranslation();
  const state = getVehicleState(vehicle, useToday());
  const [photoKey] = vehicle.photoKeys;
  return (
    <Card testID="vehicle-card" onPress={() => router.navigate(`/vehicles/${vehicle.id}`)}>
      <Row gap="md">
        {photoKey !== undefined && loadsPhoto ? (
          <MediaImage fileKey={getThumbnailKey(photoKey)} style={styles.photo} />
        ) : (
          <View style={styles.photo} />
        )}
        <Column fills gap="xs">
          <Plate plate={vehicle.regNumber} />
          <Column>
            <Text variant="heading" numberOfLines={2}>
              {vehicle.makeModel}
            </Text>
            <Caption>{`${t(`categories.${vehicle.category}`)} · ${t("vehicle.seats", { count: vehicle.seats })}`}</Caption>
          </Column>
        </Column>
      </Row>
      <Row spreads wraps>
        <VehicleChip status={state.status} />
        <NextEvent state={state} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: 80, height: 80 },
});
