import { BlurView } from "expo-blur";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { colors, radii, sizes, spacing } from "@/constants/theme";

const TAB_ICONS: Record<string, [idle: IconName, selected: IconName]> = {
  index: ["home-outline", "home"],
  vehicles: ["car-outline", "car"],
  requests: ["file-tray-outline", "file-tray-full"],
  bookings: ["calendar-outline", "calendar"],
  settings: ["settings-outline", "settings"],
};

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <View style={[styles.bar, { bottom: insets.bottom + spacing.sm }]}>
      <BlurView intensity={60} tint="dark" style={StyleSheet.absoluteFill} />
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { title, tabBarBadge, tabBarAccessibilityLabel } =
            descriptors[route.key]?.options ?? {};
          const isSelected = index === state.index;
          const color = isSelected ? "primary" : "secondary";
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={tabBarAccessibilityLabel}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              style={styles.tab}
            >
              {isSelected && <View style={styles.indicator} />}
              <Icon
                name={TAB_ICONS[route.name]?.[isSelected ? 1 : 0] ?? "ellipse"}
                color={color}
                size={24}
              />
              <Text variant="small" color={color} maxFontSizeMultiplier={1.1}>
                {title}
              </Text>
              {tabBarBadge !== undefined && (
                <Text
                  variant="small"
                  color="onPrimary"
                  maxFontSizeMultiplier={1.1}
                  style={styles.badge}
                >
                  {tabBarBadge}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    left: spacing.sm,
    right: spacing.sm,
    height: sizes.tabBar,
    overflow: "hidden",
    borderRadius: radii.tabBar,
    borderWidth: 1,
    borderColor: colors.border,
  },
  tabs: {
    flex: 1,
    flexDirection: "row",
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.tabBar,
  },
  tab: { flex: 1, alignItems: "center" },
  indicator: {
    position: "absolute",
    top: 0,
    width: 32,
    height: 3,
    borderRadius: 2,
    backgroundColor: colors.primary,
  },
  badge: {
    position: "absolute",
    top: 6,
    left: "58%",
    paddingHorizontal: 6,
    overflow: "hidden",
    borderRadius: 9,
    backgroundColor: colors.primary,
  },
});
