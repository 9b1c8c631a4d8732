import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BookingDetails } from "@/components/bookings/booking-details";
import { LoadScreen } from "@/components/layout/load-status";
import { useBooking } from "@/hooks/use-bookings";

export default function BookingRoute(): ReactNode {
  const { t } = useTranslation();
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  const booking = useBooking(bookingId);
  if (!booking.record) return <LoadScreen title={t("booking.title")} state={booking} />;
  return <BookingDetails booking={booking.record} />;
}
