const moduleNameMapper = { "^@/(.*)$": "<rootDir>/$1" };

function createNodeProject(name) {
  return {
    displayName: name,
    testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
    testEnvironment: "node",
    transform: {
      "\\.tsx?$": [
        "babel-jest",
        {
          presets: ["babel-preset-expo"],
          caller: { name: "metro", platform: "web", isServer: true },
        },
      ],
    },
    moduleNameMapper,
  };
}

function createNativeProject(platform, directories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: directories.map((name) => `<rootDir>/test/native/${name}/*.test.{ts,tsx}`),
    transform: {
      "\\.[jt]sx?$": [
        "babel-jest",
        {
          presets: ["babel-preset-expo"],
          plugins: [require.resolve("./test/native/support/require-context-plugin")],
          // The release is built with the React Compiler, which changes what renders again.
          caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true },
        },
      ],
    },
    setupFilesAfterEnv: ["<rootDir>/test/native/support/setup.ts"],
    moduleNameMapper,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    ...["unit", "release", "server"].map(createNodeProject),
    // The services have no platform branches, so one platform runs them.
    createNativeProject("android", ["adapters", "routes", "services"]),
    createNativeProject("ios", ["adapters", "routes"]),
  ],
};
