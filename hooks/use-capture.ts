import { useStore } from "zustand";
import { useSession } from "@/context/session-context";
import { getFileKeys, setFileKeys } from "@/domain/drafts";
import { isPdfKey } from "@/domain/files";
import { captureFiles, rotateFile } from "@/services/media/capture";
import type { FileImport } from "@/services/media/file-imports";
import { discardSectionFile, getSectionRules } from "@/services/media/import-file";
import type { CaptureSource, Draft, FileSection } from "@/types/drafts";
import type { ErrorDetails } from "@/types/errors";

export interface Capture {
  fileKeys: string[];
  convertingCount: number;
  errors: ErrorDetails[];
  sources: CaptureSource[];
  isFull: boolean;
  addFiles(source: CaptureSource): void;
  replaceFile(fileKey: string, source: CaptureSource): void;
  rotateFile(fileKey: string, name: string): void;
  moveFile(fileKey: string, toIndex: number): void;
  removeFile(fileKey: string): void;
}

/** Lists the files of `draft` that are being converted or were refused. */
export function useFileImports(draft: Draft): FileImport[] {
  return useStore(useSession().fileImports).filter(({ draftId }) => draftId === draft.id);
}

/** Picks, converts and uploads the files of one section of a draft. */
export function useCapture(draft: Draft, section: FileSection): Capture {
  const session = useSession();
  const imports = useFileImports(draft).filter((entry) => entry.section === section);
  const convertingCount = imports.filter(({ error }) => error === null).length;
  const fileKeys = getFileKeys(draft, section);
  const { kind, maxCount } = getSectionRules(section);

  function updateKeys(change: (keys: string[]) => string[]): void {
    void session.drafts.update(draft, (current) =>
      setFileKeys(current, section, change(getFileKeys(current, section))),
    );
  }

  return {
    fileKeys,
    convertingCount,
    errors: imports.flatMap(({ error }) => error ?? []),
    sources: kind === "document" ? ["camera", "gallery", "file"] : ["camera", "gallery"],
    isFull: fileKeys.length + convertingCount >= maxCount || fileKeys.some(isPdfKey),
    addFiles: (source) => void captureFiles(session, draft, { section, replacedKey: null }, source),
    replaceFile: (replacedKey, source) =>
      void captureFiles(session, draft, { section, replacedKey }, source),
    rotateFile: (replacedKey, name) =>
      void rotateFile(session, draft, { section, replacedKey }, name),
    moveFile: (fileKey, toIndex) =>
      updateKeys((keys) => {
        const otherKeys = keys.filter((key) => key !== fileKey);
        return [...otherKeys.slice(0, toIndex), fileKey, ...otherKeys.slice(toIndex)];
      }),
    removeFile(fileKey) {
      updateKeys((keys) => keys.filter((key) => key !== fileKey));
      void discardSectionFile(session, section, fileKey);
    },
  };
}

/** True while a picked file has not yet reached `draft`. Sending it then would leave the file out. */
export function useIsConverting(draft: Draft): boolean {
  return useFileImports(draft).some(({ error }) => error === null);
}
