import { Image } from "expo-image";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Icon } from "@/components/ui/icon";
import { colors, radii } from "@/constants/theme";
import { useMediaUri } from "@/hooks/use-media";

interface Props {
  fileKey: string;
  style: StyleProp<ViewStyle>;
}

/** A cropped, decorative preview of a stored image. */
export function MediaImage({ fileKey, style }: Props): ReactNode {
  const { uri, error } = useMediaUri(fileKey);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri ? (
        // The file is already local, and a disk cache would outlive a sign-out.
        <Image
          source={{ uri }}
          recyclingKey={fileKey}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={error ? "cloud-offline-outline" : "image-outline"} color="hint" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.small,
    backgroundColor: colors.raised,
  },
});
