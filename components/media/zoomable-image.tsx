import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { IconButton } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/notice";
import { colors, radii, spacing } from "@/constants/theme";
import { useMediaUri } from "@/hooks/use-media";

const MAX_SCALE = 6;
const BUTTON_SCALE = 3;

export function ZoomableImage({ fileKey, label }: { fileKey: string; label: string }): ReactNode {
  const { t } = useTranslation();
  const { uri, error } = useMediaUri(fileKey);
  const { width, height } = useWindowDimensions();
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  function moveView(scaleFactor: number, deltaX: number, deltaY: number): void {
    "worklet";
    const current = view.get();
    const scale = clamp(current.scale * scaleFactor, 1, MAX_SCALE);
    const overhang = (scale - 1) / 2;
    view.set({
      scale,
      x: clamp(current.x + deltaX, -overhang * width, overhang * width),
      y: clamp(current.y + deltaY, -overhang * height, overhang * height),
    });
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange((event) => moveView(event.scaleChange, 0, 0)),
    Gesture.Pan().onChange((event) => moveView(1, event.changeX, event.changeY)),
  );
  const transform = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  if (!uri) {
    return (
      <View style={styles.placeholder}>
        {error ? (
          <ErrorNotice error={error} />
        ) : (
          <ActivityIndicator aria-label={t("common.loading")} color={colors.primary} />
        )}
      </View>
    );
  }
  return (
    <View style={styles.viewport}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.viewport}>
          <Animated.View style={[styles.viewport, transform]}>
            <Image
              source={{ uri }}
              accessibilityLabel={label}
              contentFit="contain"
              allowDownscaling={false}
              cachePolicy="none"
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.zoomButton}>
        <IconButton
          label={t("media.zoom")}
          icon="search"
          onPress={() => moveView(view.get().scale > 1 ? 0 : BUTTON_SCALE, 0, 0)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: "hidden" },
  placeholder: { flex: 1, justifyContent: "center", padding: spacing.lg },
  zoomButton: {
    position: "absolute",
    right: spacing.md,
    bottom: spacing.md,
    borderRadius: radii.tabBar,
    backgroundColor: colors.scrim,
  },
});
