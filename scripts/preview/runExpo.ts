import { spawnSync } from "node:child_process";
import path from "node:path";

export const PREVIEW_DIRECTORY = path.resolve(__dirname, "../../dev");

/** With these set, the Expo CLI makes no outside connection and leaves tsconfig.json alone. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_NO_TYPESCRIPT_SETUP: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

/** Runs the Expo CLI in `projectDirectory` until it exits. Throws on a non-zero exit status. */
export function runExpo(projectDirectory: string, cliArguments: string[]): void {
  const { status } = spawnSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), ...cliArguments],
    {
      cwd: projectDirectory,
      env: { ...process.env, ...OFFLINE_ENVIRONMENT },
      stdio: "inherit",
    },
  );
  if (status !== 0) {
    throw new Error(`expo ${cliArguments.join(" ")} exited with status ${status}`);
  }
}
