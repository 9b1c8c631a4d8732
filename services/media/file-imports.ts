import type { StoreApi } from "zustand/vanilla";
import type { FileSection } from "@/types/drafts";
import type { ErrorDetails } from "@/types/errors";

/** A picked file that is being converted, or the reason why it was refused. */
export interface FileImport {
  draftId: string;
  section: FileSection;
  error: ErrorDetails | null;
}

export type FileImports = StoreApi<FileImport[]>;

export function addImport(fileImports: FileImports, entry: FileImport): void {
  fileImports.setState((entries) => [...entries, entry], true);
}

export function removeImports(
  fileImports: FileImports,
  isMatch: (entry: FileImport) => boolean,
): void {
  fileImports.setState((entries) => entries.filter((entry) => !isMatch(entry)), true);
}

/** Without a `section`, it clears the errors of the whole draft. */
export function clearImportErrors(
  fileImports: FileImports,
  draftId: string,
  section?: FileSection,
): void {
  removeImports(
    fileImports,
    (entry) =>
      entry.error !== null && entry.draftId === draftId && (!section || entry.section === section),
  );
}
