import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FareEditor } from "@/components/fares/fare-editor";
import { LoadScreen } from "@/components/layout/load-status";
import { useVehicle } from "@/hooks/use-vehicles";
import { SERVICE_TYPES } from "@/types/fares";

export default function FaresRoute(): ReactNode {
  const { t } = useTranslation();
  const { vehicleId, service } = useLocalSearchParams<{ vehicleId: string; service: string }>();
  const vehicle = useVehicle(vehicleId);
  const type = SERVICE_TYPES.find((candidate) => candidate === service);
  if (!type) return <Redirect href="/" />;
  if (!vehicle.record) return <LoadScreen title={t("fares.title")} state={vehicle} />;
  return <FareEditor vehicle={vehicle.record} type={type} />;
}
