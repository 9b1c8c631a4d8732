import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "@/components/ui/stack";
import { getThumbnailKey, isPdfKey } from "@/domain/files";
import { ConvertingTile, FileTile } from "./file-tile";
import { FileViewer } from "./file-viewer";

export interface OpenFile {
  fileKey: string;
  index: number;
  label: string;
}

interface Props {
  fileKeys: string[];
  /** `photos` and `pages` show previews. `sentPages` downloads a page only when it is opened. */
  content: "photos" | "pages" | "sentPages";
  convertingCount?: number;
  rejectedKey?: string;
  renderActions?(file: OpenFile): ReactNode;
}

/** Tiles that each open the viewer. */
export function FileGrid({
  fileKeys,
  content,
  convertingCount = 0,
  rejectedKey,
  renderActions,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<{
    fileKey: string;
    index: number;
    fileCount: number;
  } | null>(null);
  const files = fileKeys.map((fileKey, index): OpenFile => {
    const label = t(content === "photos" ? "media.photoNumber" : "media.pageNumber", {
      number: index + 1,
    });
    return { fileKey, index, label: isPdfKey(fileKey) ? t("media.pdf") : label };
  });

  function selectFile(index: number | null): void {
    const file = index === null ? undefined : files[index];
    setSelection(file ? { ...file, fileCount: files.length } : null);
  }

  /** Follows a moved file by its key and a replaced one by its index. A removal closes the viewer. */
  function findOpenFile(): OpenFile | undefined {
    if (!selection || files.length < selection.fileCount) return undefined;
    return files.find(({ fileKey }) => fileKey === selection.fileKey) ?? files[selection.index];
  }

  const openFile = findOpenFile();
  if (openFile?.fileKey !== selection?.fileKey || openFile?.index !== selection?.index)
    selectFile(openFile?.index ?? null);
  if (files.length + convertingCount === 0) return null;

  const getPreviewKey = (fileKey: string): string | null =>
    ({ photos: getThumbnailKey(fileKey), pages: fileKey, sentPages: null })[content];
  return (
    <Row wraps align="flex-start">
      {files.map(({ fileKey, label, index }) => (
        <FileTile
          key={fileKey}
          fileKey={fileKey}
          previewKey={getPreviewKey(fileKey)}
          label={label}
          isRejected={fileKey === rejectedKey}
          onPress={() => selectFile(index)}
        />
      ))}
      {Array.from({ length: convertingCount }, (_, index) => (
        <ConvertingTile key={index} />
      ))}
      {openFile && (
        <FileViewer {...openFile} fileCount={files.length} onIndexChange={selectFile}>
          {renderActions?.(openFile)}
        </FileViewer>
      )}
    </Row>
  );
}
