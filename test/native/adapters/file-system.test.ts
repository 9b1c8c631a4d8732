import { File, Paths } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { fileSystem } from "@/release/adapters/file-system";
import { writeCacheFile } from "../fakes/images";

const FILE = { fileKey: "policy.pdf", bytes: Uint8Array.of(1, 2, 3) };
const store = fileSystem.openStore("partner-1");

test("a written file is read back and listed", async () => {
  await store.write(FILE);
  expect(await store.read(FILE.fileKey)).toEqual(FILE.bytes);
  expect(await store.list()).toMatchObject([{ fileKey: FILE.fileKey, byteCount: 3 }]);
});

test("files are in the account's document directory, where earlier releases left theirs", async () => {
  await store.write(FILE);
  expect(await store.getUri(FILE.fileKey)).toBe(`${Paths.document.uri}files/partner-1/policy.pdf`);
});

test("an absent file reads as null and can be removed", async () => {
  await store.remove(FILE.fileKey);
  expect([await store.read(FILE.fileKey), await store.getUri(FILE.fileKey)]).toEqual([null, null]);
});

test("an interrupted write leaves no truncated file under its key", async () => {
  const write = jest.spyOn(File.prototype, "write").mockImplementationOnce(function (bytes) {
    this.write(bytes.subarray(0, 1));
    throw new Error("ENOSPC");
  });
  await expect(store.write(FILE)).rejects.toThrow("ENOSPC");
  write.mockRestore();
  expect(await store.read(FILE.fileKey)).toBeNull();
});

test.each([2, 3, 4])("readUri returns at most %d bytes", async (maxBytes) => {
  expect(await fileSystem.readUri(writeCacheFile(FILE.bytes), maxBytes)).toEqual(
    FILE.bytes.slice(0, maxBytes),
  );
});

test("releaseUri deletes a temporary copy but not a stored file", async () => {
  await store.write(FILE);
  const uris = [writeCacheFile(FILE.bytes), await store.getUri(FILE.fileKey)];
  uris.forEach(fileSystem.releaseUri);
  expect(uris.map((uri) => new File(uri).exists)).toEqual([false, true]);
});

test("a PDF opens by a content URI on Android and in the share sheet on iOS", async () => {
  jest.spyOn(File.prototype, "contentUri", "get").mockReturnValue("content://policy.pdf");
  await store.write(FILE);
  await store.openPdf(FILE.fileKey);
  const intent = [
    "android.intent.action.VIEW",
    { data: "content://policy.pdf", type: "application/pdf", flags: 1 },
  ];
  const share = [await store.getUri(FILE.fileKey), { UTI: "com.adobe.pdf" }];
  expect({ intents: startActivityAsync.mock.calls, shares: shareAsync.mock.calls }).toEqual(
    Platform.select({
      android: { intents: [intent], shares: [] },
      ios: { intents: [], shares: [share] },
    }),
  );
});
