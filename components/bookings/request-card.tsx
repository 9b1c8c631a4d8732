import { router } from "expo-router";
import measureMetres from "haversine-distance";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/card";
import { Note } from "@/components/ui/notice";
import { getBookingStatus } from "@/domain/bookings";
import { useClock } from "@/hooks/use-clock";
import { useFocusedCallback } from "@/hooks/use-navigation";
import type { Booking } from "@/types/bookings";
import type { Coordinates } from "@/types/common";
import { BookingChips, BookingSummary } from "./booking-summary";
import { RequestActions } from "./request-actions";

export function RequestCard({
  booking,
  position,
}: {
  booking: Booking;
  position: Coordinates | null;
}): ReactNode {
  const { t } = useTranslation();
  const isOpen = useClock((now) => getBookingStatus(booking, now) === "requested");
  const openBooking = useFocusedCallback(() => router.navigate(`/bookings/${booking.id}`));
  const km = position && Math.ceil(measureMetres(position, booking.pickup) / 1000);
  return (
    <Card testID="request-card">
      <BookingSummary booking={booking} />
      {km !== null && <Note tone="neutral" icon="navigate" text={t("requests.distance", { km })} />}
      {isOpen ? (
        // The key resets the typed reason and the error when the list recycles this row.
        <RequestActions key={booking.id} booking={booking} onAccepted={openBooking} />
      ) : (
        <BookingChips booking={booking} />
      )}
    </Card>
  );
}
