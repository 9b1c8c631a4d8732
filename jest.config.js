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

module.exports = {
  testTimeout: 60_000,
  projects: ["unit", "release", "server"].map(createNodeProject),
};
