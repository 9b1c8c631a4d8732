import pLimit from "p-limit";
import { getErrorDetails } from "@/domain/app-error";
import { getFileKeys } from "@/domain/drafts";
import type {
  CaptureSource,
  CaptureTarget,
  Draft,
  PendingImport,
  PickedFile,
} from "@/types/drafts";
import type { FileImport, Session } from "../session";
import { getSectionRules, importFile } from "./import-file";
import { pickFiles, recoverPickedFiles } from "./pickers";

/** One image is decoded at a time, to stay within a cheap phone's memory. */
const runExclusively = pLimit(1);

/** Does nothing if the draft has been discarded. */
async function updatePendingImports(
  { drafts }: Session,
  draftId: string,
  change: (imports: PendingImport[]) => PendingImport[],
): Promise<void> {
  const draft = drafts.store.getState().drafts[draftId];
  if (!draft) return;
  const imports = change(draft.pendingImports ?? []);
  await drafts.save({ ...draft, pendingImports: imports.length > 0 ? imports : undefined });
}

/** Decoding is the peak of memory use, and so the likeliest moment for a kill. Resolves to `files`. */
async function recordPickedFiles(
  session: Session,
  draft: Draft,
  target: CaptureTarget,
  files: PickedFile[],
): Promise<PickedFile[]> {
  await updatePendingImports(session, draft.id, (imports) => [
    ...imports,
    ...files.map((file) => ({ target, file })),
  ]);
  return files;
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
  const addImport = (entry: FileImport): void =>
    fileImports.setState((entries) => [...entries, entry], true);
  const removeImports = (isMatch: (entry: FileImport) => boolean): void =>
    fileImports.setState((entries) => entries.filter((entry) => !isMatch(entry)), true);
  const reportError = (error: unknown): void =>
    addImport({ ...location, error: getErrorDetails(error) });

  async function runImport(file: PickedFile): Promise<void> {
    const conversion = { ...location, error: null };
    addImport(conversion);
    await runExclusively(() => importFile(session, draft, target, file)).catch(reportError);
    await updatePendingImports(session, draft.id, (imports) =>
      imports.filter((entry) => entry.file !== file),
    );
    removeImports((entry) => entry === conversion);
    session.ports.fileSystem.releaseUri(file.uri);
  }

  removeImports(({ error }) => error !== null);
  await getFiles().then((files) => Promise.all(files.map(runImport)), reportError);
}

async function setPendingCapture(
  session: Session,
  draft: Draft,
  pendingCapture: CaptureTarget | null,
): Promise<void> {
  await session.drafts.update(draft, (current) => ({ ...current, pendingCapture }));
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
    await setPendingCapture(session, draft, target);
    try {
      const files = await pickFiles(source, target.replacedKey ? 1 : freeCount);
      return await recordPickedFiles(session, draft, target, files);
    } finally {
      await setPendingCapture(session, draft, null);
    }
  });
}

/** Completes the capture that was open when Android killed the app. */
export function resumeCapture(
  session: Session,
  draft: Draft,
  target: CaptureTarget,
): Promise<void> {
  return importFiles(session, draft, target, async () => {
    await setPendingCapture(session, draft, null);
    return recordPickedFiles(session, draft, target, await recoverPickedFiles());
  });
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
