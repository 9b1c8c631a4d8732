import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Chip } from "@/components/ui/chip";
import type { Tone } from "@/constants/theme";
import {
  findNextDocument,
  listUncoveredDocuments,
  type VehicleState,
} from "@/domain/vehicle-status";
import type { Vehicle, VehicleDetails, VehicleStatus } from "@/types/vehicles";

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

/** Lists every reason why the vehicle is not verified, naming together the documents that share one. */
function listCauses(t: TFunction, vehicle: Vehicle, state: VehicleState): string[] {
  const uncovered = listUncoveredDocuments(state);
  const statuses = [
    "expired",
    "rejected",
    "revoked",
    "missing",
    "not_started",
    "under_review",
  ] as const;
  const documentCauses = statuses.flatMap((status) => {
    const names = uncovered
      .filter((document) => document.status === status)
      .map(({ kind }) => t(`documentKinds.${kind}`));
    return names.length > 0 ? t(`vehicle.causes.${status}`, { names: names.join(", ") }) : [];
  });
  return [
    ...(vehicle.holdsPlate ? [] : [t("vehicle.causes.plate")]),
    ...documentCauses,
    ...(vehicle.isPartnerVerified ? [] : [t("vehicle.causes.partner")]),
  ];
}

/** Says in one sentence whether the vehicle can take bookings, until when, and what to do next. */
export function describeStatus(t: TFunction, vehicle: Vehicle, state: VehicleState): string {
  const next = findNextDocument(state);
  if (state.status !== "verified") {
    const causes = listCauses(t, vehicle, state).join("; ");
    if (next?.action) return t(`vehicle.blockedUntil.${next.action}`, { causes, kind: next.kind });
    return t(state.urgency === "in_review" ? "vehicle.blockedUntil.review" : "vehicle.blocked", {
      causes,
    });
  }
  if (next) return t("vehicle.bookableRenew", { date: state.validThrough, kind: next.kind });
  return t(state.urgency === "in_review" ? "vehicle.bookableInReview" : "vehicle.bookable", {
    date: state.validThrough,
  });
}
