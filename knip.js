// Knip reads the Expo plugins from app.config.ts, which fails without settings.
process.loadEnvFile(".env.example");

module.exports = {
  ignoreExportsUsedInFile: { interface: true, type: true },
  ignoreBinaries: ["firebase"],
  workspaces: {
    // The deployed bundle also holds domain/ and release/functions/, which import these.
    functions: { ignoreDependencies: ["axios", "i18next"] },
    ".": {
      entry: [
        "dev/app.tsx",
        "dev/desk/page/main.tsx",
        "test/bench/functions/index.ts",
        "test/bench/support/render-timer.js",
        // Jest loads these in place of the packages that they stand in for.
        "test/native/fakes/*.ts",
        "test/native/support/require-context*",
      ],
      playwright: { config: "test/browser/playwright.config.ts" },
    },
  },
};
