import pLimit from "p-limit";
import { getErrorDetails } from "@/domain/app-error";
import { getFileKeys } from "@/domain/drafts";
import type {
  CaptureSource,
  CaptureTarget,
  Draft,
  PendingCapture,
  PendingImport,
  PickedFile,
} from "@/types/drafts";
import type { Session } from "../session";
import { addImport, clearImportErrors, removeImports } from "./file-imports";
import { getSectionRules, importFile } from "./import-file";
import { isPickerOpen, pickFiles, recoverPickedFiles } from "./pick-requests";

/** One image is decoded at a time, to stay within a cheap phone's memory. */
const runExclusively = pLimit(1);

type ImportsChange = (imports: PendingImport[]) => PendingImport[];

function changePendingImports(draft: Draft, change: ImportsChange): Draft {
  const imports = change(draft.pendingImports ?? []);
  return { ...draft, pendingImports: imports.length > 0 ? imports : undefined };
}

/** Does nothing if the draft has been discarded. */
async function updatePendingImports(
  { drafts }: Session,
  draftId: string,
  change: ImportsChange,
): Promise<void> {
  const draft = drafts.store.getState().drafts[draftId];
  if (draft) await drafts.save(changePendingImports(draft, change));
}

/**
 * Replaces the draft's pending capture with the picked files in one write, because decoding them
 * is the peak of memory use and so the likeliest moment for a kill.
 */
async function recordPickedFiles(
  { drafts }: Session,
  draft: Draft,
  target: CaptureTarget,
  pendingFiles: Promise<PickedFile[]>,
): Promise<PickedFile[]> {
  let files: PickedFile[] = [];
  try {
    files = await pendingFiles;
    return files;
  } finally {
    await drafts.update(draft, (current) => {
      // The second tap of a double tap is cancelled at once, while the first picker is still open.
      const pendingCapture = isPickerOpen() ? current.pendingCapture : null;
      return changePendingImports({ ...current, pendingCapture }, (imports) => [
        ...imports,
        ...files.map((file) => ({ target, file })),
      ]);
    });
  }
}

/** Imports what `getFiles` returns. It continues after its screen closes, and never rejects. */
async function importFiles(
  session: Session,
  draft: Draft,
  target: CaptureTarget,
  getFiles: () => Promise<PickedFile[]>,
): Promise<void> {
  const { fileImports } = session;
  const location = { draftId: draft.id, section: target.section };
  const reportError = (error: unknown): void =>
    addImport(fileImports, { ...location, error: getErrorDetails(error) });

  async function runImport(file: PickedFile): Promise<void> {
    const conversion = { ...location, error: null };
    addImport(fileImports, conversion);
    await runExclusively(() => importFile(session, draft, target, file)).catch(reportError);
    await updatePendingImports(session, draft.id, (imports) =>
      imports.filter((entry) => entry.file !== file),
    );
    removeImports(fileImports, (entry) => entry === conversion);
    session.ports.fileSystem.releaseUri(file.uri);
  }

  clearImportErrors(fileImports, draft.id, target.section);
  await getFiles().then((files) => Promise.all(files.map(runImport)), reportError);
}

export function captureFiles(
  session: Session,
  draft: Draft,
  target: CaptureTarget,
  source: CaptureSource,
): Promise<void> {
  const freeCount =
    getSectionRules(target.section).maxCount - getFileKeys(draft, target.section).length;
  return importFiles(session, draft, target, async () => {
    const cameraOpenedAt = source === "camera" ? Date.now() : undefined;
    await session.drafts.update(draft, (current) => ({
      ...current,
      pendingCapture: { ...target, cameraOpenedAt },
    }));
    const maxCount = target.replacedKey ? 1 : freeCount;
    return recordPickedFiles(session, draft, target, pickFiles(session, source, maxCount));
  });
}

/** Completes the capture that was open when Android killed the app. */
export function resumeCapture(
  session: Session,
  draft: Draft,
  { cameraOpenedAt, ...target }: PendingCapture,
): Promise<void> {
  return importFiles(session, draft, target, () =>
    recordPickedFiles(session, draft, target, recoverPickedFiles(session, cameraOpenedAt)),
  );
}

/** Converts the files that a kill interrupted. Each is tried only once more, in case it caused the kill. */
export async function resumeImports(session: Session, draft: Draft): Promise<void> {
  await updatePendingImports(session, draft.id, () => []);
  await Promise.all(
    (draft.pendingImports ?? []).map(({ target, file }) =>
      importFiles(session, draft, target, async () => [file]),
    ),
  );
}

/** Replaces an image with a copy turned a quarter clockwise. `name` is used in error messages. */
export function rotateFile(
  session: Session,
  draft: Draft,
  target: CaptureTarget & { replacedKey: string },
  name: string,
): Promise<void> {
  return importFiles(session, draft, target, async () => {
    // An edit's draft is not stored before its first change.
    await session.drafts.save(session.drafts.resolve(draft));
    return [{ uri: await session.media.get(target.replacedKey), name, rotationDegrees: 90 }];
  });
}
