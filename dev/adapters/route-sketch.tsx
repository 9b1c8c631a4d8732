import type { ReactNode } from "react";
import { colors } from "@/constants/theme";
import { getViewport } from "@/domain/geo";
import type { Coordinates } from "@/types/common";
import type { RouteMapProps } from "@/types/ports";

/** Draws the points of the map without map tiles. */
export function RouteSketch({ pickup, drop, route }: RouteMapProps): ReactNode {
  const { center, span } = getViewport([pickup, drop ?? pickup, ...route]);
  const scale = Math.min(200 / span.lng, 100 / span.lat);
  const projectPoint = ({ lat, lng }: Coordinates): { cx: number; cy: number } => ({
    cx: (lng - center.lng) * scale,
    cy: (center.lat - lat) * scale,
  });
  const points = route.map(projectPoint).map(({ cx, cy }) => `${cx},${cy}`);
  return (
    <svg viewBox="-100 -50 200 100" width="100%" height="100%" aria-hidden>
      <polyline points={points.join(" ")} fill="none" stroke={colors.accent} strokeWidth={2} />
      <circle {...projectPoint(pickup)} r={4} fill={colors.good} />
      {drop && <circle {...projectPoint(drop)} r={4} fill={colors.primary} />}
    </svg>
  );
}
