import { randomUUID } from "expo-crypto";
import { MAX_PAGES_PER_DOCUMENT, MAX_PDF_BYTES, MAX_PHOTOS_PER_VEHICLE } from "@/constants/limits";
import { AppError } from "@/domain/app-error";
import { getFileKeys, setFileKeys } from "@/domain/drafts";
import { detectExtension, FILE_HEADER_BYTES, getThumbnailKey, isPdfKey } from "@/domain/files";
import type { CaptureTarget, Draft, FileSection, PickedFile } from "@/types/drafts";
import type { FileKind, MediaFile } from "@/types/files";
import type { FileSystem } from "@/types/ports";
import { discardFiles } from "../queue/unsent-work";
import type { Session } from "../session";
import { convertImage } from "./image-conversion";

interface PreparedFile extends MediaFile {
  kind: FileKind;
}

export function getSectionRules(section: FileSection): { kind: FileKind; maxCount: number } {
  if (section === "photos") return { kind: "photo", maxCount: MAX_PHOTOS_PER_VEHICLE };
  if (section === "ticket") return { kind: "ticket", maxCount: 1 };
  return { kind: "document", maxCount: MAX_PAGES_PER_DOCUMENT };
}

function assertFileFits(
  name: string,
  isPdf: boolean,
  section: FileSection,
  otherKeys: string[],
): void {
  const { kind, maxCount } = getSectionRules(section);
  if (isPdf && kind !== "document")
    throw new AppError("pdf_not_allowed", `${section} takes only images`, { name });
  if (otherKeys.some(isPdfKey) || (isPdf && otherKeys.length > 0)) {
    throw new AppError("pdf_with_pages", "a PDF must be a document's only file", { name });
  }
  if (otherKeys.length >= maxCount) {
    throw new AppError("too_many_files", `${section} has ${maxCount} files`, {
      name,
      max: maxCount,
    });
  }
}

function toImportError({ name }: PickedFile, error: unknown): AppError {
  const message = `reading or converting the file failed: ${String(error)}`;
  // The manipulator writes its result to the cache directory.
  if (message.includes("ENOSPC")) return new AppError("storage_full", message);
  return new AppError(isPdfKey(name.toLowerCase()) ? "not_a_pdf" : "image_unreadable", message, {
    name,
  });
}

async function preparePdf(
  fileSystem: FileSystem,
  { uri, name }: PickedFile,
  fileKey: string,
): Promise<PreparedFile[]> {
  const bytes = await fileSystem.readUri(uri, MAX_PDF_BYTES + 1);
  if (bytes.length > MAX_PDF_BYTES) {
    throw new AppError("pdf_too_large", `the PDF exceeds ${MAX_PDF_BYTES} bytes`, {
      name,
      maxMegabytes: MAX_PDF_BYTES / 2 ** 20,
    });
  }
  return [{ fileKey, bytes, kind: "document" }];
}

async function prepareImage(
  fileSystem: FileSystem,
  file: PickedFile,
  fileKey: string,
  kind: FileKind,
): Promise<PreparedFile[]> {
  try {
    const image = await convertImage(fileSystem, file.uri, kind, file.rotationDegrees);
    const images = [{ ...image, fileKey, kind }];
    if (kind === "photo") {
      const thumbnail = await convertImage(fileSystem, image.uri, "thumbnail");
      images.push({ ...thumbnail, fileKey: getThumbnailKey(fileKey), kind: "thumbnail" });
    }
    for (const { uri } of images) fileSystem.releaseUri(uri);
    return images;
  } catch (error) {
    throw toImportError(file, error);
  }
}

async function storeFile(
  { localFiles, queue }: Session,
  { fileKey, bytes, kind }: PreparedFile,
): Promise<void> {
  try {
    await localFiles.write({ fileKey, bytes });
  } catch (error) {
    throw new AppError("storage_full", `writing ${fileKey} failed: ${String(error)}`);
  }
  await queue.add({ name: "upload", fileKey, kind });
}

export function discardSectionFile(
  session: Session,
  section: FileSection,
  fileKey: string,
): Promise<void> {
  return discardFiles(
    session,
    section === "photos" ? [fileKey, getThumbnailKey(fileKey)] : [fileKey],
  );
}

/** Checks and converts a picked file, stores it, queues its upload and adds it to the stored draft. */
export async function importFile(
  session: Session,
  draft: Draft,
  { section, replacedKey }: CaptureTarget,
  file: PickedFile,
): Promise<void> {
  const { fileSystem } = session.ports;
  const header = await fileSystem.readUri(file.uri, FILE_HEADER_BYTES).catch((error: unknown) => {
    throw toImportError(file, error);
  });
  if (header.length === 0)
    throw new AppError("file_empty", "the file has no bytes", { name: file.name });
  const isPdf = detectExtension(header) === "pdf";
  const otherKeys = getFileKeys(session.drafts.resolve(draft), section).filter(
    (key) => key !== replacedKey,
  );
  assertFileFits(file.name, isPdf, section, otherKeys);

  const fileKey = `${randomUUID()}.${isPdf ? "pdf" : "jpg"}`;
  const preparedFiles = isPdf
    ? await preparePdf(fileSystem, file, fileKey)
    : await prepareImage(fileSystem, file, fileKey, getSectionRules(section).kind);
  for (const prepared of preparedFiles) await storeFile(session, prepared);

  // Updating a draft that was discarded during the conversion would store it again.
  if (!session.drafts.store.getState().drafts[draft.id])
    return discardSectionFile(session, section, fileKey);

  await session.drafts.update(draft, (current) => {
    const keys = getFileKeys(current, section).map((key) => (key === replacedKey ? fileKey : key));
    return setFileKeys(current, section, keys.includes(fileKey) ? keys : [...keys, fileKey]);
  });
  if (replacedKey) await discardSectionFile(session, section, replacedKey);
}
