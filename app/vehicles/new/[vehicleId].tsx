import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LoadScreen } from "@/components/layout/load-status";
import { VehicleWizard } from "@/components/vehicles/editor/vehicle-wizard";
import { createNewVehicleDraft } from "@/domain/vehicle-draft";
import { useVehicle } from "@/hooks/use-vehicles";

export default function NewVehicleRoute(): ReactNode {
  const { t } = useTranslation();
  const { vehicleId, templateId } = useLocalSearchParams<{
    vehicleId: string;
    templateId?: string;
  }>();
  const template = useVehicle(templateId ?? null);
  if (template.status === "loading")
    return <LoadScreen title={t("vehicles.add")} state={template} />;
  return <VehicleWizard initialDraft={createNewVehicleDraft(vehicleId, template.record)} />;
}
