import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LoadScreen } from "@/components/layout/load-status";
import { VehicleOverview } from "@/components/vehicles/vehicle-overview";
import { useVehicle } from "@/hooks/use-vehicles";

export default function VehicleRoute(): ReactNode {
  const { t } = useTranslation();
  const { vehicleId } = useLocalSearchParams<{ vehicleId: string }>();
  const vehicle = useVehicle(vehicleId);
  if (!vehicle.record) return <LoadScreen title={t("vehicle.title")} state={vehicle} />;
  return <VehicleOverview vehicle={vehicle.record} />;
}
