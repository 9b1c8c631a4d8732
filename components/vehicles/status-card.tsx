import { router } from "expo-router";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DocumentActionButton } from "@/components/documents/document-action-button";
import { DocumentMeter } from "@/components/documents/document-status";
import { Button } from "@/components/ui/button";
import { FeatureCard } from "@/components/ui/card";
import { Plate } from "@/components/ui/plate";
import { Row } from "@/components/ui/stack";
import { Caption, Text } from "@/components/ui/text";
import { usePartner } from "@/context/account-context";
import { isVehicleKind } from "@/domain/document-kinds";
import { getVehicleOutlook, type VehicleOutlook } from "@/domain/vehicle-outlook";
import { getTicketFormPath } from "@/hooks/routes";
import { useToday } from "@/hooks/use-clock";
import { useDriver } from "@/hooks/use-drivers";
import { useOffers } from "@/hooks/use-offers";
import type { DocumentState } from "@/types/documents";
import type { Vehicle } from "@/types/vehicles";
import { describeDetails, VehicleChip } from "./vehicle-summary";

const CAUSES = [
  "expired",
  "rejected",
  "revoked",
  "missing",
  "not_started",
  "renewing",
  "under_review",
] as const;

function getCause({ status, renewalStatus }: DocumentState): string {
  return status === "expired" && renewalStatus === "under_review" ? "renewing" : status;
}

/** Names every reason why the vehicle gets no bookings, grouping the documents that share one. */
function describeCauses(
  t: TFunction,
  vehicle: Vehicle,
  { blockingDocuments }: VehicleOutlook,
): string {
  const namedDocuments = blockingDocuments.filter(
    ({ kind }) => vehicle.isPartnerVerified || isVehicleKind(kind),
  );
  const documentCauses = CAUSES.flatMap((cause) => {
    const names = namedDocuments
      .filter((document) => getCause(document) === cause)
      .map(({ kind }) => t(`documentKinds.${kind}`));
    return names.length > 0 ? t(`vehicle.causes.${cause}`, { names: names.join(", ") }) : [];
  });
  return [
    ...(vehicle.holdsPlate ? [] : [t("vehicle.causes.plate")]),
    ...documentCauses,
    ...(vehicle.isPartnerVerified ? [] : [t("vehicle.causes.partner")]),
  ].join("; ");
}

function describeBlock(t: TFunction, vehicle: Vehicle, outlook: VehicleOutlook): string {
  const { nextDocument, bookableFrom, blockingDocuments } = outlook;
  const causes = describeCauses(t, vehicle, outlook);
  if (bookableFrom) return t("vehicle.blockedUntil.start", { causes, date: bookableFrom });
  if (nextDocument?.action && blockingDocuments.includes(nextDocument)) {
    return t(`vehicle.blockedUntil.${nextDocument.action}`, { causes, kind: nextDocument.kind });
  }
  const isInReview = vehicle.holdsPlate && blockingDocuments.length > 0;
  return t(isInReview ? "vehicle.blockedUntil.review" : "vehicle.blocked", { causes });
}

function describeBookable(t: TFunction, outlook: VehicleOutlook, needsService: boolean): string {
  const { nextDocument, bookableThrough: date } = outlook;
  if (nextDocument?.status === "expiring" && nextDocument.lastDay === date) {
    return t("vehicle.bookableRenew", { date, kind: nextDocument.kind });
  }
  if (outlook.isRenewalInReview) return t("vehicle.bookableInReview", { date });
  if (nextDocument) return t("vehicle.bookableAttention", { date, kind: nextDocument.kind });
  return t(needsService ? "vehicle.bookableNoService" : "vehicle.bookable", { date });
}

/** Says in one sentence whether the vehicle can take bookings, until when, and what to do next. */
export function StatusCard({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const partner = usePartner();
  const offers = useOffers(vehicle.id);
  const outlook = getVehicleOutlook(vehicle, useDriver(partner.id).record, partner.type, today);
  const { state, isBookable, nextDocument } = outlook;
  const needsService =
    isBookable &&
    !nextDocument &&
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
        {isBookable
          ? describeBookable(t, outlook, needsService)
          : describeBlock(t, vehicle, outlook)}
      </Text>
      <DocumentMeter states={state.documents} />
      {needsService && (
        <Button
          label={t("fares.set")}
          onPress={() => router.navigate(`/vehicles/${vehicle.id}/services`)}
        />
      )}
      {!vehicle.holdsPlate && (
        <Button
          label={t("vehicle.disputePlate")}
          onPress={() => router.navigate(getTicketFormPath(vehicle.regNumber))}
        />
      )}
      {nextDocument && (
        <DocumentActionButton
          ownerId={isVehicleKind(nextDocument.kind) ? vehicle.id : partner.id}
          state={nextDocument}
          variant="primary"
        />
      )}
    </FeatureCard>
  );
}
