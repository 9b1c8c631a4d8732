import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { DOCUMENT_TONES } from "@/components/documents/document-status";
import { Icon } from "@/components/ui/icon";
import { Plate } from "@/components/ui/plate";
import { Column, Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { radii, spacing, tones } from "@/constants/theme";
import { hasCoverage } from "@/domain/document-state";
import { getVehicleState } from "@/domain/vehicle-status";
import { getDocumentPath } from "@/hooks/routes";
import { useToday } from "@/hooks/use-clock";
import type { DocumentState } from "@/types/documents";
import type { Vehicle } from "@/types/vehicles";
import { VehicleChip } from "./vehicle-summary";

function BoardCell({ vehicleId, state }: { vehicleId: string; state: DocumentState }): ReactNode {
  const { t } = useTranslation();
  const { kind, status, daysLeft, renewalStatus } = state;
  const { color, background, icon } = tones[DOCUMENT_TONES[status]];
  return (
    <Touchable
      onPress={() => router.navigate(getDocumentPath(vehicleId, kind))}
      style={[styles.cell, { backgroundColor: background }]}
    >
      <Text variant="small" isCentered>
        {t(`documentKinds.${kind}`)}
      </Text>
      <Icon name={icon} color={color} size={18} />
      <Text variant="small" color={color} isCentered>
        {hasCoverage(state) && daysLeft !== null
          ? t("board.daysLeft", { count: daysLeft })
          : t(`documentStatuses.${status}`)}
      </Text>
      {renewalStatus && (
        <Text variant="small" color="secondary" isCentered>
          {t(`board.renewals.${renewalStatus}`)}
        </Text>
      )}
    </Touchable>
  );
}

export function BoardRow({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const state = getVehicleState(vehicle, useToday());
  return (
    <Column testID="board-row">
      <Touchable onPress={() => router.navigate(`/vehicles/${vehicle.id}`)}>
        <Row spreads wraps>
          <Plate plate={vehicle.regNumber} />
          <VehicleChip status={state.status} />
        </Row>
      </Touchable>
      <Row gap="xs" align="stretch">
        {state.documents.map((document) => (
          <BoardCell key={document.kind} vehicleId={vehicle.id} state={document} />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-start",
    paddingVertical: spacing.sm,
    borderRadius: radii.small,
  },
});
