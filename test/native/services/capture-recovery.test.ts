import { resumeCapture, resumeImports } from "@/services/media/capture";
import { writeCacheFile, writeImageFile } from "../fakes/images";
import {
  getDocumentAsync,
  getPendingResultAsync,
  launchCameraAsync,
  reloadAppAsync,
  writeCameraFile,
} from "../fakes/pickers";
import { NOW } from "../support/records";
import {
  addFiles,
  advanceTime,
  DRAFT,
  listDrafts,
  restartSession,
  startSession,
  takePhoto,
} from "../support/session";

let session;

beforeEach(async () => {
  session = await startSession();
});

describe("after Android kills the app behind a picker", () => {
  const draftWithPage = { ...DRAFT, fileKeys: { permit: [expect.any(String)] } };

  async function restartAndResume(capture = { cameraOpenedAt: NOW }) {
    const pendingCapture = { section: "permit", replacedKey: null, ...capture };
    await session.drafts.save({ ...DRAFT, pendingCapture });
    session = await restartSession(session);
    await resumeCapture(session, listDrafts(session)[0], pendingCapture);
  }

  test("the picker's pending result reaches the section that asked for it", async () => {
    getPendingResultAsync.mockResolvedValue({ assets: [{ uri: writeImageFile() }] });
    await restartAndResume();
    expect(listDrafts(session)).toEqual([draftWithPage]);
  });

  test("the camera's file is used if the picker has no result", async () => {
    writeCameraFile({ modifiedAt: NOW + 5000 });
    await restartAndResume();
    expect(listDrafts(session)).toEqual([draftWithPage]);
  });

  test.each([
    ["an older photo", { modifiedAt: NOW - 5000 }, undefined],
    ["the empty file of a cancelled camera", { modifiedAt: NOW + 10, isEmpty: true }, undefined],
    ["a file that the gallery was copying", { modifiedAt: NOW + 5000 }, {}],
  ])("%s is not added, and the typed input stays", async (_, file, capture) => {
    writeCameraFile(file);
    await restartAndResume(capture);
    expect(listDrafts(session)).toEqual([DRAFT]);
  });

  test("a lost result is reported in its section", async () => {
    await restartAndResume();
    expect(session.fileImports.getState()).toMatchObject([
      { section: "permit", error: { code: "capture_interrupted" } },
    ]);
  });

  test("the new process is not reloaded", async () => {
    await restartAndResume();
    expect(reloadAppAsync).not.toHaveBeenCalled();
  });
});

test("a PDF that arrives after the activity was destroyed is added once, by the new session", async () => {
  let resolvePicker;
  getDocumentAsync.mockReturnValue(new Promise((resolve) => (resolvePicker = resolve)));
  void addFiles(session, "insurance", "file");
  await advanceTime();
  session = await restartSession(session);
  resolvePicker({ assets: [{ uri: writeCacheFile("%PDF-1.7"), name: "policy.pdf" }] });
  await advanceTime();
  const [draft] = listDrafts(session);
  await resumeCapture(session, draft, draft.pendingCapture);
  const fileKeys = (await session.localFiles.list()).map(({ fileKey }) => fileKey);
  expect(fileKeys).toHaveLength(1);
  expect(listDrafts(session)).toEqual([{ ...DRAFT, fileKeys: { insurance: fileKeys } }]);
});

test("a double tap on Camera leaves the open capture recoverable", async () => {
  let resolvePicker;
  launchCameraAsync.mockReturnValueOnce(new Promise((resolve) => (resolvePicker = resolve)));
  const firstTap = addFiles(session, "rc", "camera");
  await addFiles(session, "rc", "camera");
  const [{ pendingCapture }] = listDrafts(session);
  resolvePicker({ canceled: true });
  await firstTap;
  expect(pendingCapture).toMatchObject({ section: "rc", cameraOpenedAt: NOW });
});

test("a picked photo is converted after a kill during its conversion", async () => {
  const pendingImports = [
    {
      target: { section: "rc", replacedKey: null },
      file: { uri: writeImageFile(), name: "photo.jpg" },
    },
  ];
  await session.drafts.save({ ...DRAFT, pendingImports });
  session = await restartSession(session);
  await resumeImports(session, listDrafts(session)[0]);
  expect(listDrafts(session)).toEqual([{ ...DRAFT, fileKeys: { rc: [expect.any(String)] } }]);
});

test("a picked photo is recorded in the draft before its conversion", async () => {
  const recordedUris = new Set();
  session.drafts.store.subscribe(({ drafts }) =>
    recordedUris.add(drafts[DRAFT.id].pendingImports?.[0].file.uri),
  );
  const uri = writeImageFile();
  await takePhoto(session, "rc", uri);
  expect(recordedUris).toContain(uri);
});
