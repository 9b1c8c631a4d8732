import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LoadStatus } from "@/components/layout/load-status";
import { Screen } from "@/components/layout/screen";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ErrorNotice, Notice } from "@/components/ui/notice";
import { Plate } from "@/components/ui/plate";
import { SwitchRow } from "@/components/ui/rows";
import { Caption, Text } from "@/components/ui/text";
import { getOfferRates } from "@/domain/offers";
import { getVehicleState } from "@/domain/vehicle-status";
import { useToday } from "@/hooks/use-clock";
import { useOffers, useOfferToggle } from "@/hooks/use-offers";
import { SERVICE_TYPES, type ServiceOffer, type ServiceType } from "@/types/fares";
import type { Vehicle } from "@/types/vehicles";

interface ServiceCardProps {
  vehicleId: string;
  type: ServiceType;
  offer: ServiceOffer | null;
  isVerified: boolean;
}

function ServiceCard({ vehicleId, type, offer, isVerified }: ServiceCardProps): ReactNode {
  const { t } = useTranslation();
  const { isEnabled, setEnabled } = useOfferToggle(offer);
  const enabledHint = t(isVerified ? "fares.on" : "fares.hidden");
  return (
    <Card testID={`service-${type}`}>
      <SwitchRow
        label={t(`services.${type}`)}
        hint={isEnabled ? enabledHint : t(offer ? "fares.off" : "fares.needsFares")}
        value={isEnabled}
        disabled={!isVerified || !offer}
        onChange={setEnabled.run}
      />
      <ErrorNotice error={setEnabled.error} />
      {offer && <Text>{t(`fares.summaries.${type}`, getOfferRates(offer))}</Text>}
      <Button
        label={t(offer ? "fares.edit" : "fares.set")}
        variant="secondary"
        onPress={() => router.navigate(`/vehicles/${vehicleId}/fares/${type}`)}
      />
    </Card>
  );
}

export function ServiceList({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { t } = useTranslation();
  const { status } = getVehicleState(vehicle, useToday());
  const offers = useOffers(vehicle.id);
  return (
    <Screen title={t("fares.title")}>
      <Plate plate={vehicle.regNumber} />
      {status !== "verified" && (
        <Notice
          tone="warning"
          text={t(status === "suspended" ? "fares.suspended" : "fares.unverified")}
        />
      )}
      {offers.status === "ready" ? (
        SERVICE_TYPES.map((type) => (
          <ServiceCard
            key={type}
            vehicleId={vehicle.id}
            type={type}
            offer={offers.items.find((offer) => offer.type === type) ?? null}
            isVerified={status === "verified"}
          />
        ))
      ) : (
        <LoadStatus state={offers} />
      )}
      <Caption>{t("fares.toggleHint")}</Caption>
    </Screen>
  );
}
