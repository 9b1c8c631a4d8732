import { decode } from "@mapbox/polyline";
import type { Booking } from "@/types/bookings";
import type { Coordinates } from "@/types/common";

/** Lists the points of the stored route, or of a straight line if the booking has none. */
export function listRoutePoints({ pickup, drop, routePolyline }: Booking): Coordinates[] {
  if (routePolyline) return decode(routePolyline).map(([lat, lng]) => ({ lat, lng }));
  return drop ? [pickup, drop] : [];
}
