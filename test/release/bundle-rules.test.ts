import { assertAndroidExportSize, assertReleaseModules } from "./bundle-rules";

const ENTRY_PATH = "release/app.tsx";

test.each(["/dev/seed/seed.ts", "test/support/identifiers.ts"])(
  "a bundle with %s fails by naming it",
  (path) => {
    expect(() => assertReleaseModules([ENTRY_PATH, path], ENTRY_PATH)).toThrow(path.slice(1));
  },
);

test("a package's own dev directory is allowed", () => {
  const paths = [`/${ENTRY_PATH}`, "/node_modules/example/dev/index.js"];
  expect(() => assertReleaseModules(paths, ENTRY_PATH)).not.toThrow();
});

test("a module list without the entry fails", () => {
  expect(() => assertReleaseModules([`/project/${ENTRY_PATH}`], ENTRY_PATH)).toThrow(
    "does not list",
  );
});

test("the Android export may have 8,400,000 bytes and no more", () => {
  expect(() => assertAndroidExportSize(8_400_000)).not.toThrow();
  expect(() => assertAndroidExportSize(8_400_001)).toThrow("8400001");
});
