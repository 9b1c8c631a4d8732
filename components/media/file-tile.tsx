import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { colors, radii, spacing } from "@/constants/theme";
import { isPdfKey } from "@/domain/files";
import { useUploadState } from "@/hooks/use-queue";
import { MediaImage } from "./media-image";

interface Props {
  fileKey: string;
  /** Null shows an icon instead, so that nothing is downloaded until the file is opened. */
  previewKey: string | null;
  label: string;
  isRejected: boolean;
  onPress(): void;
}

function UploadStatus({ fileKey }: { fileKey: string }): ReactNode {
  const { t } = useTranslation();
  const upload = useUploadState(fileKey);
  if (!upload) return null;
  return (
    <Text
      variant="small"
      color={upload.error ? "warning" : "text"}
      isCentered
      style={styles.overlay}
    >
      {upload.error
        ? t("media.retrying")
        : t("media.uploadPercent", { percent: Math.round(upload.fraction * 100) })}
    </Text>
  );
}

export function FileTile({ fileKey, previewKey, label, isRejected, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress} style={styles.tile}>
      <View style={[styles.preview, isRejected && styles.rejected]}>
        {previewKey && !isPdfKey(fileKey) ? (
          <MediaImage fileKey={previewKey} style={StyleSheet.absoluteFill} />
        ) : (
          <Icon name={isPdfKey(fileKey) ? "document-text" : "image"} size={32} />
        )}
        <UploadStatus fileKey={fileKey} />
      </View>
      <Text variant="small" color={isRejected ? "danger" : "secondary"} isCentered>
        {isRejected ? t("media.needsRetake", { label }) : label}
      </Text>
    </Touchable>
  );
}

export function ConvertingTile(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.tile, styles.preview]}>
      <ActivityIndicator aria-label={t("media.preparing")} color={colors.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: "31%", gap: spacing.xs },
  preview: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.small,
    backgroundColor: colors.raised,
  },
  rejected: { borderWidth: 3, borderColor: colors.danger },
  overlay: { position: "absolute", left: 0, right: 0, bottom: 0, backgroundColor: colors.raised },
});
