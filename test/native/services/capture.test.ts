import { Paths } from "expo-file-system";
import { MAX_IMAGE_BYTES, MAX_PDF_BYTES, MAX_THUMBNAIL_BYTES } from "@/constants/limits";
import { getFileKeys } from "@/domain/drafts";
import { getThumbnailKey } from "@/domain/files";
import { rotateFile } from "@/services/media/capture";
import { discardDraft } from "@/services/queue/unsent-work";
import { server } from "../fakes/functions-server";
import { images, writeImageFile } from "../fakes/images";
import * as pickers from "../fakes/pickers";
import {
  addFiles,
  advanceTime,
  DRAFT,
  listDrafts,
  pickFile,
  startSession,
  takePhoto,
} from "../support/session";

let session;

beforeEach(async () => {
  session = await startSession();
});

function listFileKeys(section) {
  return getFileKeys(session.drafts.resolve(DRAFT), section);
}

function listErrors() {
  return session.fileImports.getState().map(({ error }) => error);
}

async function readImage(fileKey) {
  const bytes = await session.localFiles.read(fileKey);
  return { ...JSON.parse(Buffer.from(bytes).toString()), byteCount: bytes.length };
}

describe("a picked image", () => {
  test("is uploaded before its form is submitted", async () => {
    await takePhoto(session, "rc");
    await advanceTime();
    expect(Object.keys(server.files)).toEqual([listFileKeys("rc")[0]]);
  });

  test("of 50 MP is stored as a page of 2,000 pixels", async () => {
    await takePhoto(session, "rc", writeImageFile({ width: 6120, height: 8160 }));
    expect(await readImage(listFileKeys("rc")[0])).toMatchObject({ width: 1500, height: 2000 });
  });

  test.each([
    [
      { width: 1080, height: 4800 },
      { width: 720, height: 3200 },
    ],
    [
      { width: 1080, height: 7000 },
      { width: 632, height: 4096 },
    ],
    [
      { width: 300, height: 1500 },
      { width: 300, height: 1500 },
    ],
  ])("that is a scrolling screenshot of %j stays legible at %j", async (size, expectedSize) => {
    await takePhoto(session, "rc", writeImageFile(size));
    expect(await readImage(listFileKeys("rc")[0])).toMatchObject(expectedSize);
  });

  test("that compresses badly is scaled down until it and its thumbnail fit", async () => {
    await takePhoto(session, "photos", writeImageFile({ bytesPerPixel: 3 }));
    const [fileKey] = listFileKeys("photos");
    expect((await readImage(fileKey)).byteCount).toBeLessThanOrEqual(MAX_IMAGE_BYTES);
    expect((await readImage(getThumbnailKey(fileKey))).byteCount).toBeLessThanOrEqual(
      MAX_THUMBNAIL_BYTES,
    );
  });

  test("leaves no native reference, temporary file or cached copy", async () => {
    await takePhoto(session, "aadhaar", writeImageFile({ bytesPerPixel: 0.2 }));
    expect(listFileKeys("aadhaar")).toHaveLength(1);
    expect(images).toMatchObject({ unreleasedCount: 0, diskCacheUris: [] });
    expect(Paths.cache.list()).toEqual([]);
  });

  test("does not bring back a draft that is discarded during its conversion", async () => {
    images.onLoad = () => discardDraft(session, DRAFT);
    await takePhoto(session);
    await advanceTime();
    expect(listDrafts(session)).toEqual([]);
    expect(await session.localFiles.list()).toEqual([]);
  });

  test("is refused past the sixth page, and the first six keep their order", async () => {
    const widths = [100, 200, 300, 400, 500, 600, 700];
    const assets = widths.map((width) => ({
      uri: writeImageFile({ width, height: 100 }),
      fileName: `${width}.png`,
    }));
    pickers.launchImageLibraryAsync.mockResolvedValue({ assets });
    await addFiles(session, "rc", "gallery");
    const pages = await Promise.all(listFileKeys("rc").map(readImage));
    expect(pages.map(({ width }) => width)).toEqual(widths.slice(0, 6));
    expect(listErrors()).toEqual([{ code: "too_many_files", params: { name: "700.png", max: 6 } }]);
  });

  test("that the disk has no room for is not reported as unreadable", async () => {
    images.onSave = () => {
      throw new Error("write failed: ENOSPC (No space left on device)");
    };
    await takePhoto(session);
    expect(listErrors()).toMatchObject([{ code: "storage_full" }]);
  });
});

