import { decode } from "@mapbox/polyline";
import type { Booking } from "@/types/bookings";
import type { Coordinates } from "@/types/common";

/** Lists the points of the stored route, or of a straight line if the booking has none. */
export function listRoutePoints({ pickup, drop, routePolyline }: Booking): Coordinates[] {
  if (routePolyline) return decode(routePolyline).map(([lat, lng]) => ({ lat, lng }));
  return drop ? [pickup, drop] : [];
}

const MIN_SPAN_DEGREES = 0.02;
const VIEWPORT_PADDING_FACTOR = 1.6;

/** Returns the centre and the size, in degrees, of a map that shows every point with a margin. */
export function getViewport(points: Coordinates[]): { center: Coordinates; span: Coordinates } {
  function measureAxis(axis: keyof Coordinates): { center: number; span: number } {
    const values = points.map((point) => point[axis]);
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return {
      center: (min + max) / 2,
      span: Math.max((max - min) * VIEWPORT_PADDING_FACTOR, MIN_SPAN_DEGREES),
    };
  }
  const [lat, lng] = [measureAxis("lat"), measureAxis("lng")];
  return { center: { lat: lat.center, lng: lng.center }, span: { lat: lat.span, lng: lng.span } };
}
