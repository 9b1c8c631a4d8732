import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LoadScreen } from "@/components/layout/load-status";
import { VehicleWizard } from "@/components/vehicles/editor/vehicle-wizard";
import { createVehicleEditDraft } from "@/domain/vehicle-draft";
import { useVehicle } from "@/hooks/use-vehicles";

export default function EditVehicleRoute(): ReactNode {
  const { t } = useTranslation();
  const { vehicleId } = useLocalSearchParams<{ vehicleId: string }>();
  const vehicle = useVehicle(vehicleId);
  if (!vehicle.record) return <LoadScreen title={t("editor.editTitle")} state={vehicle} />;
  return (
    <VehicleWizard
      initialDraft={createVehicleEditDraft(vehicle.record)}
      isPlateLocked={vehicle.record.isPlateLocked}
    />
  );
}
