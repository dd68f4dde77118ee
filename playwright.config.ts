import { defineConfig } from "@playwright/test";

import { findChromium } from "./scripts/preview/findChromium";

const PORT = 8173;
/** Set PREVIEW_URL to test a preview that is already running, and skip the build. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Touch gestures depend on frame timing, which a loaded CI machine does not keep.
  retries: process.env.CI ? 2 : 0,
  reporter: "list",
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${PORT}`,
    viewport: { width: 1180, height: 820 },
    locale: "en-US",
    hasTouch: true,
    actionTimeout: 30_000,
    permissions: ["clipboard-read", "clipboard-write"],
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: ["--use-fake-device-for-media-stream"],
    },
  },
  projects: [
    { name: "e2e", testDir: "test/e2e" },
    // Both projects visit the same list of states: one scans each state, the other renders it.
    { name: "accessibility", testDir: "test/screenshots" },
    { name: "screenshots", testDir: "test/screenshots" },
    { name: "benchmark", testDir: "test/benchmark", workers: 1 },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `npx tsx scripts/preview/serveProductionBuild.ts ${PORT}`,
        url: `http://127.0.0.1:${PORT}`,
        timeout: 900_000,
      },
});
