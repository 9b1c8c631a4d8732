import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import MapView, { type LatLng, Marker, Polyline, PROVIDER_GOOGLE } from "react-native-maps";
import { colors } from "@/constants/theme";
import { getViewport } from "@/domain/geo";
import type { Coordinates } from "@/types/common";
import type { RouteMapProps } from "@/types/ports";

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function RouteMap({ pickup, drop, route }: RouteMapProps): ReactNode {
  const { center, span } = getViewport([pickup, drop ?? pickup, ...route]);
  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      region={{ ...toLatLng(center), latitudeDelta: span.lat, longitudeDelta: span.lng }}
      liteMode
      toolbarEnabled={false}
      pointerEvents="none"
      style={StyleSheet.absoluteFill}
    >
      <Marker coordinate={toLatLng(pickup)} pinColor={colors.good} />
      {drop && <Marker coordinate={toLatLng(drop)} pinColor={colors.accent} />}
      {route.length > 1 && (
        <Polyline coordinates={route.map(toLatLng)} strokeColor={colors.accent} strokeWidth={4} />
      )}
    </MapView>
  );
}
