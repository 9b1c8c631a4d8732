import { randomBytes, randomUUID } from "node:crypto";
import { DAY_MS } from "@/constants/time";
import { addVehicle, sendDocument, uploadPage } from "@/dev/seed/listings";
import { uploadFile } from "@/release/adapters/media-store";
import { getOutcome } from "../support/outcomes";
import { createEdit, getLatestVersion, PLATE, setUpPartner } from "../support/scenarios";
import { JPEG_HEADER, takeLoggedFailures } from "../support/test-server";

const CHUNK_BYTES = 256 * 1024;
const PDF_HEADER = Buffer.from("%PDF-1.7");

let server, partner;

beforeEach(async () => {
  ({ server, partner } = await setUpPartner());
});

function createPdfFile(byteCount) {
  const bytes = Buffer.concat([PDF_HEADER, randomBytes(byteCount - PDF_HEADER.length)]);
  return { fileKey: `${randomUUID()}.pdf`, bytes };
}

function uploadChunk({ fileKey, bytes }, chunkIndex, overrides) {
  const chunk = bytes.subarray(chunkIndex * CHUNK_BYTES, (chunkIndex + 1) * CHUNK_BYTES);
  return partner.call("uploadFileChunk", {
    fileKey,
    kind: "document",
    byteCount: bytes.length,
    chunkIndex,
    base64: chunk.toString("base64"),
    ...overrides,
  });
}

async function downloadChunk(fileKey, chunkIndex) {
  const { base64 } = await partner.call("downloadFileChunk", { fileKey, chunkIndex });
  return Buffer.from(base64, "base64");
}

function sendPan(fileKey) {
  return sendDocument(server, partner, partner.id, "pan", { pageKeys: [fileKey] });
}

test("a file of three chunks downloads unchanged", async () => {
  const file = createPdfFile(600_000);
  await uploadFile(partner.call, file, "document");
  const chunks = await Promise.all([0, 1, 2].map((index) => downloadChunk(file.fileKey, index)));
  expect(Buffer.concat(chunks).equals(file.bytes)).toBe(true);
});

test("a repeated chunk reports which chunks are still missing", async () => {
  const file = createPdfFile(600_000);
  await uploadChunk(file, 2);
  await uploadChunk(file, 0);
  expect((await uploadChunk(file, 2)).missingChunkIndexes).toEqual([1]);
});

test("a stored chunk is never overwritten", async () => {
  const file = createPdfFile(100);
  await uploadChunk(file, 0);
  await uploadChunk({ ...createPdfFile(100), fileKey: file.fileKey }, 0);
  expect(await downloadChunk(file.fileKey, 0)).toEqual(file.bytes);
});

test.each([
  ["image.jpg", "document", 1_000_000, JPEG_HEADER],
  ["thumbnail.jpg", "thumbnail", 30_000, JPEG_HEADER],
  ["policy.pdf", "document", 10 * 1024 * 1024, PDF_HEADER],
])(
  "%s of kind %s is limited to %d bytes, at its first chunk",
  async (fileKey, kind, maxBytes, header) => {
    const uploadBytes = (byteCount) =>
      uploadChunk({ fileKey, bytes: Buffer.concat([header], byteCount) }, 0, { kind });
    expect(await getOutcome(uploadBytes(maxBytes + 1))).toBe("file_too_large");
    expect(await getOutcome(uploadBytes(maxBytes))).toBe("ok");
  },
);

test.each([
  ["a Word file named .pdf", "file_type_mismatch", "a.pdf", Buffer.from("PK\x03\x04word/"), {}],
  ["a PDF named .jpg", "file_type_mismatch", "a.jpg", PDF_HEADER, {}],
  ["an empty file", "invalid_input", "a.jpg", Buffer.alloc(0), {}],
  ["a truncated chunk", "invalid_input", "a.jpg", JPEG_HEADER, { byteCount: 5 }],
  ["a chunk past the end", "invalid_input", "a.jpg", JPEG_HEADER, { chunkIndex: 1 }],
])("%s is refused with %s", async (_, expected, fileKey, bytes, overrides) => {
  expect(await getOutcome(uploadChunk({ fileKey, bytes }, 0, overrides))).toBe(expected);
});

