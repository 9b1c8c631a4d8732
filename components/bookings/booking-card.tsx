import { router } from "expo-router";
import type { ReactNode } from "react";
import { Card } from "@/components/ui/card";
import type { Booking } from "@/types/bookings";
import { BookingChips, BookingSummary } from "./booking-summary";

export function BookingCard({ booking }: { booking: Booking }): ReactNode {
  return (
    <Card testID="booking-card" onPress={() => router.navigate(`/bookings/${booking.id}`)}>
      <BookingSummary booking={booking} />
      <BookingChips booking={booking} />
    </Card>
  );
}
