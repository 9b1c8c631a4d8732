import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LoadScreen } from "@/components/layout/load-status";
import { EndTripEditor } from "@/components/trips/end-trip-editor";
import { useBooking } from "@/hooks/use-bookings";

export default function EndTripRoute(): ReactNode {
  const { t } = useTranslation();
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  const booking = useBooking(bookingId);
  if (!booking.record?.startedAt) return <LoadScreen title={t("trip.steps.end")} state={booking} />;
  return <EndTripEditor booking={booking.record} />;
}