test("uploads stop at 500 MB and resume at midnight in India", async () => {
  await uploadPage(partner);
  const path = Object.keys(await server.exportRecords()).find((key) => key.includes("uploadBytes"));
  await server.importRecords({ [path]: { total: 500_000_000 - JPEG_HEADER.length } });
  await uploadPage(partner);

  await expect(uploadPage(partner)).rejects.toMatchObject({
    code: "upload_quota_exceeded",
    params: { retryAt: Date.parse("2027-03-02T00:00:00+05:30") },
  });
  server.setClock(1, 0);
  expect(await getOutcome(uploadPage(partner))).toBe("ok");
});

test("a save names the file that is incomplete", async () => {
  const file = createPdfFile(300_000);
  await uploadChunk(file, 1);
  await expect(sendPan(file.fileKey)).rejects.toMatchObject({
    code: "file_incomplete",
    params: { fileKey: file.fileKey },
  });
});

test("a file belongs to one vehicle or driver", async () => {
  const vehicleId = await addVehicle(server, partner, { regNumber: PLATE });
  const { fileKey } = await getLatestVersion(server, vehicleId, "rc");
  expect(await getOutcome(sendPan(fileKey))).toBe("file_unusable");
});

test("a vehicle's document page cannot become its photo, which customers see", async () => {
  const vehicleId = await addVehicle(server, partner, { regNumber: PLATE });
  const { fileKey } = await getLatestVersion(server, vehicleId, "rc");
  const thumbnail = { fileKey: fileKey.replace(".jpg", "-thumbnail.jpg"), bytes: JPEG_HEADER };
  await uploadFile(partner.call, thumbnail, "thumbnail");

  const edit = createEdit(await server.getRecord("vehicles", vehicleId), { photoKeys: [fileKey] });
  expect(await getOutcome(partner.call("saveVehicle", edit))).toBe("file_unusable");
});

test("deleteFile erases an unused file and keeps a used one", async () => {
  const [usedKey, unusedKey] = [await uploadPage(partner), await uploadPage(partner)];
  await sendPan(usedKey);
  for (const fileKey of [usedKey, unusedKey]) await partner.call("deleteFile", { fileKey });
  expect(await server.listRecords("files")).toMatchObject([{ id: usedKey }]);
  expect(await server.listRecords("fileChunks")).toHaveLength(1);
});

test("the job erases a file that no record has used for 30 days", async () => {
  const usedKey = await uploadPage(partner);
  await sendPan(usedKey);
  await uploadPage(partner);

  server.advanceClock(29 * DAY_MS);
  await server.runJob("eraseUnusedFiles");
  expect(await server.listRecords("files")).toHaveLength(2);
  server.advanceClock(DAY_MS);
  await server.runJob("eraseUnusedFiles");
  expect(await server.listRecords("files")).toMatchObject([{ id: usedKey }]);
  expect(await server.listRecords("fileChunks")).toHaveLength(1);
});

describe("an interrupted erasure", () => {
  let fileKey;

  beforeEach(async () => {
    fileKey = await uploadPage(partner);
    jest.spyOn(server.ports.database, "delete").mockRejectedValueOnce(new Error("unavailable"));
    await partner.call("deleteFile", { fileKey });
    expect(takeLoggedFailures()).toHaveLength(1);
  });

  test("already prevents downloads", async () => {
    expect(await getOutcome(downloadChunk(fileKey, 0))).toBe("not_found");
  });

  test("is finished by the job", async () => {
    await server.runJob("eraseUnusedFiles");
    expect(await server.listRecords("fileChunks")).toEqual([]);
  });
});
