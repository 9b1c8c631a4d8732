import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radii } from "@/constants/theme";
import { useDevice } from "@/context/device-context";
import { listRoutePoints } from "@/domain/geo";
import type { Booking } from "@/types/bookings";

export function BookingMap({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const { RouteMap } = useDevice().ports;
  return (
    <View accessible role="img" aria-label={t("booking.map")} style={styles.frame}>
      <RouteMap pickup={booking.pickup} drop={booking.drop} route={listRoutePoints(booking)} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 180,
    overflow: "hidden",
    borderRadius: radii.card,
    backgroundColor: colors.raised,
  },
});
