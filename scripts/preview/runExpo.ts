import { spawnSync } from "node:child_process";
import path from "node:path";

import { OFFLINE_EXPO_ENVIRONMENT } from "../expoEnvironment";

export const PREVIEW_DIRECTORY = path.resolve(__dirname, "../../dev");

/** Runs the Expo CLI in `projectDirectory` until it exits. Throws on a non-zero exit status. */
export function runExpo(projectDirectory: string, cliArguments: string[]): void {
  const { status } = spawnSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), ...cliArguments],
    {
      cwd: projectDirectory,
      env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: "1" },
      stdio: "inherit",
    },
  );
  if (status !== 0) {
    throw new Error(`expo ${cliArguments.join(" ")} exited with status ${status}`);
  }
}
