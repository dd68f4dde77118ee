const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const globals = require("globals");

/** Each layer may import only the layers after it. */
const LAYERS = [
  "components",
  "hooks",
  "store",
  "device",
  "storage",
  "pipeline",
  "layoutAnalysis",
  "board",
  "ocr",
  "imaging",
  "types",
];
const PLATFORM_FREE_LAYERS = LAYERS.slice(LAYERS.indexOf("storage"));
const LEAF_DIRECTORIES = ["theme", "i18n", "notices"];
const TEST_FILES = ["**/__tests__/**", "test/**"];
const NETWORK_GLOBALS = ["fetch", "XMLHttpRequest", "WebSocket", "EventSource", "navigator"];
const NETWORK_MESSAGE = "Dryline makes no network calls.";

const toSourcePath = (directory) => `./src/${directory}`;

const importZones = [
  { target: ["./index.ts", "./app", "./src"], from: ["./dev", "./test", "./scripts"] },
  { target: "./src", from: "./app" },
  {
    target: ["./app", ...["components", "hooks", "store"].map(toSourcePath)],
    from: toSourcePath("device"),
  },
  ...LAYERS.slice(1).map((layer, index) => ({
    target: toSourcePath(layer),
    from: LAYERS.slice(0, index + 1).map(toSourcePath),
  })),
  { target: PLATFORM_FREE_LAYERS.map(toSourcePath), from: LEAF_DIRECTORIES.map(toSourcePath) },
  ...LEAF_DIRECTORIES.map((directory) => ({
    target: toSourcePath(directory),
    from: "./src",
    except: [`./${directory}`],
  })),
];

const networkImports = {
  group: ["axios", "expo/fetch", "expo-network", "expo-file-system/legacy", "node:*"],
  message: NETWORK_MESSAGE,
};

const platformImports = {
  regex: "^(react|expo|@expo|@react|@reduxjs|@shopify|i18next|onnxruntime-)",
  allowTypeImports: true,
  message: "This layer receives platform libraries as parameters.",
};

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "ios/", "android/", "dev/public/", "assets/models/"] },
  expoConfig,
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: { "@typescript-eslint/no-explicit-any": "error" },
  },
  { files: ["**/*.js"], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ["index.ts", "app/**/*.{ts,tsx}", "src/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: importZones }],
      "no-restricted-globals": [
        "error",
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        { name: "__DEV__", message: "The entry points hand stand-ins in." },
      ],
      "no-restricted-properties": [
        "error",
        ...["globalThis", "global", "window"].flatMap((object) =>
          NETWORK_GLOBALS.map((property) => ({ object, property, message: NETWORK_MESSAGE })),
        ),
        ...["downloadFileAsync", "createDownloadTask", "createUploadTask", "upload", "openURL"].map(
          (property) => ({ property, message: NETWORK_MESSAGE }),
        ),
      ],
      "@typescript-eslint/no-restricted-imports": ["error", { patterns: [networkImports] }],
    },
  },
  {
    files: PLATFORM_FREE_LAYERS.map((layer) => `src/${layer}/**/*.ts`),
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/no-restricted-imports": [
        "error",
        { patterns: [networkImports, platformImports] },
      ],
    },
  },
]);
