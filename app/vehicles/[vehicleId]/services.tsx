import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ServiceList } from "@/components/fares/service-list";
import { LoadScreen } from "@/components/layout/load-status";
import { useVehicle } from "@/hooks/use-vehicles";

export default function ServicesRoute(): ReactNode {
  const { t } = useTranslation();
  const { vehicleId } = useLocalSearchParams<{ vehicleId: string }>();
  const vehicle = useVehicle(vehicleId);
  if (!vehicle.record) return <LoadScreen title={t("fares.title")} state={vehicle} />;
  return <ServiceList vehicle={vehicle.record} />;
}
