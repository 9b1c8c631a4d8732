const MAX_ANDROID_EXPORT_BYTES = 8_400_000;

/** `modulePaths` are relative to the project root. Metro's have a leading slash. */
export function assertReleaseModules(modulePaths, entryPath) {
  const paths = modulePaths.map((path) => path.replace(/^\//, ""));
  // Without this, a change in the format of the paths would pass every bundle.
  if (!paths.includes(entryPath)) throw new Error(`the bundle does not list ${entryPath}`);
  const forbiddenPaths = paths.filter((path) => /^(dev|test)\//.test(path));
  if (forbiddenPaths.length > 0)
    throw new Error(`the bundle of ${entryPath} contains ${forbiddenPaths.join(", ")}`);
}

export function assertAndroidExportSize(byteCount) {
  if (byteCount > MAX_ANDROID_EXPORT_BYTES)
    throw new Error(
      `the Android export has ${byteCount} bytes; the limit is ${MAX_ANDROID_EXPORT_BYTES}`,
    );
}
