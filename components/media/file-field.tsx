import { openSettings } from "expo-linking";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FieldError } from "@/components/forms/field-frame";
import { Button, TileButton } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/notice";
import { Column, Row } from "@/components/ui/stack";
import { Caption } from "@/components/ui/text";
import { isPdfKey } from "@/domain/files";
import { type Capture, useCapture } from "@/hooks/use-capture";
import type { Draft, FileSection } from "@/types/drafts";
import { FileGrid, type OpenFile } from "./file-grid";

const SOURCE_ICONS = { camera: "camera", gallery: "images", file: "document-attach" } as const;

function CaptureErrors({ capture }: { capture: Capture }): ReactNode {
  const { t } = useTranslation();
  return capture.errors.map((error, index) => (
    <ErrorNotice key={index} error={error}>
      {(error.code === "camera_denied" || error.code === "photos_denied") && (
        <Button label={t("common.openSettings")} variant="secondary" onPress={openSettings} />
      )}
    </ErrorNotice>
  ));
}

function FileActions({
  capture,
  file: { fileKey, index, label },
}: {
  capture: Capture;
  file: OpenFile;
}): ReactNode {
  const { t } = useTranslation();
  const isBusy = capture.convertingCount > 0;
  const isLast = index === capture.fileKeys.length - 1;
  if (isPdfKey(fileKey))
    return (
      <Button
        label={t("media.remove")}
        variant="danger"
        onPress={() => capture.removeFile(fileKey)}
      />
    );
  return (
    <>
      <CaptureErrors capture={capture} />
      <Row align="stretch">
        <TileButton
          label={t("media.retake")}
          icon="camera"
          disabled={isBusy}
          onPress={() => capture.replaceFile(fileKey, "camera")}
        />
        <TileButton
          label={t("media.replace")}
          icon="images"
          disabled={isBusy}
          onPress={() => capture.replaceFile(fileKey, "gallery")}
        />
        <TileButton
          label={t("media.rotate")}
          icon="refresh"
          disabled={isBusy}
          onPress={() => capture.rotateFile(fileKey, label)}
        />
      </Row>
      <Row align="stretch">
        <TileButton
          label={t("media.moveEarlier")}
          icon="arrow-back"
          disabled={index === 0}
          onPress={() => capture.moveFile(fileKey, index - 1)}
        />
        <TileButton
          label={t("media.moveLater")}
          icon="arrow-forward"
          disabled={isLast}
          onPress={() => capture.moveFile(fileKey, index + 1)}
        />
        <TileButton
          label={t("media.remove")}
          icon="trash"
          disabled={isBusy}
          onPress={() => capture.removeFile(fileKey)}
        />
      </Row>
    </>
  );
}

interface Props {
  draft: Draft;
  section: FileSection;
  /** An encoded validation message, shown while the section is empty. */
  missingMessage?: string;
  rejectedKey?: string;
}

/** Adds, previews and edits the files of one section of a draft. */
export function FileField({ draft, section, missingMessage, rejectedKey }: Props): ReactNode {
  const { t } = useTranslation();
  const capture = useCapture(draft, section);
  const { fileKeys, convertingCount } = capture;
  return (
    <Column gap="sm">
      <FileGrid
        fileKeys={fileKeys}
        content={section === "photos" ? "photos" : "pages"}
        convertingCount={convertingCount}
        rejectedKey={rejectedKey}
        renderActions={(file) => <FileActions capture={capture} file={file} />}
      />
      {fileKeys.length > 0 && <Caption>{t("media.editHint")}</Caption>}
      <CaptureErrors capture={capture} />
      {!capture.isFull && (
        <Row align="stretch">
          {capture.sources.map((source) => (
            <TileButton
              key={source}
              label={t(`media.sources.${source}`)}
              icon={SOURCE_ICONS[source]}
              onPress={() => capture.addFiles(source)}
            />
          ))}
        </Row>
      )}
      {fileKeys.length + convertingCount === 0 && <FieldError message={missingMessage} />}
    </Column>
  );
}
