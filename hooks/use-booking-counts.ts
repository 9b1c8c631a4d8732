import { PAGE_SIZE } from "@/constants/limits";
import { getBookingStatus } from "@/domain/bookings";
import { dayInIndia } from "@/domain/calendar";
import type { Booking } from "@/types/bookings";
import { useBookings, useRequests } from "./use-bookings";
import { useClock, useToday } from "./use-clock";

/** Counts come from one page of a list, so a full page is shown as "20+". */
function formatCount(count: number): string {
  return count >= PAGE_SIZE ? `${PAGE_SIZE}+` : String(count);
}

/** Returns null while the list is loading. */
export function useOpenRequestCount(): string | null {
  const { items, status } = useRequests();
  const count = useClock(
    (now) => items.filter((booking) => getBookingStatus(booking, now) === "requested").length,
  );
  return status === "ready" ? formatCount(count) : null;
}

export function useTodaysTrips(): { trips: Booking[]; count: string | null } {
  const today = useToday();
  const ongoing = useBookings("ongoing");
  const upcoming = useBookings("upcoming");
  const trips = [
    ...ongoing.items,
    ...upcoming.items.filter(({ startAt }) => dayInIndia(startAt) <= today),
  ];
  return { trips, count: upcoming.status === "ready" ? formatCount(trips.length) : null };
}
