import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "@/components/ui/chip";
import type { Tone } from "@/constants/theme";
import type { VehicleDetails, VehicleStatus } from "@/types/vehicles";

const STATUS_TONES: Record<VehicleStatus, Tone> = {
  draft: "neutral",
  under_review: "pending",
  verified: "good",
  suspended: "danger",
};

export function VehicleChip({ status }: { status: VehicleStatus }): ReactNode {
  const { t } = useTranslation();
  return <Chip tone={STATUS_TONES[status]} label={t(`vehicleStatuses.${status}`)} />;
}

export function describeDetails(
  t: TFunction,
  { category, seats, year }: VehicleDetails,
  ac: boolean,
): string {
  return [
    t(`categories.${category}`),
    t("vehicle.seats", { count: seats }),
    t(ac ? "vehicle.ac" : "vehicle.nonAc"),
    year,
  ].join(" · ");
}
