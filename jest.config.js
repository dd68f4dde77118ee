const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native.*",
  "@react-native.*",
  "expo.*",
  "@expo.*",
  "@react-navigation",
  "@shopify",
  "immer",
  "react-redux",
  "@reduxjs",
];

const sharedOptions = {
  roots: ["app", "src", "dev", "scripts", "plugins", "test"].map((name) => `<rootDir>/${name}`),
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")})/)`],
};

/** Components, hooks and device adapters run once under each platform's preset. */
function createPlatformProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFilesAfterEnv: ["<rootDir>/test/support/nativeSetup.js"],
    testMatch: ["**/__tests__/*.test.tsx", "**/src/device/**/__tests__/*.test.ts"],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: "logic",
      testEnvironment: "<rootDir>/test/support/nodeEnvironment.js",
      testMatch: ["**/__tests__/*.test.ts"],
      testPathIgnorePatterns: ["/node_modules/", "/src/device/"],
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
