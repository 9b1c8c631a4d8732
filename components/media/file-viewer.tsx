import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button, IconButton } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorNotice } from "@/components/ui/notice";
import { Column, Row } from "@/components/ui/stack";
import { Heading } from "@/components/ui/text";
import { colors, spacing } from "@/constants/theme";
import { isPdfKey } from "@/domain/files";
import { useOpenPdf } from "@/hooks/use-media";
import { ZoomableImage } from "./zoomable-image";

function PdfPreview({ fileKey }: { fileKey: string }): ReactNode {
  const { t } = useTranslation();
  const openPdf = useOpenPdf();
  return (
    <Column fills style={styles.padded}>
      <EmptyState icon="document-text-outline" title={t("media.pdf")} text={t("media.pdfText")}>
        <ErrorNotice error={openPdf.error} />
        <Button
          label={t("media.openPdf")}
          isBusy={openPdf.isRunning}
          onPress={() => openPdf.run(fileKey)}
        />
      </EmptyState>
    </Column>
  );
}

interface Props extends PropsWithChildren {
  fileKey: string;
  label: string;
  index: number;
  fileCount: number;
  /** Null closes the viewer. */
  onIndexChange(index: number | null): void;
}

/** Shows one file of a list on the whole screen. Its children are actions on that file. */
export function FileViewer({
  fileKey,
  label,
  index,
  fileCount,
  onIndexChange,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={() => onIndexChange(null)}
    >
      <GestureHandlerRootView
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <Row gap="xs" style={styles.header}>
          <IconButton label={t("common.close")} icon="close" onPress={() => onIndexChange(null)} />
          <Column fills>
            <Heading>{label}</Heading>
          </Column>
          <IconButton
            label={t("media.previous")}
            icon="chevron-back"
            disabled={index === 0}
            onPress={() => onIndexChange(index - 1)}
          />
          <IconButton
            label={t("media.next")}
            icon="chevron-forward"
            disabled={index === fileCount - 1}
            onPress={() => onIndexChange(index + 1)}
          />
        </Row>
        {isPdfKey(fileKey) ? (
          <PdfPreview fileKey={fileKey} />
        ) : (
          <ZoomableImage key={fileKey} fileKey={fileKey} label={label} />
        )}
        <Column gap="sm" style={styles.padded}>
          {children}
        </Column>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.page },
  header: { padding: spacing.xs },
  padded: { padding: spacing.md },
});
