import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/button";
import { colors } from "@/constants/theme";
import { useNotifications } from "@/hooks/use-notifications";

export function NotificationsButton(): ReactNode {
  const { t } = useTranslation();
  const hasUnread = useNotifications().items.some(({ read }) => !read);
  return (
    <View>
      <IconButton
        label={t(hasUnread ? "notifications.titleUnread" : "notifications.title")}
        icon="notifications-outline"
        onPress={() => router.navigate("/notifications")}
      />
      {hasUnread && <View style={styles.dot} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: "absolute",
    top: 10,
    right: 11,
    width: 10,
    height: 10,
    borderRadius: 5,
    backgroundColor: colors.primary,
    pointerEvents: "none",
  },
});
