const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

// Each layer may import only the layers after it, plus types/ and constants/.
const CLIENT_LAYERS = ["app", "components", "hooks", "context", "services"];
const ENTRY_DIRECTORIES = ["release", "dev", "test"];

function createZone(target, forbiddenDirectories) {
  return { target: `./${target}`, from: forbiddenDirectories.map((name) => `./${name}`) };
}

const zones = [
  ...CLIENT_LAYERS.map((layer, index) =>
    createZone(layer, [...CLIENT_LAYERS.slice(0, index), "functions", ...ENTRY_DIRECTORIES]),
  ),
  createZone("functions", [...CLIENT_LAYERS, ...ENTRY_DIRECTORIES]),
  createZone("domain", [...CLIENT_LAYERS, "functions", ...ENTRY_DIRECTORIES]),
  createZone("types", [...CLIENT_LAYERS, "functions", "domain", ...ENTRY_DIRECTORIES]),
  createZone("constants", [...CLIENT_LAYERS, "functions", "domain", ...ENTRY_DIRECTORIES]),
  createZone("release", ["dev", "test"]),
];

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "dev/.data/", "test-results/"] },
  expoConfig,
  { rules: { "import/no-restricted-paths": ["error", { zones }] } },
  {
    files: [`{${CLIENT_LAYERS},domain,types,constants,functions,release}/**`],
    rules: { "no-console": "error", "no-restricted-globals": ["error", "__DEV__"] },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["test/**"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["{app,components}/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: ["firebase/*", "axios", "@react-native-async-storage/*", "@/services/*"] },
      ],
    },
  },
  {
    files: ["domain/**"],
    rules: {
      "no-restricted-imports": ["error", { patterns: ["firebase*", "react*", "expo*", "axios"] }],
    },
  },
  {
    files: ["*.js", "test/**"],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
