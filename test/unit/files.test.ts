import * as fc from "fast-check";
import { FILE_CHUNK_BYTES, MAX_PDF_BYTES } from "@/constants/limits";
import { detectExtension, getChunkRange, listChunkIndexes } from "@/domain/files";
import { assertProperty } from "./support/properties";

test.each([
  ["a JPEG", "jpg", "\xff\xd8\xff\xe0"],
  ["a PDF", "pdf", "%PDF-1.7"],
  ["a PDF after a byte order mark", "pdf", "\xef\xbb\xbf\r\n%PDF-1.4"],
  ["a ZIP archive that holds a PDF", null, "PK\x03\x04policy.pdf%PDF-1.7"],
  ["an empty file", null, ""],
])("%s is detected as %s", (_, expected, content) => {
  expect(detectExtension(Buffer.from(content, "latin1"))).toBe(expected);
});

test("chunks cover a file without a gap, an overlap or an empty chunk", () => {
  const byteCounts = fc.oneof(
    fc.integer({ min: 1, max: MAX_PDF_BYTES }),
    fc.constantFrom(FILE_CHUNK_BYTES, FILE_CHUNK_BYTES + 1),
  );
  assertProperty(byteCounts, (byteCount) => {
    const ranges = listChunkIndexes(byteCount).map((index) => getChunkRange(byteCount, index));
    expect([...ranges.map(({ start }) => start), byteCount]).toEqual([
      0,
      ...ranges.map(({ end }) => end),
    ]);
    expect(ranges.every(({ start, end }) => end > start)).toBe(true);
  });
});
