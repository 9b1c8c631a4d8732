import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TabBar } from "@/components/layout/tab-bar";
import { useAccount } from "@/context/account-context";
import { useOpenRequestCount } from "@/hooks/use-booking-counts";
import { useUrgentVehicleCount } from "@/hooks/use-vehicles";

const MAX_BADGE_COUNT = 99;

export default function TabsLayout(): ReactNode {
  const { t } = useTranslation();
  const isPartner = useAccount().partner !== null;
  const requestCount = useOpenRequestCount() ?? "0";
  const vehicleCount = useUrgentVehicleCount();
  const vehicleBadge = vehicleCount > 0 && {
    tabBarBadge: vehicleCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : vehicleCount,
    tabBarAccessibilityLabel: t("vehicles.titleUrgent", { count: vehicleCount }),
  };
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen
        name="index"
        options={{ title: t(isPartner ? "home.title" : "bookings.driverTitle") }}
      />
      <Tabs.Protected guard={isPartner}>
        <Tabs.Screen name="vehicles" options={{ title: t("vehicles.title"), ...vehicleBadge }} />
        <Tabs.Screen
          name="requests"
          options={{
            title: t("requests.title"),
            tabBarBadge: requestCount === "0" ? undefined : requestCount,
          }}
        />
        <Tabs.Screen name="bookings" options={{ title: t("bookings.title") }} />
      </Tabs.Protected>
      <Tabs.Screen name="settings" options={{ title: t("settings.title") }} />
    </Tabs>
  );
}