test("rotation replaces a page of a draft that is not stored yet", async () => {
  await takePhoto(session, "rc");
  const [draft] = listDrafts(session);
  await session.drafts.remove(draft.id);
  await rotateFile(session, draft, { section: "rc", replacedKey: draft.fileKeys.rc[0] }, "Page 1");
  expect(await Promise.all(listFileKeys("rc").map(readImage))).toMatchObject([
    { width: 1500, height: 2000 },
  ]);
});

describe("a picked file", () => {
  test("is a PDF by its content, whatever its name", async () => {
    await pickFile(session, "DOC-20270310-WA0001", "%PDF-1.7");
    expect(listFileKeys("insurance")).toEqual([expect.stringMatching(/\.pdf$/)]);
  });

  test.each([
    ["file_empty", "page.jpg", ""],
    ["image_unreadable", "page.jpg", "not an image"],
    ["not_a_pdf", "letter.PDF", "PK\x03\x04word/document.xml"],
    ["pdf_with_pages", "policy.pdf", "%PDF-1.7"],
  ])("is refused by name as %s, and the other page stays", async (code, name, content) => {
    await takePhoto(session, "insurance");
    await pickFile(session, name, content);
    expect(listErrors()).toEqual([{ code, params: { name } }]);
    expect(listFileKeys("insurance")).toHaveLength(1);
  });

  test("is refused one byte past the PDF limit", async () => {
    await pickFile(session, "policy.pdf", "%PDF-1.7".padEnd(MAX_PDF_BYTES + 1));
    expect(listErrors()).toMatchObject([{ code: "pdf_too_large" }]);
  });

  test("that Android removed from the cache is refused by name", async () => {
    await takePhoto(session, "rc", `${Paths.cache.uri}removed.jpg`);
    expect(listErrors()).toEqual([{ code: "image_unreadable", params: { name: "photo.jpg" } }]);
  });
});

describe("the error of a refused file", () => {
  beforeEach(() => pickFile(session, "page.jpg", ""));

  test("stays when another section gets a file", async () => {
    await takePhoto(session, "permit");
    expect(listErrors()).toMatchObject([{ code: "file_empty" }]);
  });

  test("is cleared when its own section gets a file", async () => {
    await takePhoto(session, "insurance");
    expect(listErrors()).toEqual([]);
  });

  test("is cleared with its draft", async () => {
    await discardDraft(session, DRAFT);
    expect(listErrors()).toEqual([]);
  });
});

describe("permissions", () => {
  test.each([
    ["camera", "camera_denied", pickers.requestCameraPermissionsAsync],
    ["gallery", "photos_denied", pickers.requestMediaLibraryPermissionsAsync],
  ])("a denied %s is reported as %s", async (source, code, requestPermission) => {
    requestPermission.mockResolvedValue({ granted: false });
    await addFiles(session, "rc", source);
    expect(listErrors()).toMatchObject([{ code }]);
  });

  test.each([
    ["ERR_USER_REJECTED_PERMISSIONS", "photos_denied"],
    ["ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT", "link_unsupported"],
  ])("the camera's %s is reported as %s", async (nativeCode, code) => {
    pickers.launchCameraAsync.mockRejectedValue(Object.assign(new Error(), { code: nativeCode }));
    await addFiles(session, "rc", "camera");
    expect(listErrors()).toMatchObject([{ code }]);
  });
});
