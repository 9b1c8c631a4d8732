import { randomBytes } from "node:crypto";
import { File } from "expo-file-system";
import { FILE_CHUNK_BYTES } from "@/constants/limits";
import { dropConnection, listRequests, server } from "../fakes/functions-server";
import { createLocalMediaStore } from "../fakes/local-media-store";
import { setConnected } from "../fakes/network";
import { startSession } from "../support/session";

const FILE_KEY = "policy.pdf";

function createFile(byteCount = 100) {
  return { fileKey: FILE_KEY, bytes: randomBytes(byteCount) };
}

describe.each([
  ["release", (session) => session.media],
  ["local", (session) => createLocalMediaStore(session.localFiles)],
])("the MediaStore contract: %s", (_, getStore) => {
  let store;

  beforeEach(async () => {
    store = getStore(await startSession());
  });

  test.each([1, FILE_CHUNK_BYTES, 2 * FILE_CHUNK_BYTES + 1])(
    "get returns the %d bytes that were put",
    async (byteCount) => {
      const file = createFile(byteCount);
      const uri = await store.get(await store.put(file, "document"));
      expect(file.bytes.equals(await new File(uri).bytes())).toBe(true);
    },
  );

  test("a repeated put returns the same key", async () => {
    const file = createFile();
    await store.put(file, "document");
    expect(await store.put(file, "document")).toBe(FILE_KEY);
  });

  test("progress ends at 1", async () => {
    const onProgress = jest.fn();
    await store.put(createFile(FILE_CHUNK_BYTES + 1), "document", onProgress);
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test("a file that was opened once opens offline", async () => {
    const uri = await store.get(await store.put(createFile(), "document"));
    setConnected(false);
    expect(await store.get(FILE_KEY)).toBe(uri);
  });

  test("a removed file is not found", async () => {
    await store.get(await store.put(createFile(), "document"));
    await store.remove(FILE_KEY);
    await expect(store.get(FILE_KEY)).rejects.toMatchObject({ code: "not_found" });
  });

  test("removing an absent file succeeds", async () => {
    await expect(store.remove(FILE_KEY)).resolves.toBeUndefined();
  });
});

describe("the release MediaStore", () => {
  const file = createFile(3 * FILE_CHUNK_BYTES + 1);

  function dropChunk(chunkIndex) {
    server.intercept = ({ input }, handle) =>
      input.chunkIndex === chunkIndex ? dropConnection() : handle();
  }

  test("a failed download continues at the missing chunk", async () => {
    const { media, localFiles } = await startSession();
    await media.put(file, "document");
    await localFiles.remove(FILE_KEY);
    dropChunk(2);
    await expect(media.get(FILE_KEY)).rejects.toMatchObject({ code: "network" });
    dropChunk(null);
    expect(file.bytes.equals(await new File(await media.get(FILE_KEY)).bytes())).toBe(true);
    expect(listRequests("downloadFileChunk").map(({ input }) => input.chunkIndex)).toEqual([
      0, 1, 2, 2, 3,
    ]);
  });

  test("resumes an upload with its last chunk and then only the missing ones", async () => {
    const { media } = await startSession();
    dropChunk(2);
    await expect(media.put(file, "document")).rejects.toMatchObject({ code: "network" });
    dropChunk(null);
    server.requests = [];
    await media.put(file, "document");
    expect(server.requests.map(({ input }) => input.chunkIndex)).toEqual([3, 2]);
  });

  test("caches nothing of an interrupted download", async () => {
    const { media, localFiles } = await startSession();
    await media.put(file, "document");
    dropChunk(2);
    await expect(media.get(FILE_KEY)).rejects.toMatchObject({ code: "network" });
    expect(await localFiles.list()).toEqual([]);
  });

  test("downloads once for concurrent callers", async () => {
    const { media } = await startSession();
    await media.put(file, "document");
    await Promise.all([media.get(FILE_KEY), media.get(FILE_KEY)]);
    expect(listRequests("downloadFileChunk")).toHaveLength(4);
  });
});
